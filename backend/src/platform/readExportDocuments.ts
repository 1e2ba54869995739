import { countDays, LIMITS, type DateRange } from '@dutymark/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { createRefusal } from './refusal';

function assertWithinLimit(count: number, limitName: 'exportDayCount' | 'exportLineCount'): void {
  const limit = LIMITS[limitName];
  if (count > limit) {
    throw createRefusal('export_too_large', `The export exceeds ${limitName} ${limit}.`, { limit });
  }
}

/** Returns every result of `query`, which covers `period`. Past a limit it refuses before reading. */
export async function readExportDocuments<Document>(
  query: Query<Document>,
  period: DateRange,
): Promise<Document[]> {
  assertWithinLimit(countDays(period), 'exportDayCount');
  const countQuery = query.limit(LIMITS.exportLineCount + 1).count();
  assertWithinLimit((await countQuery.get()).data().count, 'exportLineCount');

  // Unlike `get`, a stream holds only the snapshots that await decoding. Unlike separate queries for
  // each page, it reads every document at the same instant.
  const documents: Document[] = [];
  for await (const snapshot of query.stream() as AsyncIterable<QueryDocumentSnapshot<Document>>) {
    documents.push(snapshot.data());
  }
  return documents;
}
