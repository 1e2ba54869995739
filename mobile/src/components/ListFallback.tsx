import { Column, RowsSkeleton } from '../ui';
import { LoadError } from './QueryView';

interface ListFallbackProps {
  result: { error: Error | null; refetch: () => unknown };
}

/** The loading or failed state of a list whose header must stay usable, such as a pager. */
export function ListFallback({ result }: ListFallbackProps) {
  return result.error ? (
    <LoadError error={result.error} onRetry={result.refetch} />
  ) : (
    <Column accessible role="progressbar" aria-label="Loading">
      <RowsSkeleton rowCount={4} />
    </Column>
  );
}
