import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { IconTile, ListRow, useTheme } from '../../ui';

interface ExportRowProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  action: { run: () => void; isPending: boolean };
  isDisabled?: boolean;
}

export function ExportRow({ icon, action, isDisabled = false, ...rowProps }: ExportRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      titleTone={isDisabled ? 'muted' : undefined}
      leading={<IconTile icon={icon} tone={isDisabled ? 'neutral' : 'accent'} />}
      trailing={
        action.isPending ? (
          <ActivityIndicator aria-label="Exporting" color={colors.accent} />
        ) : undefined
      }
      onPress={isDisabled || action.isPending ? undefined : action.run}
    />
  );
}
