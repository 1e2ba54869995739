/** The size of the listener's result. A longer run of writes is fetched instead. */
export const LATEST_WRITE_COUNT = 20;

/** A document that is never deleted, and whose every write sets `writtenAt`. */
export interface ListDocument {
  id: string;
  /** Absent until the first write by a version later than 1.0.0. */
  writtenAt?: number;
}

export interface ListState<Document> {
  documents: Document[];
  /** `writtenAt` of the collection's latest write that `documents` reflects. */
  cursor: number;
}

function getWriteTime({ writtenAt = 0 }: ListDocument): number {
  return writtenAt;
}

export function getLatestWriteTime(documents: ListDocument[]): number {
  return documents.reduce((latest, document) => Math.max(latest, getWriteTime(document)), 0);
}

/** Whether writes can lie between `cursor` and the oldest of `latestWrites`. */
export function hasMissedWrites(cursor: number, latestWrites: ListDocument[]): boolean {
  return (
    latestWrites.length === LATEST_WRITE_COUNT &&
    latestWrites.every((document) => getWriteTime(document) > cursor)
  );
}

/**
 * Adds, replaces or removes each of `writes` according to `matchesQuery`, unless the list already
 * has that version or a later one. Returns `state` itself if nothing changes.
 */
export function applyWrites<Document extends ListDocument>(
  state: ListState<Document>,
  writes: Document[],
  matchesQuery: (document: Document) => boolean,
): ListState<Document> {
  const cursor = getLatestWriteTime(writes);
  // A snapshot from before the last fetch could restore a document that the fetch removed.
  if (cursor < state.cursor) {
    return state;
  }

  const documentsById = new Map(state.documents.map((document) => [document.id, document]));
  let hasChanged = false;
  for (const write of writes) {
    const listedDocument = documentsById.get(write.id);
    if (listedDocument && getWriteTime(listedDocument) >= getWriteTime(write)) {
      continue;
    }
    if (matchesQuery(write)) {
      documentsById.set(write.id, write);
      hasChanged = true;
    } else if (listedDocument) {
      documentsById.delete(write.id);
      hasChanged = true;
    }
  }

  if (hasChanged) {
    return { documents: [...documentsById.values()], cursor };
  }
  return cursor === state.cursor ? state : { ...state, cursor };
}
