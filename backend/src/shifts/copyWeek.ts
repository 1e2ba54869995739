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
import { chunk, compact, groupBy, partition, uniq } from 'es-toolkit';

import { getDocuments, readDocuments } from '../platform/documents';
import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { hashText } from '../platform/tokens';
import { runTransaction } from '../platform/transactions';
import { buildOverlapQuery } from './shiftQueries';
import { writeScheduleChanges } from './writeScheduleChanges';

/** Firestore's limit on the values of an `in` filter. */
const WORKERS_PER_BATCH = 30;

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
    collections.memberships.where('role', '==', 'staff').get(),
    collections.sites.get(),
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

/** Keeps a worker's copies in one batch, so the worker receives one message. */
function splitIntoBatches(copies: ShiftCopy[]): ShiftCopy[][] {
  const groups = Object.values(groupBy(copies, ({ source }) => source.staffUserId ?? source.id));
  return chunk(groups, WORKERS_PER_BATCH).map((batch) => batch.flat());
}

/** Plans `batch` again from transactional reads, then stores and returns that plan. */
function commitBatch(
  scope: AgencyScope,
  input: WeekCopyInput,
  batch: ShiftCopy[],
): Promise<WeekCopyPlan> {
  const { memberships, shifts, sites } = scope.collections;
  const copies = batch.map(({ copy }) => copy);
  const userIds = uniq(compact(batch.map(({ source }) => source.staffUserId)));
  const copyReferences = copies.map(({ id }) => shifts.doc(id));
  const memberReferences = userIds.map((userId) => memberships.doc(userId));
  const siteReferences = uniq(copies.map(({ siteId }) => siteId)).map((id) => sites.doc(id));
  const overlapQuery = buildOverlapQuery(scope, getEnclosingInterval(copies));

  return runTransaction(scope, async (transaction, queueMessage) => {
    const [storedCopies, storedMembers, storedSites, existingShifts] = await Promise.all([
      readDocuments(transaction, copyReferences),
      readDocuments(transaction, memberReferences),
      readDocuments(transaction, siteReferences),
      userIds.length === 0
        ? []
        : transaction.get(overlapQuery.where('staffUserId', 'in', userIds)).then(getDocuments),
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
  for (const batch of splitIntoBatches(previewPlan.copies)) {
    const { copies, skipReasons } = await commitBatch(context, input, batch);
    committedPlan.copies.push(...copies);
    committedPlan.skipReasons.push(...skipReasons);
  }
  return summarizeWeekCopy(committedPlan);
};
