import {
  addDays,
  getDayBounds,
  getEnclosingInterval,
  MAX_SHIFT_DURATION_MS,
  planWeekCopy,
  summarizeWeekCopy,
  type ParsedRequest,
  type ShiftCopy,
  type WeekCopyInput,
  type WeekCopyPlan,
} from '@dutymark/domain';
import { chunk, compact, groupBy, partition, sortBy, uniq } from 'es-toolkit';

import { deliverMessages } from '../messages/deliverMessages';
import type { QueuedMessage } from '../messages/writeMessage';
import { getDocuments, readDocuments } from '../platform/documents';
import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { hashText } from '../platform/tokens';
import { commitWithMessages } from '../platform/transactions';
import { querySchedulableMembers } from '../team/memberQueries';
import { buildOverlapQuery } from './shiftQueries';
import { writeScheduleChanges } from './writeScheduleChanges';

/**
 * Firestore limits a commit to 10 MiB, index entries included. A shift with its entries, the
 * longest instructions and a message of its own takes about 18 kB.
 */
const MAX_BATCH_SHIFT_COUNT = 500;

async function readCopyInput(
  scope: AgencyScope,
  { sourceWeekStart, targetWeekStart }: ParsedRequest<'copyWeek'>,
): Promise<WeekCopyInput> {
  const { agency, collections, now } = scope;
  const { timezone } = agency;
  const targetInterval = {
    startAt: getDayBounds(targetWeekStart, timezone).startAt,
    endAt: getDayBounds(addDays(targetWeekStart, 6), timezone).endAt + MAX_SHIFT_DURATION_MS,
  };
  const [sourceShifts, existingShifts, members, sites] = await Promise.all([
    collections.shifts
      .where('workDate', '>=', sourceWeekStart)
      .where('workDate', '<=', addDays(sourceWeekStart, 6))
      .get(),
    buildOverlapQuery(scope, targetInterval).get(),
    querySchedulableMembers(collections).get(),
    collections.sites.where('archived', '==', false).get(),
  ]);
  return {
    sourceWeekStart,
    targetWeekStart,
    sourceShifts: getDocuments(sourceShifts),
    existingShifts: getDocuments(existingShifts),
    members: getDocuments(members),
    sites: getDocuments(sites),
    // Deterministic, so concurrent calls contend on the same documents.
    getCopyId: (source) => hashText(`${source.id}_${targetWeekStart}`).slice(0, 32),
    timezone,
    now,
  };
}

/** Splits by consecutive ranges of `staffUserId`, so each worker receives one message. */
function splitIntoBatches(copies: ShiftCopy[]): ShiftCopy[][] {
  const getGroupKey = ({ source }: ShiftCopy) => source.staffUserId ?? source.id;
  const groups = Object.values(groupBy(sortBy(copies, [getGroupKey]), getGroupKey));
  const batches: ShiftCopy[][] = [];
  for (const group of groups.flatMap((group) => chunk(group, MAX_BATCH_SHIFT_COUNT))) {
    const lastBatch = batches.at(-1);
    if (lastBatch !== undefined && lastBatch.length + group.length <= MAX_BATCH_SHIFT_COUNT) {
      lastBatch.push(...group);
    } else {
      batches.push(group);
    }
  }
  return batches;
}

/** Plans `batch` again from transactional reads, then stores that plan and its messages. */
function commitBatch(scope: AgencyScope, input: WeekCopyInput, batch: ShiftCopy[]) {
  const { memberships, shifts, sites } = scope.collections;
  const copies = batch.map(({ copy }) => copy);
  const userIds = uniq(compact(batch.map(({ source }) => source.staffUserId))).sort();
  const copyReferences = copies.map(({ id }) => shifts.doc(id));
  const memberReferences = userIds.map((userId) => memberships.doc(userId));
  const siteReferences = uniq(copies.map(({ siteId }) => siteId)).map((id) => sites.doc(id));
  const overlapQuery = buildOverlapQuery(scope, getEnclosingInterval(copies))
    .where('staffUserId', '>=', userIds[0] ?? '')
    .where('staffUserId', '<=', userIds.at(-1) ?? '');

  return commitWithMessages(scope, async (transaction, queueMessage) => {
    const [storedCopies, storedMembers, storedSites, existingShifts] = await Promise.all([
      readDocuments(transaction, copyReferences),
      readDocuments(transaction, memberReferences),
      readDocuments(transaction, siteReferences),
      transaction.get(overlapQuery).then(getDocuments),
    ]);
    const storedIds = new Set(compact(storedCopies).map(({ id }) => id));
    const [duplicates, newCopies] = partition(batch, ({ copy }) => storedIds.has(copy.id));
    const plan = planWeekCopy({
      ...input,
      sourceShifts: newCopies.map(({ source }) => source),
      existingShifts,
      members: compact(storedMembers),
      sites: compact(storedSites),
    });
    plan.skipReasons.push(...duplicates.map(() => 'duplicate' as const));

    const changes = plan.copies.map(({ copy }) => ({ previous: null, current: copy }));
    await writeScheduleChanges(transaction, queueMessage, scope, changes);
    return plan;
  });
}

/** A large week exceeds one transaction. If a batch fails, repeating the call copies the rest. */
export const copyWeek: AgencyHandler<'copyWeek'> = async (request, context) => {
  const input = await readCopyInput(context, request);
  const previewPlan = planWeekCopy(input);
  if (request.isDryRun) {
    return summarizeWeekCopy(previewPlan);
  }

  const committedPlan: WeekCopyPlan = { copies: [], skipReasons: previewPlan.skipReasons };
  const queuedMessages: QueuedMessage[] = [];
  try {
    for (const batch of splitIntoBatches(previewPlan.copies)) {
      const { result, messages } = await commitBatch(context, input, batch);
      committedPlan.copies.push(...result.copies);
      committedPlan.skipReasons.push(...result.skipReasons);
      queuedMessages.push(...messages);
    }
  } finally {
    // One delivery for all committed batches, so the call waits for email only once.
    await deliverMessages(context, queuedMessages);
  }
  return summarizeWeekCopy(committedPlan);
};
