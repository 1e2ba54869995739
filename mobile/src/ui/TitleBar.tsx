import { spacing } from '@dutymark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';

interface TitleBarProps {
  title: string;
  /** A line above the title. */
  caption?: string;
  actions?: ReactNode;
}

/** The large header of a tab's root screen. */
export function TitleBar({ title, caption, actions }: TitleBarProps) {
  return (
    <Row gap="sm" style={styles.bar}>
      <Column isFlexible>
        {caption !== undefined && (
          <Text variant="label" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
