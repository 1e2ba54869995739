import { SECOND_MS } from '@dutymark/domain';
import { clamp } from 'es-toolkit';
import type { CollectionReference } from 'firebase/firestore';
import { and, getDocs, limit, query, where } from 'firebase/firestore/lite';

import { buildLiteQuery, fetchDocuments, PAGE_SIZE, type ListFilter } from './listQueries';
import {
  applyWrites,
  getWriteTime,
  hasMissedWrites,
  type ListDocument,
  type ListState,
} from './listState';

/** Concurrent writes can commit in a different order from their `writtenAt`. */
const COMMIT_DELAY_MS = SECOND_MS;
const MIN_MISSED_WRITE_LIMIT = 1000;

export interface ListSource<Document> {
  collection: CollectionReference<Document>;
  filter: ListFilter<Document>;
}

/** Returns null if there are so many that fetching the whole list is cheaper. */
async function fetchMissedWrites<Document extends ListDocument>(
  collection: CollectionReference<Document>,
  state: ListState<Document>,
  latestWrites: Document[],
): Promise<Document[] | null> {
  const gapStartAt = Math.min(
    getWriteTime(state.latestWrites[0]),
    getWriteTime(latestWrites.at(-1)),
  );
  const constraint = and(where('writtenAt', '>', gapStartAt - COMMIT_DELAY_MS));
  const maxCount = clamp(state.documents.length, MIN_MISSED_WRITE_LIMIT, PAGE_SIZE);
  const { docs } = await getDocs(query(buildLiteQuery(collection, constraint), limit(maxCount)));
  return docs.length < maxCount ? docs.map((document) => document.data()) : null;
}

/**
 * Fetches the writes that `state` has missed, or else the whole list. `latestWrites` precedes the
 * fetch, so the listener's next result includes any write that the fetch does not.
 */
export async function fetchListState<Document extends ListDocument>(
  { collection, filter }: ListSource<Document>,
  state: ListState<Document> | undefined,
  latestWrites: Document[],
): Promise<ListState<Document>> {
  if (state && hasMissedWrites(state, latestWrites)) {
    const writes = await fetchMissedWrites(collection, state, latestWrites);
    if (writes !== null) {
      return {
        documents: applyWrites(state.documents, writes, filter.matchesDocument),
        latestWrites,
      };
    }
  }
  const documents = await fetchDocuments(buildLiteQuery(collection, filter.constraint));
  return { documents, latestWrites };
}
