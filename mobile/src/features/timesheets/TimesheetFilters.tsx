import type { RecordFilter } from '../../components/recordFilter';
import { StaffAndSiteChips } from '../../components/StaffAndSiteChips';
import { Chip, ChipRow, SegmentedPicker } from '../../ui';
import type { Timesheet } from './buildTimesheet';
import type { TimesheetView } from './timesheetViews';

const GROUPING_OPTIONS: { value: TimesheetView; label: string }[] = [
  { value: 'days', label: 'By day' },
  { value: 'staff', label: 'By worker' },
  { value: 'site', label: 'By site' },
];

interface TimesheetFiltersProps {
  timesheet: Timesheet | undefined;
  view: TimesheetView;
  filter: RecordFilter;
  onViewChange: (view: TimesheetView) => void;
  onFilterChange: (filter: RecordFilter) => void;
}

export function TimesheetFilters({
  timesheet,
  view,
  filter,
  onViewChange,
  onFilterChange,
}: TimesheetFiltersProps) {
  const { rows = [], reviewRows = [] } = timesheet ?? {};

  return (
    <>
      <ChipRow>
        {view === 'drafts' && (
          <Chip label="Not approved" isSelected onPress={() => onViewChange('days')} />
        )}
        {reviewRows.length > 0 && (
          <Chip
            label={`Needs review · ${reviewRows.length}`}
            isSelected={view === 'review'}
            onPress={() => onViewChange(view === 'review' ? 'days' : 'review')}
          />
        )}
        <StaffAndSiteChips filter={filter} onChange={onFilterChange} />
      </ChipRow>
      {rows.length > 0 && GROUPING_OPTIONS.some(({ value }) => value === view) && (
        <SegmentedPicker
          label="Group hours"
          options={GROUPING_OPTIONS}
          value={view}
          onChange={onViewChange}
        />
      )}
    </>
  );
}
