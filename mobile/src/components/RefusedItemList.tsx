import { getErrorMessage } from '../data/errorMessages';
import { useOutbox, useOutboxSelector, type OutboxItem } from '../data/outbox';
import { Banner, Card, SectionHeading, Text } from '../ui';
import { NoteDeliveryStatus } from './NoteDeliveryStatus';

function RefusedItem({ name, request, delivery }: OutboxItem) {
  const outbox = useOutbox();
  return name === 'addNote' ? (
    <Card gap="xs">
      <Text selectable>{request.text.trim()}</Text>
      <NoteDeliveryStatus clientId={request.clientId} delivery={delivery} />
    </Card>
  ) : (
    <Banner
      tone="danger"
      title="Your report wasn’t sent"
      message={getErrorMessage(delivery)}
      action={{ label: 'Dismiss', onPress: () => void outbox.removeItem(request.clientId) }}
    />
  );
}

/** Refused items of every shift and agency. It needs no membership, which their author can lose. */
export function RefusedItemList({ excludedClientIds = [] }: { excludedClientIds?: string[] }) {
  const refusedItems = useOutboxSelector(({ items }) =>
    items.filter(
      ({ request, delivery }) =>
        delivery.status === 'refused' && !excludedClientIds.includes(request.clientId),
    ),
  );
  if (refusedItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Couldn’t be sent" />
      {refusedItems.map((item) => (
        <RefusedItem key={item.request.clientId} {...item} />
      ))}
    </>
  );
}
