import { formatCount, type Membership } from '@dutymark/domain';
import Users from 'lucide-react-native/icons/users';

import { Banner, IconTile, ListRow, RowGroup } from '../../ui';
import { useWorkingUserIds } from './useWorkingUserIds';

const MAX_NAME_COUNT = 3;

interface RecipientSummaryProps {
  recipients: Membership[];
  emptyMessage: string;
}

export function RecipientSummary({ recipients, emptyMessage }: RecipientSummaryProps) {
  if (recipients.length === 0) {
    return <Banner tone="warning" message={emptyMessage} />;
  }
  const names = recipients.slice(0, MAX_NAME_COUNT).map(({ name }) => name);
  const remainingCount = recipients.length - names.length;
  return (
    <RowGroup>
      <ListRow
        title={formatCount(recipients.length, 'person', 'people')}
        subtitle={
          names.join(', ') +
          (remainingCount > 0 ? ` and ${formatCount(remainingCount, 'other')}` : '')
        }
        leading={<IconTile icon={Users} />}
      />
    </RowGroup>
  );
}

export function SiteRecipientSummary({
  siteId,
  members,
}: {
  siteId: string;
  members: Membership[];
}) {
  const userIds = useWorkingUserIds(siteId);
  return (
    userIds && (
      <RecipientSummary
        recipients={members.filter(({ userId }) => userIds.includes(userId))}
        emptyMessage="Nobody is working at this site today."
      />
    )
  );
}
