import { memoize } from 'es-toolkit';

import type { KeyValueStorage } from '../../services/services';
import { createOutbox, type Outbox } from './createOutbox';

const getOutboxFactory = memoize((storage: KeyValueStorage) =>
  memoize((userId: string) => createOutbox(storage, userId)),
);

/** Returns the user's single outbox; two instances would overwrite each other's record. */
export function getOutbox(storage: KeyValueStorage, userId: string): Outbox {
  return getOutboxFactory(storage)(userId);
}

/** Removes the drafts and unsent items of a deleted account. Sign-out keeps them. */
export function deleteOutbox(storage: KeyValueStorage, userId: string): Promise<void> {
  return getOutbox(storage, userId).clearState();
}
