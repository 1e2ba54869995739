import { useSites } from '../data/sites';
import { SelectChip } from '../ui';

interface SiteFilterChipProps {
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}

export function SiteFilterChip({ siteId, onChange }: SiteFilterChipProps) {
  const { data: sites = [] } = useSites();
  const options = sites.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    description: archived ? 'Archived' : undefined,
  }));
  return (
    <SelectChip
      title="Site"
      allLabel="All sites"
      options={options}
      value={siteId}
      onChange={onChange}
    />
  );
}
