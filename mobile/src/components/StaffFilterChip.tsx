import { useMembers } from '../data/members';
import { SelectChip } from '../ui';

interface StaffFilterChipProps {
  staffUserId: string | null;
  onChange: (staffUserId: string | null) => void;
}

/** Lists every role and status: a promoted or deactivated member keeps their past records. */
export function StaffFilterChip({ staffUserId, onChange }: StaffFilterChipProps) {
  const { data: members = [] } = useMembers();
  const options = members.map(({ userId, name, status }) => ({
    value: userId,
    label: name,
    description: status === 'deactivated' ? 'Deactivated' : undefined,
  }));
  return (
    <SelectChip
      title="Staff member"
      allLabel="All staff"
      options={options}
      value={staffUserId}
      onChange={onChange}
    />
  );
}
