import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { requestConfirmation, showToast } from '../../store/overlays';
import { IconTile, ListRow, useTheme } from '../../ui';
import { UpgradeSheet } from './UpgradeSheet';
import { useSeatAction } from './useSeatAction';

interface MemberActionRowProps {
  /** Labels both the row and the confirmation's button. */
  label: string;
  icon: LucideIcon;
  confirmationTitle: string;
  confirmationMessage: string;
  successMessage: string;
  isDestructive?: boolean;
  performAction: () => Promise<unknown>;
}

export function MemberActionRow({
  label,
  icon,
  confirmationTitle,
  confirmationMessage,
  successMessage,
  isDestructive,
  performAction,
}: MemberActionRowProps) {
  const { colors } = useTheme();
  const tone = isDestructive ? 'danger' : undefined;
  const { run, isPending, upgradeSheetProps } = useSeatAction(async () => {
    await performAction();
    showToast(successMessage);
  });

  async function confirmAction(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: confirmationTitle,
      message: confirmationMessage,
      confirmLabel: label,
      isDestructive,
    });
    if (isConfirmed) {
      run();
    }
  }

  return (
    <>
      <ListRow
        title={label}
        titleTone={tone}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={isPending ? <ActivityIndicator color={colors.accent} /> : null}
        onPress={isPending ? undefined : () => void confirmAction()}
      />
      <UpgradeSheet {...upgradeSheetProps} />
    </>
  );
}
