import { randomUUID } from 'node:crypto';

import { buildShift, getAssignmentChanges, listOccurrences } from '@dutymark/domain';

import type { AgencyHandler } from '../platform/handler';
import { runIdempotentTransaction } from '../platform/transactions';
import {
  assertNoOverlap,
  assertValidShifts,
  requireActiveSite,
  resolveAssignment,
} from './shiftPreconditions';
import { writeScheduleChanges } from './writeScheduleChanges';

export const createShifts: AgencyHandler<'createShifts'> = (request, context) =>
  runIdempotentTransaction(context, request.idempotencyKey, async (transaction, queueMessage) => {
    const { agency, now } = context;
    const site = await requireActiveSite(transaction, context, request.siteId);
    const { assignee, isOffered } = await resolveAssignment(transaction, context, request);

    const intervals = listOccurrences(request, agency.timezone);
    const sharedFields = {
      ...getAssignmentChanges(assignee, now),
      agencyId: agency.id,
      siteId: site.id,
      siteName: site.name,
      seriesId: intervals.length > 1 ? randomUUID() : null,
      instructions: request.instructions,
      unpaidBreakMin: request.unpaidBreakMin ?? 0,
      isOffered,
    };
    const shifts = intervals.map((interval) =>
      buildShift({ ...sharedFields, ...interval, id: randomUUID() }, agency.timezone),
    );
    assertValidShifts(shifts, now);
    await assertNoOverlap(transaction, context, shifts);

    const changes = shifts.map((current) => ({ previous: null, current }));
    await writeScheduleChanges(transaction, queueMessage, context, changes);
    return { shiftIds: shifts.map(({ id }) => id) };
  });
