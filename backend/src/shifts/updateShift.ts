import {
  applyShiftEdit,
  countDaysBetween,
  getOccurrence,
  isShiftPending,
  type Shift,
} from '@dutymark/domain';
import { isEqual } from 'es-toolkit';

import type { AgencyHandler } from '../platform/handler';
import { runIdempotentTransaction } from '../platform/transactions';
import {
  assertNoOverlap,
  assertReportedShiftNotPostponed,
  assertShiftPending,
  assertShiftUnlocked,
  assertValidShifts,
  requireActiveSite,
  resolveAssignment,
} from './shiftPreconditions';
import { readShiftSelection } from './shiftQueries';
import { writeScheduleChanges } from './writeScheduleChanges';

export const updateShift: AgencyHandler<'updateShift'> = (request, context) =>
  runIdempotentTransaction(context, request.idempotencyKey, async (transaction, queueMessage) => {
    const { agency, now } = context;
    const { siteId, times, instructions, unpaidBreakMin } = request;
    const { selectedShift, followingShifts } = await readShiftSelection(
      transaction,
      context,
      request,
    );
    assertShiftPending(selectedShift, now);
    const site = siteId ? await requireActiveSite(transaction, context, siteId) : null;
    const assignment =
      request.assignment && (await resolveAssignment(transaction, context, request.assignment));

    function applyRequest(shift: Shift): Shift {
      const dayOffset = countDaysBetween(selectedShift.workDate, shift.workDate);
      const interval = times && getOccurrence(times, dayOffset, agency.timezone);
      const edit = { site, assignment, interval, instructions, unpaidBreakMin };
      return applyShiftEdit(shift, edit, agency.timezone, now);
    }

    const changes = [selectedShift, ...followingShifts]
      .filter((shift) => isShiftPending(shift, now))
      .map((previous) => ({ previous, current: applyRequest(previous) }))
      .filter(({ previous, current }) => !isEqual(previous, current));

    for (const { previous, current } of changes) {
      if (current.staffUserId !== previous.staffUserId) {
        assertShiftUnlocked(previous, now);
      }
      assertReportedShiftNotPostponed(current, now);
      // An unassigned shift that has ended does not prevent its site from being archived.
      if (previous.endAt <= now && now < current.endAt) {
        await requireActiveSite(transaction, context, current.siteId);
      }
    }
    const editedShifts = changes.map(({ current }) => current);
    assertValidShifts(editedShifts, now);
    await assertNoOverlap(transaction, context, editedShifts);
    return writeScheduleChanges(transaction, queueMessage, context, changes);
  });
