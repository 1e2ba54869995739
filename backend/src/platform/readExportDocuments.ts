import { countDays, LIMITS, type DateRange } from '@dutymark/domain';
import type { Query } from 'firebase-admin/firestore';

import { readPages } from './documents';
import { createRefusal } from './refusal';

const PAGE_SIZE = 10_000;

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

  const pages: Document[][] = [];
  for await (const page of readPages(query, PAGE_SIZE)) {
    pages.push(page);
  }
  return pages.flat();
}
