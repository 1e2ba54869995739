import {
  buildChainHead,
  buildClockEvent,
  type ChainHead,
  type ClockEvent,
  type ClockEventDraft,
} from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { AgencyScope } from '../platform/handler';

/** Stores the event that follows `head`, which `transaction` must have read, and the new head. */
export function appendClockEvent(
  transaction: Transaction,
  { collections, now }: AgencyScope,
  head: ChainHead | undefined,
  draft: ClockEventDraft,
): ClockEvent {
  const clockEvent = buildClockEvent(draft, head, now);
  transaction.create(collections.clockEvents.doc(clockEvent.id), clockEvent);
  transaction.set(collections.chainHeads.doc(clockEvent.staffUserId), buildChainHead(clockEvent));
  return clockEvent;
}
