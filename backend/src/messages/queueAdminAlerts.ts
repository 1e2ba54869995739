import type { MessageDraft } from './writeMessage';
import type { AgencyScope } from '../platform/handler';
import type { QueueMessage } from '../platform/transactions';
import { listActiveMembers } from '../team/memberQueries';

export async function queueAdminAlerts(
  queueMessage: QueueMessage,
  scope: AgencyScope,
  content: Omit<MessageDraft, 'toUserId'>,
): Promise<void> {
  for (const admin of await listActiveMembers(scope, 'admin')) {
    queueMessage({ ...content, toUserId: admin.userId });
  }
}
