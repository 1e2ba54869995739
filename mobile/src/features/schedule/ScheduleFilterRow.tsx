import { useMembers } from '../../data/members';
import { useSites } from '../../data/sites';
import { Chip, ChipRow, SelectChip } from '../../ui';
import type { ScheduleFilter } from './scheduleSections';

interface ScheduleFilterRowProps {
  filter: ScheduleFilter;
  onChange: (filter: ScheduleFilter) => void;
  /** Adds a chip that returns to the current date. */
  onTodayPress?: () => void;
}

export function ScheduleFilterRow({ filter, onChange, onTodayPress }: ScheduleFilterRowProps) {
  const sites = useSites().data ?? [];
  const staff = useMembers().data?.filter(({ role }) => role === 'staff') ?? [];
  return (
    <ChipRow>
      <SelectChip
        title="Site"
        allLabel="All sites"
        options={sites.map(({ id, name, archived }) => ({
          value: id,
          label: name,
          description: archived ? 'Archived' : undefined,
        }))}
        value={filter.siteId}
        onChange={(siteId) => onChange({ ...filter, siteId })}
      />
      <SelectChip
        title="Staff member"
        allLabel="All staff"
        options={staff.map(({ userId, name, status }) => ({
          value: userId,
          label: name,
          description: status === 'deactivated' ? 'Deactivated' : undefined,
        }))}
        value={filter.staffUserId}
        onChange={(staffUserId) => onChange({ ...filter, staffUserId })}
      />
      {onTodayPress && <Chip label="Back to today" onPress={onTodayPress} />}
    </ChipRow>
  );
}
