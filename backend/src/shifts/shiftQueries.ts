import {
  MAX_SHIFT_DURATION_MS,
  type Interval,
  type ParsedRequest,
  type Shift,
} from '@dutymark/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { getDocuments, requireDocument } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';

/** Matches a superset of the shifts that overlap `interval`, with a range on `endAt` alone. */
export function buildOverlapQuery({ collections }: AgencyScope, interval: Interval): Query<Shift> {
  return collections.shifts
    .where('endAt', '>', interval.startAt)
    .where('endAt', '<', interval.endAt + MAX_SHIFT_DURATION_MS);
}

/** `followingShifts` is in time order, and empty unless `seriesScope` is `following`. */
export async function readShiftSelection(
  transaction: Transaction,
  { collections }: AgencyScope,
  { shiftId, seriesScope }: ParsedRequest<'cancelShift'>,
): Promise<{ selectedShift: Shift; followingShifts: Shift[] }> {
  const selectedShift = await requireDocument(transaction, collections.shifts.doc(shiftId));
  if (seriesScope !== 'following' || selectedShift.seriesId === null) {
    return { selectedShift, followingShifts: [] };
  }
  const query = collections.shifts
    .where('seriesId', '==', selectedShift.seriesId)
    .where('startAt', '>', selectedShift.startAt)
    .orderBy('startAt');
  return { selectedShift, followingShifts: getDocuments(await transaction.get(query)) };
}
