import { useEffect, useState } from 'react';

import { postCallable } from '../../emulatorApi';

const POLL_INTERVAL_MS = 3000;

/** Returns the latest result of the dev callable `name`; undefined while the backend is down. */
export function usePolledCallable<Result>(name: string): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    const pollResult = () =>
      void postCallable<Result>(name).then(setResult, () => setResult(undefined));
    pollResult();
    const interval = setInterval(pollResult, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [name]);
  return result;
}
