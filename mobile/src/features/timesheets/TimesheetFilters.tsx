import { useMembers } from '../../data/members';
import { useSites } from '../../data/sites';
import { Chip, ChipRow, SegmentedPicker, SelectChip } from '../../ui';
import type { LineFilter, Timesheet } from './buildTimesheet';
import type { TimesheetView } from './timesheetViews';

const GROUPING_OPTIONS: { value: TimesheetView; label: string }[] = [
  { value: 'days', label: 'By day' },
  { value: 'staff', label: 'By worker' },
  { value: 'site', label: 'By site' },
];

interface TimesheetFiltersProps {
  timesheet: Timesheet | undefined;
  view: TimesheetView;
  filter: LineFilter;
  onViewChange: (view: TimesheetView) => void;
  onFilterChange: (filter: LineFilter) => void;
}

export function TimesheetFilters({
  timesheet,
  view,
  filter,
  onViewChange,
  onFilterChange,
}: TimesheetFiltersProps) {
  // Every role and status is listed: a promoted or deactivated member keeps their lines.
  const { data: members = [] } = useMembers();
  const { data: sites = [] } = useSites();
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
        <SelectChip
          title="Staff member"
          allLabel="All staff"
          options={members.map(({ userId, name, status }) => ({
            value: userId,
            label: name,
            description: status === 'deactivated' ? 'Deactivated' : undefined,
          }))}
          value={filter.staffUserId}
          onChange={(staffUserId) => onFilterChange({ ...filter, staffUserId })}
        />
        <SelectChip
          title="Site"
          allLabel="All sites"
          options={sites.map(({ id, name, archived }) => ({
            value: id,
            label: name,
            description: archived ? 'Archived' : undefined,
          }))}
          value={filter.siteId}
          onChange={(siteId) => onFilterChange({ ...filter, siteId })}
        />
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
