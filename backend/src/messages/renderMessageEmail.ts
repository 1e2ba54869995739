import {
  formatCount,
  isAdminAlert,
  type Agency,
  type Membership,
  type Message,
} from '@dutymark/domain';

import type { Email } from '../platform/dependencies';
import { renderEmail } from '../platform/renderEmail';

/** Combines all `messages` for one recipient into one email. */
export function renderMessageEmail(
  agency: Agency,
  recipient: Membership,
  messages: Message[],
): Email {
  const hasAlerts = messages.some(({ topic }) => isAdminAlert(topic));
  const onlyMessage = messages.length === 1 ? messages[0] : undefined;
  const heading =
    onlyMessage?.title ?? formatCount(messages.length, hasAlerts ? 'new alert' : 'new message');
  return renderEmail({
    to: recipient.email,
    subject: `${agency.name}: ${heading}`,
    heading,
    paragraphs: messages.map(({ title, body }) => (onlyMessage ? body : `${title}\n${body}`)),
    footer: hasAlerts
      ? `You get these alerts as an admin of ${agency.name}. To stop the emails, open Account in Dutymark and turn off Alert emails.`
      : `${agency.name} sent this through Dutymark. It’s also in your inbox in the app.`,
  });
}
