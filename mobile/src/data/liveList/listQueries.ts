// Benchmarks import this file in Node, so it must not import React Native.
import { LIMITS, SECOND_MS } from '@dutymark/domain';
import { limit, orderBy, query, type CollectionReference } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { AppError } from '../errors';
import { LATEST_WRITE_COUNT } from './listState';

const PAGE_SIZE = 10_000;
/** Concurrent writes can commit in a different order from their `writtenAt`. */
const COMMIT_DELAY_MS = SECOND_MS;

/** One condition in two forms: for the server, and for a document that the listener delivers. */
export interface ListFilter<Document> {
  /** Identifies the condition, with each of its parameters. */
  key: string[];
  constraint: lite.QueryCompositeFilterConstraint;
  matchesDocument: (document: Document) => boolean;
}

/** Firestore Lite reads over REST and keeps no cache, which is most of the full SDK's cost. */
export function buildListQuery<Document>(
  { firestore, path }: CollectionReference<Document>,
  constraint: lite.QueryCompositeFilterConstraint,
): lite.Query<Document> {
  const liteCollection = lite.collection(lite.getFirestore(firestore.app), path);
  return lite.query(liteCollection as lite.Query<Document>, constraint);
}

export function buildLatestWritesQuery<Document>(collection: CollectionReference<Document>) {
  return query(collection, orderBy('writtenAt', 'desc'), limit(LATEST_WRITE_COUNT));
}

export function buildMissedWritesQuery<Document>(
  collection: CollectionReference<Document>,
  cursor: number,
): lite.Query<Document> {
  const constraint = lite.and(lite.where('writtenAt', '>', cursor - COMMIT_DELAY_MS));
  return buildListQuery(collection, constraint);
}

async function assertWithinLimit(source: lite.Query<unknown>): Promise<void> {
  const maxCount = LIMITS.exportLineCount;
  const snapshot = await lite.getCount(lite.query(source, lite.limit(maxCount + 1)));
  if (snapshot.data().count > maxCount) {
    throw new AppError('list_too_large', `The query matches more than ${maxCount} documents.`);
  }
}

/** Reads `source` in pages. Past the limit it rejects with `list_too_large` after one page. */
export async function fetchDocuments<Document>(source: lite.Query<Document>): Promise<Document[]> {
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
  return pages.flat();
}

/** Costs one read per 1,000 documents. */
export async function fetchRevisionSum(source: lite.Query<unknown>): Promise<number> {
  const snapshot = await lite.getAggregate(source, { revisionSum: lite.sum('revision') });
  return snapshot.data().revisionSum;
}
