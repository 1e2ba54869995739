import {
  INITIAL_CHAIN_POSITION,
  isValidSuccessor,
  type ChainPosition,
  type ClockEvent,
} from '@dutymark/domain';
import type { Query } from 'firebase-admin/firestore';

import { readDocuments, readPages, requireDocument } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { createRefusal } from '../platform/refusal';

const PAGE_SIZE = 500;

async function findFirstInvalidSequence(
  workerEvents: Query<ClockEvent>,
  head: ChainPosition,
  eventCount: number,
): Promise<number | null> {
  // The bound excludes events that were appended after `head` was read.
  const chainQuery = workerEvents.where('sequence', '<=', head.sequence).orderBy('sequence');
  let position = INITIAL_CHAIN_POSITION;
  for await (const page of readPages(chainQuery, PAGE_SIZE)) {
    for (const event of page) {
      if (!isValidSuccessor(event, position)) {
        return position.sequence + 1;
      }
      position = event;
    }
  }
  if (position.sequence !== head.sequence || position.sequence !== eventCount) {
    return position.sequence + 1;
  }
  return position.hash === head.hash ? null : position.sequence;
}

export const verifyAuditChain: AgencyHandler<'verifyAuditChain'> = async (
  { staffUserId },
  { collections, firestore, member },
) => {
  if (member.role !== 'admin' && member.userId !== staffUserId) {
    throw createRefusal(
      'permission_denied',
      `User "${member.userId}" cannot verify the chain of staffUserId "${staffUserId}".`,
    );
  }
  const workerEvents = collections.clockEvents.where('staffUserId', '==', staffUserId);

  // A read-only transaction reads the head and the count at one instant and blocks no clock-in.
  const [[head = INITIAL_CHAIN_POSITION], countSnapshot] = await firestore.runTransaction(
    (transaction) =>
      Promise.all([
        readDocuments(transaction, [collections.chainHeads.doc(staffUserId)]),
        transaction.get(workerEvents.count()),
      ]),
    { readOnly: true },
  );
  const eventCount = countSnapshot.data().count;
  if (eventCount === 0) {
    // Refuses an unknown `staffUserId`, whose empty chain would be valid.
    await requireDocument(firestore, collections.memberships.doc(staffUserId));
  }

  const firstInvalidSequence = await findFirstInvalidSequence(workerEvents, head, eventCount);
  return { isValid: firstInvalidSequence === null, eventCount, firstInvalidSequence };
};
