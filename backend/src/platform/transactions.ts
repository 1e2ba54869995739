import { DAY_MS } from '@dutymark/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { deliverMessages } from '../messages/deliverMessages';
import { writeMessage, type MessageDraft, type QueuedMessage } from '../messages/writeMessage';
import { commitTransaction } from './commitTransaction';
import { readDocuments } from './documents';
import type { AgencyContext, AgencyScope } from './handler';

const IDEMPOTENCY_RETENTION_MS = 30 * DAY_MS;

/** Writes an inbox message in the transaction. Like every write, it must follow all reads. */
export type QueueMessage = (draft: MessageDraft) => void;

type TransactionBody<Result> = (
  transaction: Transaction,
  queueMessage: QueueMessage,
) => Promise<Result>;

/** Runs `body` in a transaction and returns the messages that it wrote, undelivered. */
export function commitWithMessages<Result>(
  scope: AgencyScope,
  body: TransactionBody<Result>,
): Promise<{ result: Result; messages: QueuedMessage[] }> {
  return commitTransaction(scope.firestore, async (transaction) => {
    const messages: QueuedMessage[] = [];
    const result = await body(transaction, (draft) => {
      messages.push(writeMessage(transaction, scope, draft));
    });
    return { result, messages };
  });
}

/** Runs `body` in a transaction, then delivers its messages by push or email. */
export async function runTransaction<Result>(
  scope: AgencyScope,
  body: TransactionBody<Result>,
): Promise<Result> {
  const { result, messages } = await commitWithMessages(scope, body);
  await deliverMessages(scope, messages);
  return result;
}

/** As `runTransaction`, but a repeat with the same `idempotencyKey` returns the first result. */
export function runIdempotentTransaction<Result extends object>(
  context: AgencyContext,
  idempotencyKey: string,
  body: TransactionBody<Result>,
): Promise<Result> {
  const { callableName, collections, member, now } = context;
  const recordReference = collections.idempotencyRecords.doc(
    `${callableName}_${member.userId}_${idempotencyKey}`,
  );
  return runTransaction(context, async (transaction, queueMessage) => {
    const [record] = await readDocuments(transaction, [recordReference]);
    if (record !== undefined) {
      return JSON.parse(record.resultJson) as Result;
    }
    const result = await body(transaction, queueMessage);
    transaction.set(recordReference, {
      resultJson: JSON.stringify(result),
      deleteAt: Timestamp.fromMillis(now + IDEMPOTENCY_RETENTION_MS),
    });
    return result;
  });
}
