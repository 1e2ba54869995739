import { DAY_MS } from '../time';
import type { Message, MessageTopic } from './message';

const SHIFT_EMAIL_HORIZON_MS = 7 * DAY_MS;

interface EmailCandidate {
  message: Pick<Message, 'kind' | 'topic' | 'sentAt'>;
  /** The earliest `startAt` of the shifts that the message changes or offers. */
  earliestStartAt: number | undefined;
}

export function isAdminAlert(topic: MessageTopic): boolean {
  return topic.endsWith('_alert');
}

/** Whether a message is sent by email in addition to the inbox. */
export function shouldEmailMessage(
  { message, earliestStartAt = message.sentAt }: EmailCandidate,
  recipient: { isAlertEmailEnabled: boolean; canReceivePush: boolean },
): boolean {
  if (isAdminAlert(message.topic)) {
    return recipient.isAlertEmailEnabled;
  }
  return (
    message.kind === 'admin' &&
    !recipient.canReceivePush &&
    earliestStartAt <= message.sentAt + SHIFT_EMAIL_HORIZON_MS
  );
}
