import { INVITE_LIFETIME_DAYS, type IssuedInvite } from '@dutymark/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Banner, Button, Sheet, Text } from '../../ui';
import { useShareInvite } from './useShareInvite';

interface InviteLinkSheetProps {
  invite: IssuedInvite;
  isOpen: boolean;
  onClose: () => void;
  /** Further actions, below the share button. */
  children?: ReactNode;
}

export function InviteLinkSheet({ invite, children, ...sheetProps }: InviteLinkSheetProps) {
  const shareInvite = useShareInvite();
  const { name, email, isEmailSent } = invite;
  return (
    <Sheet {...sheetProps} title={isEmailSent ? 'Invite sent' : 'Invite created'} subtitle={name}>
      {isEmailSent ? (
        <Banner tone="success" icon={MailCheck} message={`We emailed the link to ${email}.`} />
      ) : (
        <Banner
          tone="warning"
          icon={MailX}
          message={`We couldn’t email ${email}. Share the link with them yourself.`}
        />
      )}
      <Text tone="muted">
        The link works once and expires in {INVITE_LIFETIME_DAYS} days. Share it only with {name}.
      </Text>
      <Button label="Share link" icon={Share} onPress={() => shareInvite(invite)} />
      {children}
    </Sheet>
  );
}
