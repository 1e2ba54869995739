import type { Membership } from '@dutymark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { requireDocument } from '../platform/documents';
import type { AgencyScope } from '../platform/handler';
import { runTransaction } from '../platform/transactions';

/** Runs `body` in a transaction that has read the membership of `userId`, which must exist. */
export function runMemberTransaction<Result>(
  scope: AgencyScope,
  userId: string,
  body: (transaction: Transaction, member: Membership) => Promise<Result>,
): Promise<Result> {
  return runTransaction(scope, async (transaction) =>
    body(
      transaction,
      await requireDocument(transaction, scope.collections.memberships.doc(userId)),
    ),
  );
}
