import { getAgencyCollections, getRootCollections } from '../../src/platform/collections';

/** Returns every document of the backend's collections, keyed by path. */
export async function readDatabase(firestore) {
  const collectionIds = Object.keys({
    ...getRootCollections(firestore),
    ...getAgencyCollections(firestore, 'any'),
  });
  const snapshots = await Promise.all(
    collectionIds.map((id) => firestore.collectionGroup(id).get()),
  );
  const documents = snapshots.flatMap(({ docs }) => docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}
