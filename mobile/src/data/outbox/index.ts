export { deleteOutbox } from './outboxRegistry';
export type { Delivery, OutboxItem } from './outboxState';
export { sendCallAsUser } from './sendCallAsUser';
export { useOutbox, useOutboxSelector } from './useOutbox';
