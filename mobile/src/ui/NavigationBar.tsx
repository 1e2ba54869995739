import { sizes, spacing } from '@dutymark/theme';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface NavigationBarProps {
  title: string;
  /** Shows Close instead of Back, for screens that slide up. */
  isModal?: boolean;
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationBar({ title, isModal, actions }: NavigationBarProps) {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.bar}>
      <IconButton
        label={isModal ? 'Close' : 'Back'}
        icon={isModal ? X : ChevronLeft}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget },
});
