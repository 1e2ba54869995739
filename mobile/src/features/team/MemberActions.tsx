import type { Membership } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailX from 'lucide-react-native/icons/mail-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';

import { useCurrentAgency } from '../../data/currentAgency';
import { useCallable } from '../../data/useCallable';
import { IconTile, ListRow, RowGroup, SectionHeading, Text } from '../../ui';
import { MemberActionRow } from './MemberActionRow';

/** By the member's current role. */
const ROLE_CHANGES = {
  staff: {
    newRole: 'admin',
    label: 'Make admin',
    confirmationMessage:
      'Admins manage shifts, staff and timesheets, but don’t work shifts. Their upcoming shifts become unassigned.',
  },
  admin: {
    newRole: 'staff',
    label: 'Make staff',
    confirmationMessage: 'Staff use one seat and see only their own shifts and hours.',
  },
} as const;

export function MemberActions({ member }: { member: Membership }) {
  const navigation = useNavigation();
  const { member: viewer } = useCurrentAgency();
  const changeMemberRole = useCallable('changeMemberRole');
  const deactivateMember = useCallable('deactivateMember');
  const reactivateMember = useCallable('reactivateMember');
  const revokeInvite = useCallable('revokeInvite');
  const transferOwnership = useCallable('transferOwnership');
  const { userId, name, role, status, isOwner, acceptedAt } = member;
  const { newRole, ...roleChangeText } = ROLE_CHANGES[role];

  if (isOwner || userId === viewer.userId) {
    return (
      <Text variant="caption" tone="muted" align="center">
        {isOwner
          ? 'The billing owner stays an admin until they transfer ownership from another admin’s page.'
          : 'Another admin can change your role or deactivate you.'}
      </Text>
    );
  }
  if (status === 'deactivated' && acceptedAt === null) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Manage" />
      <RowGroup>
        {acceptedAt !== null && (
          <ListRow
            title="Audit log"
            leading={<IconTile icon={ShieldCheck} />}
            onPress={() => navigation.navigate('AuditLog', { staffUserId: userId })}
          />
        )}
        {status !== 'deactivated' && (
          <MemberActionRow
            {...roleChangeText}
            icon={UserCog}
            confirmationTitle={`Change the role of ${name}?`}
            successMessage="Role changed"
            performAction={() => changeMemberRole({ userId, role: newRole })}
          />
        )}
        {viewer.isOwner && status === 'active' && role === 'admin' && (
          <MemberActionRow
            label="Transfer ownership"
            icon={KeyRound}
            confirmationTitle={`Make ${name} the billing owner?`}
            confirmationMessage="Only they will be able to change the plan or transfer ownership back. You stay an admin."
            successMessage="Ownership transferred"
            performAction={() => transferOwnership({ userId })}
          />
        )}
        {status === 'active' && (
          <MemberActionRow
            label="Deactivate"
            icon={UserX}
            isDestructive
            confirmationTitle={`Deactivate ${name}?`}
            confirmationMessage="They lose access at once and their upcoming shifts become unassigned. Their timesheets and records are kept."
            successMessage={`${name} deactivated`}
            performAction={() => deactivateMember({ userId })}
          />
        )}
        {status === 'invited' && (
          <MemberActionRow
            label="Revoke invite"
            icon={MailX}
            isDestructive
            confirmationTitle={`Revoke the invite for ${name}?`}
            confirmationMessage="Their link stops working and any shifts you gave them become unassigned."
            successMessage="Invite revoked"
            performAction={() => revokeInvite({ userId })}
          />
        )}
        {status === 'deactivated' && (
          <MemberActionRow
            label="Reactivate"
            icon={UserCheck}
            confirmationTitle={`Reactivate ${name}?`}
            confirmationMessage="They get their access back at once, with the same sign-in."
            successMessage={`${name} reactivated`}
            performAction={() => reactivateMember({ userId })}
          />
        )}
      </RowGroup>
    </>
  );
}
