import { LoadError } from '../../components/QueryView';
import { Column, RowsSkeleton } from '../../ui';

/** Unlike `QueryView`, it replaces only the rows, so the week controls above them stay usable. */
export function RowsPlaceholder({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  return error ? (
    <LoadError error={error} onRetry={onRetry} />
  ) : (
    <Column accessible role="progressbar" aria-label="Loading">
      <RowsSkeleton />
    </Column>
  );
}
