import type { Shift } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { requireOwnShift } from '../clock/requireOwnShift';
import { readDocuments } from '../platform/documents';
import type { AgencyContext } from '../platform/handler';
import { assertShiftPending } from './shiftPreconditions';

export async function requireOwnPendingShift(
  transaction: Transaction,
  { collections, member, now }: AgencyContext,
  shiftId: string,
): Promise<Shift> {
  const [storedShift] = await readDocuments(transaction, [collections.shifts.doc(shiftId)]);
  const shift = requireOwnShift(shiftId, storedShift, member);
  assertShiftPending(shift, now);
  return shift;
}
