import { compareNames } from '@dutymark/domain';

import type { LiveResult } from './useLiveQuery';

/** Every component that uses a result shares one sorted array. */
const sortedArrays = new WeakMap<object, { name: string }[]>();

function sortByName<Document extends { name: string }>(documents: Document[]): Document[] {
  if (!sortedArrays.has(documents)) {
    const sorted = [...documents].sort((first, second) => compareNames(first.name, second.name));
    sortedArrays.set(documents, sorted);
  }
  return sortedArrays.get(documents) as Document[];
}

/** Sorts in the app because Firestore orders by code point, which puts "Şule" after "Zoe". */
export function sortResultByName<Document extends { name: string }>(
  result: LiveResult<Document[]>,
): LiveResult<Document[]> {
  return { ...result, data: result.data && sortByName(result.data) };
}
