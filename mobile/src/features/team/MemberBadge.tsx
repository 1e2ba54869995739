import { hasExpiredInvite, type Membership } from '@dutymark/domain';

import { useNowSelector } from '../../data/serverTime';
import { Badge } from '../../ui';

export function MemberBadge({ member }: { member: Membership }) {
  const isExpired = useNowSelector((now) => hasExpiredInvite(member, now));
  switch (member.status) {
    case 'active':
      return <Badge label="Active" tone="success" />;
    case 'invited':
      if (isExpired) {
        return <Badge label="Expired" tone="danger" />;
      }
      return member.hasInviteEmailFailed ? (
        <Badge label="Not emailed" tone="danger" />
      ) : (
        <Badge label="Invited" tone="warning" />
      );
    case 'deactivated':
      return (
        <Badge label={member.acceptedAt === null ? 'Revoked' : 'Deactivated'} tone="neutral" />
      );
  }
}
