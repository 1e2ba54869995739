import { reviseShift, type Shift } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { addWriteTime } from '../platform/addWriteTime';
import type { AgencyScope } from '../platform/handler';

/** Stores and returns the next revision of `shift`, which `transaction` must have read. */
export function writeShiftChanges<Type extends Shift>(
  transaction: Transaction,
  { collections }: Pick<AgencyScope, 'collections'>,
  shift: Type,
  changes: Partial<Type>,
): Type {
  const revisedShift = reviseShift(shift, changes);
  transaction.set(collections.shifts.doc(shift.id), addWriteTime(revisedShift as Shift));
  return revisedShift;
}
