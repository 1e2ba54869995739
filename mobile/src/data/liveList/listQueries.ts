// Benchmarks import this file in Node, so it must not import React Native.
import { LIMITS } from '@dutymark/domain';
import { uniqBy } from 'es-toolkit';
import { limit, orderBy, query, type CollectionReference } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { AppError } from '../errors';
import { LATEST_WRITE_COUNT, type ListDocument } from './listState';

export const PAGE_SIZE = 10_000;

/** One condition in two forms: for the server, and for a document that the listener delivers. */
export interface ListFilter<Document> {
  /** Identifies the condition, with each of its parameters. */
  key: string[];
  constraint: lite.QueryCompositeFilterConstraint;
  matchesDocument: (document: Document) => boolean;
}

/** Firestore Lite reads over REST and keeps no cache, which is most of the full SDK's cost. */
export function buildLiteQuery<Document>(
  { firestore, path }: CollectionReference<Document>,
  constraint: lite.QueryCompositeFilterConstraint,
): lite.Query<Document> {
  const liteCollection = lite.collection(lite.getFirestore(firestore.app), path);
  return lite.query(liteCollection as lite.Query<Document>, constraint);
}

export function buildLatestWritesQuery<Document>(collection: CollectionReference<Document>) {
  return query(collection, orderBy('writtenAt', 'desc'), limit(LATEST_WRITE_COUNT));
}

async function assertWithinLimit(source: lite.Query<unknown>): Promise<void> {
  const maxCount = LIMITS.exportLineCount;
  const snapshot = await lite.getCount(lite.query(source, lite.limit(maxCount + 1)));
  if (snapshot.data().count > maxCount) {
    throw new AppError('list_too_large', `The query matches more than ${maxCount} documents.`);
  }
}

/** Reads `source` in pages. Past the limit it rejects with `list_too_large` after one page. */
export async function fetchDocuments<Document extends ListDocument>(
  source: lite.Query<Document>,
): Promise<Document[]> {
  const pageQuery = lite.query(source, lite.limit(PAGE_SIZE));
  let { docs } = await lite.getDocs(pageQuery);
  if (docs.length === PAGE_SIZE) {
    await assertWithinLimit(source);
  }

  const pages = [docs.map((document) => document.data())];
  while (docs.length === PAGE_SIZE) {
    ({ docs } = await lite.getDocs(lite.query(pageQuery, lite.startAfter(docs.at(-1)))));
    pages.push(docs.map((document) => document.data()));
  }
  // A write between two pages can move a document from the first into the second.
  return uniqBy(pages.flat(), ({ id }) => id);
}
