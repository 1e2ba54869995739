import {
  formatCount,
  formatLocalDate,
  getLocalDate,
  getLocalTime,
  isAdminAlert,
  type Membership,
  type Message,
} from '@dutymark/domain';

import type { Email } from '../platform/dependencies';
import type { AgencyScope } from '../platform/handler';
import { renderEmail } from '../platform/renderEmail';

/** Combines all `messages` for one recipient into one email. */
export function renderMessageEmail(
  { agency, now }: AgencyScope,
  recipient: Membership,
  messages: Message[],
): Email {
  const hasAlerts = messages.some(({ topic }) => isAdminAlert(topic));
  const onlyMessage = messages.length === 1 ? messages[0] : undefined;
  const heading =
    onlyMessage?.title ?? formatCount(messages.length, hasAlerts ? 'new alert' : 'new message');
  // A stored email can arrive after a later one, so the footer gives its time.
  const date = formatLocalDate(getLocalDate(now, agency.timezone));
  const time = getLocalTime(now, agency.timezone);
  return renderEmail({
    to: recipient.email,
    subject: `${agency.name}: ${heading}`,
    heading,
    paragraphs: messages.map(({ title, body }) => (onlyMessage ? body : `${title}\n${body}`)),
    footer: hasAlerts
      ? `Sent on ${date} at ${time}. You get these alerts as an admin of ${agency.name}. To stop the emails, open Account in Dutymark and turn off Alert emails.`
      : `${agency.name} sent this through Dutymark on ${date} at ${time}. It’s also in your inbox in the app.`,
  });
}
