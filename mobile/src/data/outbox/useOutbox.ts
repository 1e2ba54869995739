import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../services/ServicesContext';
import { useSessionStore } from '../../store/session';
import type { Outbox } from './createOutbox';
import { getOutbox } from './outboxRegistry';
import type { OutboxState } from './outboxState';

export function useOutbox(): Outbox {
  const userId = useSessionStore((state) => state.userId ?? '');
  return getOutbox(useServices().storage, userId);
}

/** Re-renders when the result of `select` changes by shallow comparison. */
export function useOutboxSelector<Result>(select: (state: OutboxState) => Result): Result {
  return useStore(useOutbox().store, useShallow(select));
}
