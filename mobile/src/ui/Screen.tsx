import { sizes, spacing } from '@dutymark/theme';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './useTheme';

/** Height of the screen's footer above the bottom inset; 0 without a footer. */
export const FooterHeightContext = createContext(0);

interface ScreenProps {
  /** A `TitleBar` on a tab, or a `NavigationBar` on a pushed screen. */
  header?: ReactNode;
  /** Pinned actions; they stay above the keyboard. */
  footer?: ReactNode;
  /** Usually a `ScrollContent` or a `GroupedList`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const backgroundColor = colors.background;
  // A footer element that renders nothing has only its padding, and needs no separator.
  const borderTopColor = footerHeight > sizes.touchTarget ? colors.border : backgroundColor;

  return (
    <View
      style={[
        styles.flexible,
        {
          backgroundColor,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.flexible}>{children}</View>
      </FooterHeightContext>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ backgroundColor, paddingBottom: insets.bottom }}
        >
          <View
            style={[styles.footer, { borderTopColor }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
