import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../services/ServicesContext';
import { useCurrentAgency } from '../currentAgency';
import type { Outbox } from './createOutbox';
import { getOutbox } from './outboxRegistry';
import type { OutboxState } from './outboxState';

export function useOutbox(): Outbox {
  return getOutbox(useServices().storage, useCurrentAgency().member.userId);
}

/** Re-renders when the result of `select` changes by shallow comparison. */
export function useOutboxSelector<Result>(select: (state: OutboxState) => Result): Result {
  return useStore(useOutbox().store, useShallow(select));
}
