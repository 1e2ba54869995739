import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * `getKey(request)` returns the same UUID while `request` is unchanged, so a retry after a timeout
 * applies once and an edited request is not answered with the earlier result. Call `resetKey`
 * after a success if the component stays mounted.
 */
export function useIdempotencyKey() {
  return useMemo(() => {
    const keysByRequest = new Map<string, string>();
    return {
      getKey(request: object): string {
        const requestJson = JSON.stringify(request);
        const key = keysByRequest.get(requestJson) ?? createUuid();
        keysByRequest.set(requestJson, key);
        return key;
      },
      resetKey: () => keysByRequest.clear(),
    };
  }, []);
}
