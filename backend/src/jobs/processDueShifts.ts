import type { Shift } from '@dutymark/domain';
import { chunk, compact, flatMapAsync, partition } from 'es-toolkit';

import type { QueuedMessage } from '../messages/writeMessage';
import { readDocuments } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { commitWithMessages } from '../platform/transactions';
import { listActiveMembers } from '../team/memberQueries';
import { applyDueAction, getDueAction, type ShiftJobScope } from './applyDueAction';
import { attemptStep } from './attemptStep';

/** A batch locks its shifts against clock-ins until it commits, which limits its size. */
const BATCH_SIZE = 50;
const BATCH_CONCURRENCY = 4;

/** Reads `shifts` again, because a clock event or an overlapping run can have changed them. */
async function commitBatch(scope: ShiftJobScope, shifts: Shift[]): Promise<QueuedMessage[]> {
  const references = shifts.map(({ id }) => scope.collections.shifts.doc(id));
  const { messages } = await commitWithMessages(scope, async (transaction, queueMessage) => {
    for (const shift of compact(await readDocuments(transaction, references))) {
      await applyDueAction(transaction, queueMessage, scope, shift);
    }
  });
  return messages;
}

function commitIndividually(scope: ShiftJobScope, shifts: Shift[]): Promise<QueuedMessage[]> {
  return flatMapAsync(
    shifts,
    async (shift) => {
      const description = `shift "${shift.id}" of agency "${shift.agencyId}"`;
      return (await attemptStep(description, commitBatch(scope, [shift]))) ?? [];
    },
    { concurrency: BATCH_CONCURRENCY },
  );
}

/** Applies the due action of each of one agency's `dueShifts`; returns the undelivered messages. */
export async function processDueShifts(
  agencyScope: AgencyScope,
  dueShifts: Shift[],
): Promise<QueuedMessage[]> {
  const admins = await listActiveMembers(agencyScope, 'admin');
  const scope = { ...agencyScope, adminUserIds: admins.map(({ userId }) => userId) };
  // An auto clock-out reads before it writes, so it cannot share a transaction.
  const [autoClockOutShifts, batchableShifts] = partition(
    dueShifts,
    (shift) => getDueAction(shift, scope.now)?.type === 'auto_clock_out',
  );
  const batchMessages = await flatMapAsync(
    chunk(batchableShifts, BATCH_SIZE),
    (batch) => commitBatch(scope, batch).catch(() => commitIndividually(scope, batch)),
    { concurrency: BATCH_CONCURRENCY },
  );
  return [...batchMessages, ...(await commitIndividually(scope, autoClockOutShifts))];
}
