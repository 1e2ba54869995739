import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

// When contention aborts a transaction during a query, the SDK resends the query and then treats
// the resulting INVALID_ARGUMENT error as permanent.
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

function markAbortAsRetryable(error: Error & { code?: unknown }): never {
  if (
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    error.message.includes(CLOSED_TRANSACTION_MESSAGE)
  ) {
    error.code = GrpcStatus.ABORTED;
  }
  throw error;
}

/** Runs `body` in a read-write transaction, which is retried after any kind of contention. */
export function commitTransaction<Result>(
  firestore: Firestore,
  body: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction((transaction) => body(transaction).catch(markAbortAsRetryable));
}
