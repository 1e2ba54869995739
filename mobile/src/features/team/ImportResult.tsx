import { formatCount, type IssuedInvite } from '@dutymark/domain';
import { partition } from 'es-toolkit';
import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share';
import UserCheck from 'lucide-react-native/icons/user-check';

import { Banner, EmptyState, GroupedList, IconButton } from '../../ui';
import { PersonRow } from './PersonRow';
import { useShareInvite } from './useShareInvite';

interface ImportResultProps {
  invites: IssuedInvite[];
  problemCount: number;
  onEdit: () => void;
}

export function ImportResult({ invites, problemCount, onEdit }: ImportResultProps) {
  const shareInvite = useShareInvite();
  const [sentInvites, unsentInvites] = partition(
    invites.map((invite) => ({ ...invite, id: invite.userId })),
    ({ isEmailSent }) => isEmailSent,
  );

  return (
    <GroupedList
      sections={[
        { key: 'unsent', title: `Not emailed · ${unsentInvites.length}`, items: unsentInvites },
        { key: 'sent', title: `Emailed · ${sentInvites.length}`, items: sentInvites },
      ]}
      header={
        <>
          <EmptyState
            icon={UserCheck}
            tone="success"
            title={`${formatCount(invites.length, 'person', 'people')} invited`}
            message="You can give them shifts straight away."
          />
          {problemCount > 0 && (
            <Banner
              tone="warning"
              message={`${formatCount(problemCount, 'line was', 'lines were')} left out.`}
              action={{ label: 'Edit list', onPress: onEdit }}
            />
          )}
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
