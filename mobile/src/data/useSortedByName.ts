import { compareNames } from '@dutymark/domain';
import { useMemo } from 'react';

import type { LiveResult } from './useLiveQuery';

/** Sorts in the app because Firestore orders by code point, which puts "Şule" after "Zoe". */
export function useSortedByName<Document extends { name: string }>(
  result: LiveResult<Document[]>,
): LiveResult<Document[]> {
  const data = useMemo(
    () => result.data?.slice().sort((first, second) => compareNames(first.name, second.name)),
    [result.data],
  );
  return { ...result, data };
}
