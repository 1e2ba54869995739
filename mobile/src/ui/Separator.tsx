import { spacing } from '@dutymark/theme';
import { View } from 'react-native';

import { useTheme } from './useTheme';

/** `isInset` aligns the line with the content of a `ListRow`. */
export function Separator({ isInset }: { isInset?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: 1,
        marginHorizontal: isInset ? spacing.lg : 0,
        backgroundColor: colors.border,
      }}
    />
  );
}
