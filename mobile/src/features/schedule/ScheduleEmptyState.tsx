import { formatLocalDate, type LocalDate, type Shift } from '@dutymark/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';

import { ListFallback } from '../../components/ListFallback';
import type { LiveResult } from '../../data/useLiveQuery';
import { EmptyState } from '../../ui';

interface ScheduleEmptyStateProps {
  date: LocalDate;
  /** The week's shifts before filtering. */
  result: LiveResult<Shift[]>;
  onAddShift: () => void;
  onClearFilter: () => void;
}

export function ScheduleEmptyState({
  date,
  result,
  onAddShift,
  onClearFilter,
}: ScheduleEmptyStateProps) {
  if (result.data === undefined) {
    return <ListFallback result={result} />;
  }
  if (result.data.some(({ workDate }) => workDate === date)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matching shifts"
        message="Nothing on this day matches your filters."
        action={{ label: 'Clear filters', variant: 'secondary', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarPlus}
      title={`No shifts on ${formatLocalDate(date)}`}
      message="Add one shift or a weekly pattern, or copy another week."
      action={{ label: 'Add a shift', icon: Plus, onPress: onAddShift }}
    />
  );
}
