import type {
  DocumentReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import { createRefusal } from './refusal';

type DocumentReader = Firestore | Transaction;

/** Reads all `references` in one round trip. A missing document gives `undefined`. */
export async function readDocuments<Documents extends unknown[]>(
  reader: DocumentReader,
  references: [...{ [Index in keyof Documents]: DocumentReference<Documents[Index]> }],
): Promise<{ [Index in keyof Documents]: Documents[Index] | undefined }> {
  const untypedReferences = references as DocumentReference[];
  const snapshots = references.length === 0 ? [] : await reader.getAll(...untypedReferences);
  return snapshots.map((snapshot) => snapshot.data()) as Documents;
}

/** Reads one document and refuses with `not_found` if it is missing. */
export async function requireDocument<Document>(
  reader: DocumentReader,
  reference: DocumentReference<Document>,
): Promise<Document> {
  const [document] = await readDocuments<[Document]>(reader, [reference]);
  if (document === undefined) {
    throw createRefusal('not_found', `Document "${reference.path}" does not exist.`);
  }
  return document;
}

export function getDocuments<Document>(snapshot: QuerySnapshot<Document>): Document[] {
  return snapshot.docs.map((document) => document.data());
}

/** Yields the results of `query` in non-empty pages of at most `pageSize` documents. */
export async function* readPages<Document>(
  query: Query<Document>,
  pageSize: number,
): AsyncGenerator<Document[]> {
  let cursor: QueryDocumentSnapshot<Document> | undefined;
  do {
    // One extra document shows whether another page follows, which saves a final empty query.
    const { docs } = await (cursor ? query.startAfter(cursor) : query).limit(pageSize + 1).get();
    if (docs.length > 0) {
      yield docs.slice(0, pageSize).map((document) => document.data());
    }
    cursor = docs.length > pageSize ? docs[pageSize - 1] : undefined;
  } while (cursor);
}
