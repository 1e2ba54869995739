import { formatCount, type IssuedInvite } from '@dutymark/domain';
import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share';
import UserCheck from 'lucide-react-native/icons/user-check';

import { Banner, EmptyState, GroupedList, IconButton } from '../../ui';
import { PersonRow } from './PersonRow';
import { useShareInvite } from './useShareInvite';

export function ImportResult({ invites }: { invites: IssuedInvite[] }) {
  const shareInvite = useShareInvite();
  const unsentInvites = invites
    .filter(({ isEmailSent }) => !isEmailSent)
    .map((invite) => ({ ...invite, id: invite.userId }));

  return (
    <GroupedList
      sections={[{ key: 'unsent', items: unsentInvites }]}
      header={
        <>
          <EmptyState
            icon={UserCheck}
            tone="success"
            title={`${formatCount(invites.length, 'person', 'people')} invited`}
            message="You can give them shifts now, before they accept."
          />
          {unsentInvites.length > 0 && (
            <Banner
              tone="warning"
              icon={MailX}
              title={`We couldn’t send ${formatCount(unsentInvites.length, 'email')}`}
              message="Share these links yourself, or resend the invites later from Staff."
            />
          )}
        </>
      }
      renderItem={(invite) => (
        <PersonRow
          person={invite}
          actions={
            <IconButton
              label={`Share link with ${invite.name}`}
              icon={Share}
              variant="accent"
              onPress={() => shareInvite(invite)}
            />
          }
        />
      )}
    />
  );
}
