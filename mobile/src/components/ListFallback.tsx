import type { LiveResult } from '../data/useLiveQuery';
import { Column, RowsSkeleton } from '../ui';
import { LoadError } from './QueryView';

/** The loading or failed state of a list whose header must stay usable, such as a pager. */
export function ListFallback({ result }: { result: LiveResult<unknown> }) {
  return result.error ? (
    <LoadError error={result.error} onRetry={result.refetch} />
  ) : (
    <Column accessible role="progressbar" aria-label="Loading">
      <RowsSkeleton rowCount={4} />
    </Column>
  );
}
