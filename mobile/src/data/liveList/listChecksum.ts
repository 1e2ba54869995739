import { getAggregate, sum, type Query } from 'firebase/firestore/lite';

/** A field that every write increases, so that its sum over a list changes with the list. */
export type ChecksumField = 'revision' | 'writtenAt';

export function calculateChecksum(
  documents: Partial<Record<ChecksumField, number>>[],
  field: ChecksumField,
): number {
  // The server adds 64-bit integers, and a sum of 5,000 instants exceeds the precision of `number`.
  return Number(documents.reduce((total, document) => total + BigInt(document[field] ?? 0), 0n));
}

/** Costs one read per 1,000 documents. */
export async function fetchChecksum(source: Query<unknown>, field: ChecksumField): Promise<number> {
  const snapshot = await getAggregate(source, { checksum: sum(field) });
  return snapshot.data().checksum;
}
