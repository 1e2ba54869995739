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
  /** The listener's result that `documents` reflects, latest write first. */
  latestWrites: Document[];
}

export function getWriteTime(document: ListDocument | undefined): number {
  return document?.writtenAt ?? 0;
}

function isApplied(state: ListState<ListDocument>, write: ListDocument): boolean {
  return state.latestWrites.some(
    ({ id, writtenAt }) => id === write.id && writtenAt === write.writtenAt,
  );
}

/** If the last entry of a full result is new, the limit can have cut off other new writes. */
export function hasMissedWrites(
  state: ListState<ListDocument>,
  latestWrites: ListDocument[],
): boolean {
  const lastEntry = latestWrites[LATEST_WRITE_COUNT - 1];
  return lastEntry !== undefined && !isApplied(state, lastEntry);
}

/**
 * Adds, replaces or removes each of `writes` according to `matchesDocument`, unless the list already
 * has that version or a later one. Returns `documents` itself if nothing changes.
 */
export function applyWrites<Document extends ListDocument>(
  documents: Document[],
  writes: Document[],
  matchesDocument: (document: Document) => boolean,
): Document[] {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  let hasChanged = false;
  for (const write of writes) {
    const listedDocument = documentsById.get(write.id);
    if (listedDocument && getWriteTime(listedDocument) >= getWriteTime(write)) {
      continue;
    }
    if (matchesDocument(write)) {
      documentsById.set(write.id, write);
      hasChanged = true;
    } else if (listedDocument) {
      documentsById.delete(write.id);
      hasChanged = true;
    }
  }
  return hasChanged ? [...documentsById.values()] : documents;
}

/** Applies only new writes: an old one could restore a document that a fetch has since removed. */
export function applyLatestWrites<Document extends ListDocument>(
  state: ListState<Document>,
  latestWrites: Document[],
  matchesDocument: (document: Document) => boolean,
): ListState<Document> {
  const newWrites = latestWrites.filter((write) => !isApplied(state, write));
  return { documents: applyWrites(state.documents, newWrites, matchesDocument), latestWrites };
}
