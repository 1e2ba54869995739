import type { IssuedInvite, Membership } from '@dutymark/domain';
import Send from 'lucide-react-native/icons/send';

import { useSheetItem } from '../../components/useSheetItem';
import { useCallable } from '../../data/useCallable';
import { requestConfirmation } from '../../store/overlays';
import { Button } from '../../ui';
import { InviteLinkSheet } from './InviteLinkSheet';
import { UpgradeSheet } from './UpgradeSheet';
import { useSeatAction } from './useSeatAction';

/** Resends a pending invite, or invites a deactivated member again. */
export function SendInviteButton({ member }: { member: Membership }) {
  const { userId, name, email, role, status } = member;
  const createInvite = useCallable('createInvite');
  const resendInvite = useCallable('resendInvite');
  const linkSheet = useSheetItem<IssuedInvite>();

  const { run, isPending, upgradeSheetProps } = useSeatAction(async () => {
    if (status === 'deactivated') {
      linkSheet.openSheet(await createInvite({ name, email, role }));
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Send a new link?',
      message: `We’ll email ${email}, and you can share it too. The earlier link stops working.`,
      confirmLabel: 'Send new link',
    });
    if (isConfirmed) {
      linkSheet.openSheet(await resendInvite({ userId }));
    }
  });

  return (
    <>
      {status !== 'active' && (
        <Button
          label={status === 'invited' ? 'Resend invite' : 'Invite again'}
          variant={status === 'invited' ? 'primary' : 'secondary'}
          size="small"
          icon={Send}
          isBusy={isPending}
          onPress={run}
        />
      )}
      {linkSheet.item && <InviteLinkSheet invite={linkSheet.item} {...linkSheet.sheetProps} />}
      <UpgradeSheet {...upgradeSheetProps} />
    </>
  );
}
