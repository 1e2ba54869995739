// These reads are transactional, so a shift write is serialized with a concurrent site archive,
// deactivation or write to the same worker's schedule.
import {
  findOverlappingShift,
  formatLocalDate,
  getClockInOpensAt,
  getEnclosingInterval,
  getShiftStatus,
  isAssigned,
  isSchedulable,
  isShiftLocked,
  isShiftPending,
  validateShift,
  type Membership,
  type Shift,
  type Site,
} from '@dutymark/domain';
import { groupBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { getDocuments, requireDocument } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { createFieldRefusal, createRefusal } from '../platform/refusal';
import { buildOverlapQuery } from './shiftQueries';

export async function requireActiveSite(
  transaction: Transaction,
  { collections }: AgencyScope,
  siteId: string,
): Promise<Site> {
  const site = await requireDocument(transaction, collections.sites.doc(siteId));
  if (site.archived) {
    throw createRefusal('site_archived', `Site "${siteId}" is archived.`);
  }
  return site;
}

/** Reads the schedulable member named by `staffUserId`. Only an unassigned shift is offered. */
export async function resolveAssignment(
  transaction: Transaction,
  { collections }: AgencyScope,
  { staffUserId, isOffered }: { staffUserId: string | null; isOffered?: boolean | null },
): Promise<{ assignee: Membership | null; isOffered: boolean }> {
  if (staffUserId === null) {
    return { assignee: null, isOffered: isOffered ?? false };
  }
  const assignee = await requireDocument(transaction, collections.memberships.doc(staffUserId));
  if (!isSchedulable(assignee)) {
    throw createRefusal(
      'member_not_active',
      `Member "${staffUserId}" with role "${assignee.role}" and status "${assignee.status}" cannot be assigned shifts.`,
    );
  }
  return { assignee, isOffered: false };
}

export function assertShiftPending(shift: Shift, now: number): void {
  if (!isShiftPending(shift, now)) {
    const status = getShiftStatus(shift, now);
    throw createRefusal('shift_locked', `Shift "${shift.id}" has status "${status}".`);
  }
}

export function assertShiftUnlocked(shift: Shift, now: number): void {
  assertShiftPending(shift, now);
  if (isShiftLocked(shift, now)) {
    throw createRefusal('shift_locked', `Shift "${shift.id}" has an attendance report.`);
  }
}

/** Moving a reported shift to the future would leave the reported work without a timesheet line. */
export function assertReportedShiftNotPostponed(shift: Shift, now: number): void {
  if (shift.hasAttendanceReport && now < getClockInOpensAt(shift)) {
    throw createFieldRefusal(
      'localStart',
      'The worker says they’re on site now. Reject their report before moving this shift later.',
    );
  }
}

export function assertValidShifts(shifts: Shift[], now: number): void {
  for (const shift of shifts) {
    const error = validateShift(shift, now);
    if (error !== null) {
      const prefix = shifts.length > 1 ? `${formatLocalDate(shift.workDate)}: ` : '';
      throw createFieldRefusal(error.field, prefix + error.message);
    }
  }
}

/** Refuses if storing `shifts` would give a worker two overlapping shifts. */
export async function assertNoOverlap(
  transaction: Transaction,
  scope: AgencyScope,
  shifts: Shift[],
): Promise<void> {
  const replacedIds = new Set(shifts.map(({ id }) => id));
  const shiftsByUserId = groupBy(shifts.filter(isAssigned), ({ staffUserId }) => staffUserId);

  for (const [userId, workerShifts] of Object.entries(shiftsByUserId)) {
    const query = buildOverlapQuery(scope, getEnclosingInterval(workerShifts));
    const snapshot = await transaction.get(query.where('staffUserId', '==', userId));
    const acceptedShifts = getDocuments(snapshot).filter(({ id }) => !replacedIds.has(id));
    for (const shift of workerShifts) {
      if (findOverlappingShift(shift, acceptedShifts)) {
        throw createRefusal(
          'shift_overlap',
          `The shift on ${shift.workDate} overlaps another shift of user "${userId}".`,
          { date: shift.workDate },
        );
      }
      acceptedShifts.push(shift);
    }
  }
}
