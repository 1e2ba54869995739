import { getErrorMessage } from '../../data/errorMessages';
import { useOutbox, useOutboxSelector } from '../../data/outbox';
import { Banner, RowGroup, SectionHeading } from '../../ui';
import { listOutboxEntries } from './noteEntries';
import { NoteRow } from './NoteRow';

/** Refused items of every shift and agency; their author may have lost access to the shift. */
export function RefusedItemList({ excludedClientIds = [] }: { excludedClientIds?: string[] }) {
  const outbox = useOutbox();
  const refusedItems = useOutboxSelector(({ items }) =>
    items.filter(
      ({ request, delivery }) =>
        delivery.status === 'refused' && !excludedClientIds.includes(request.clientId),
    ),
  );
  if (refusedItems.length === 0) {
    return null;
  }
  const reportItems = refusedItems.filter(({ name }) => name === 'createAttendanceReport');

  return (
    <>
      <SectionHeading title="Couldn’t be sent" />
      {reportItems.map(({ request: { clientId }, delivery }) => (
        <Banner
          key={clientId}
          tone="danger"
          title="Your report wasn’t sent"
          message={getErrorMessage(delivery)}
          action={{ label: 'Dismiss', onPress: () => void outbox.removeItem(clientId) }}
        />
      ))}
      {listOutboxEntries(refusedItems).map((entry) => (
        <RowGroup key={entry.id}>
          <NoteRow entry={entry} />
        </RowGroup>
      ))}
    </>
  );
}
