import { useStore } from 'zustand';

import type { PhoneStore } from '../../fakes/phone/phoneState';
import { ActionButton } from './controls';
import { openLinkInText } from './openLinkInText';

const DISPLAYED_COUNT = 3;

function downloadCsv(fileName: string, csv: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  anchor.download = fileName;
  anchor.click();
}

function listLatest<Item>(items: Item[]): Item[] {
  return items.slice(-DISPLAYED_COUNT).reverse();
}

/** What the app handed to the phone: notifications, the share sheet and other apps. */
export function OutputSection({ store }: { store: PhoneStore }) {
  const { notifications, sharedTexts, sharedFiles, openedUrls } = useStore(store);
  return (
    <section>
      <h2>Notifications and shares</h2>
      <p>Click one to open it.</p>
      {listLatest(notifications).map((payload, index) => (
        <ActionButton
          key={index}
          label={payload.title}
          detail={payload.body}
          onClick={() => store.setState({ pressedNotification: payload })}
        />
      ))}
      {listLatest(sharedTexts).map((text, index) => (
        <ActionButton
          key={index}
          label="Shared link"
          detail={text}
          onClick={() => openLinkInText(store, text)}
        />
      ))}
      {listLatest(sharedFiles).map(({ fileName, csv }, index) => (
        <ActionButton
          key={index}
          label="Shared file"
          detail={fileName}
          onClick={() => downloadCsv(fileName, csv)}
        />
      ))}
      {listLatest(openedUrls).map((url, index) => (
        <ActionButton
          key={index}
          label="Opened outside the app"
          detail={url}
          onClick={() => void window.open(url)}
        />
      ))}
    </section>
  );
}
