import { useSites } from '../data/sites';
import { SelectChip } from '../ui';
import type { RecordFilter } from './recordFilter';
import { StaffFilterChip } from './StaffFilterChip';

interface StaffAndSiteChipsProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

export function StaffAndSiteChips({ filter, onChange }: StaffAndSiteChipsProps) {
  const { data: sites = [] } = useSites();
  const siteOptions = sites.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    description: archived ? 'Archived' : undefined,
  }));
  return (
    <>
      <StaffFilterChip
        staffUserId={filter.staffUserId}
        onChange={(staffUserId) => onChange({ ...filter, staffUserId })}
      />
      <SelectChip
        title="Site"
        allLabel="All sites"
        options={siteOptions}
        value={filter.siteId}
        onChange={(siteId) => onChange({ ...filter, siteId })}
      />
    </>
  );
}
