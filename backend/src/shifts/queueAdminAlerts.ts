import type { MessageDraft } from '../messages/writeMessage';
import type { AgencyScope } from '../platform/handler';
import type { QueueMessage } from '../platform/transactions';
import { listActiveAdmins } from '../team/listActiveAdmins';

export async function queueAdminAlerts(
  queueMessage: QueueMessage,
  scope: AgencyScope,
  content: Omit<MessageDraft, 'toUserId'>,
): Promise<void> {
  for (const admin of await listActiveAdmins(scope)) {
    queueMessage({ ...content, toUserId: admin.userId });
  }
}
