import { sizes, spacing } from '@dutymark/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterHeightContext } from './Screen';

/** Returns padding that keeps scrolling content clear of the tab bar and the home indicator. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const hasFooter = use(FooterHeightContext) > 0;
  const tabBarClearance =
    use(BottomTabBarHeightContext) === undefined ? 0 : sizes.tabBar + spacing.xxl;
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg + (hasFooter ? 0 : insets.bottom + tabBarClearance),
  };
}
