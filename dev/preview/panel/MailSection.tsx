import type { Email } from '@dutymark/backend/src/platform/dependencies';

import type { PhoneStore } from '../../fakes/phone/phoneState';
import { ActionButton } from './controls';
import { openLinkInText } from './openLinkInText';
import { usePolledCallable } from './usePolledCallable';

const DISPLAYED_COUNT = 8;

export function MailSection({ store }: { store: PhoneStore }) {
  const emails = usePolledCallable<{ emails: Email[] }>('listDevDeliveries')?.emails ?? [];
  const latestEntries = [...emails.entries()].slice(-DISPLAYED_COUNT).reverse();
  return (
    <section>
      <h2>Sent mail</h2>
      {emails.length === 0 && <p>Nothing has been sent yet.</p>}
      {latestEntries.map(([index, { to, subject, text }]) => (
        <details key={index}>
          <summary>
            {subject}
            <small>{to}</small>
          </summary>
          <pre>{text}</pre>
          {text.includes('token=') && (
            <ActionButton
              label="Open the link on the phone"
              onClick={() => openLinkInText(store, text)}
            />
          )}
        </details>
      ))}
    </section>
  );
}
