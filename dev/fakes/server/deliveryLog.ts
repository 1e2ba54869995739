import { sortBy } from 'es-toolkit';
import type { CollectionReference, Query } from 'firebase-admin/firestore';

export async function recordDelivery(
  collection: CollectionReference,
  delivery: object,
): Promise<void> {
  await collection.add(delivery);
}

/** Returns the recorded deliveries that match `query`, oldest first. */
export async function listDeliveries<Delivery>(query: Query): Promise<Delivery[]> {
  const { docs } = await query.get();
  return sortBy(docs, [({ createTime }) => createTime.valueOf()]).map(
    (document) => document.data() as Delivery,
  );
}
