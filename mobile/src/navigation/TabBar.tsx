import { radii, sizes, spacing } from '@dutymark/theme';
import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { CountBadge, Text, Touchable, useTheme } from '../ui';
import { TabBarBackdrop } from './TabBarBackdrop';

export function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
  };
}

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({
  options: { title, tabBarIcon, tabBarBadge = 0 },
  isSelected,
  onPress,
}: TabButtonProps) {
  const { colors } = useTheme();
  const color = isSelected ? colors.accent : colors.mutedText;
  return (
    <Touchable
      // VoiceOver has no tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={tabBarBadge === 0 ? title : `${title}, ${tabBarBadge} unread`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        {tabBarIcon?.({ focused: isSelected, color, size: 22 })}
        <CountBadge count={Number(tabBarBadge)} />
      </View>
      <Text variant={isSelected ? 'tabSelected' : 'tab'} color={color} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  centerButton,
}: BottomTabBarProps & { centerButton?: ReactNode }) {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function selectTab(routeName: string): void {
    haptics.playEffect('selection');
    navigation.navigate(routeName);
  }

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      options={descriptors[route.key]?.options ?? {}}
      isSelected={index === state.index}
      onPress={() => selectTab(route.name)}
    />
  ));
  const bottom = Math.max(insets.bottom, spacing.md);
  const centerIndex = Math.floor(tabs.length / 2);

  return (
    <>
      <TabBarBackdrop height={bottom + sizes.tabBar} />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            bottom,
            backgroundColor: colors.surface,
            borderColor: colors.border,
            boxShadow: colors.shadows.floating,
          },
        ]}
      >
        {tabs.slice(0, centerIndex)}
        {centerButton}
        {tabs.slice(centerIndex)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    minHeight: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.dialog,
  },
  tab: { flexGrow: 1, minWidth: 48, alignItems: 'center', justifyContent: 'center', gap: 3 },
  icon: { width: 34, alignItems: 'center' },
});
