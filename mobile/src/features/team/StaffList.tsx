import { countUsedSeats, type Membership } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';

import { formatRole } from '../../components/formatRole';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { SeatUsage } from '../../components/SeatUsage';
import {
  Badge,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  GroupedList,
  isSearchMatch,
  SearchField,
} from '../../ui';
import { MemberBadge } from './MemberBadge';
import { PersonRow } from './PersonRow';

const GROUP_NAMES = ['Active', 'Invited', 'Admins', 'Deactivated'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

function getGroupName({ role, status }: Membership): GroupName {
  if (status === 'active') {
    return role === 'admin' ? 'Admins' : 'Active';
  }
  return status === 'invited' ? 'Invited' : 'Deactivated';
}

/** Returns the non-empty groups of the members that match `searchText`. */
function groupMembers(members: Membership[], searchText: string) {
  const matches = members.filter(({ name, email, phone, payrollId }) =>
    isSearchMatch([name, email, phone?.replaceAll(' ', ''), payrollId].join(' '), searchText),
  );
  return GROUP_NAMES.map((key) => {
    const items = matches.filter((member) => getGroupName(member) === key);
    return { key, title: `${key} · ${items.length}`, items };
  }).filter(({ items }) => items.length > 0);
}

/** An active member's status is the default, so their row has a chevron instead of a badge. */
function renderBadge(member: Membership) {
  if (member.status !== 'active') {
    return <MemberBadge member={member} />;
  }
  return member.isOwner ? <Badge label={formatRole(member)} tone="info" /> : undefined;
}

interface StaffListProps {
  members: Membership[];
  onRefresh: () => void;
}

export function StaffList({ members, onRefresh }: StaffListProps) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [groupName, setGroupName] = useState<GroupName | null>(null);
  const groups = useMemo(() => groupMembers(members, searchText), [members, searchText]);
  const selectedGroup = groups.find(({ key }) => key === groupName);
  const hasOnlyOwner = members.length === 1;

  const filters = (
    <>
      <SearchField label="Search staff" value={searchText} onChangeText={setSearchText} />
      {groups.length > 1 && (
        <ChipRow>
          <Chip label="Everyone" isSelected={!selectedGroup} onPress={() => setGroupName(null)} />
          {groups.map(({ key, title }) => (
            <Chip
              key={key}
              label={title}
              isSelected={key === groupName}
              onPress={() => setGroupName(key)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  const emptyState = hasOnlyOwner ? (
    <EmptyState
      icon={Users}
      title="No staff yet"
      message="Invite people one by one, or paste a whole list from a spreadsheet."
      action={{
        label: 'Invite staff',
        icon: UserPlus,
        onPress: () => navigation.navigate('InviteMember'),
      }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message="Search by name, email, phone number or payroll ID."
    />
  );

  return (
    <GroupedList
      sections={selectedGroup ? [selectedGroup] : groups}
      onRefresh={onRefresh}
      header={
        <>
          <ReadOnlyBanner />
          <Card>
            <SeatUsage usedSeatCount={countUsedSeats(members)} />
          </Card>
          {hasOnlyOwner ? emptyState : filters}
        </>
      }
      renderItem={(member) => (
        <PersonRow
          person={member}
          trailing={renderBadge(member)}
          onPress={() => navigation.navigate('Member', { userId: member.userId })}
        />
      )}
      emptyState={emptyState}
    />
  );
}
