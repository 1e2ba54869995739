import { mapValues } from 'es-toolkit';

import type { LiveResult } from './useLiveQuery';

/** Merges named results into one, which has data once all of them have data. */
export function combineResults<Data extends object>(namedResults: {
  [Name in keyof Data]: LiveResult<Data[Name]>;
}): LiveResult<Data> {
  const results = Object.values<LiveResult<unknown>>(namedResults);
  const failedResult = results.find(({ error }) => error !== null);
  const hasAllData = results.every(({ data }) => data !== undefined);
  return {
    data: hasAllData ? (mapValues(namedResults, ({ data }) => data) as Data) : undefined,
    error: failedResult?.error ?? null,
    updatedAt: failedResult?.updatedAt ?? Math.max(...results.map(({ updatedAt }) => updatedAt)),
    refetch: () => results.forEach(({ refetch }) => refetch()),
  };
}
