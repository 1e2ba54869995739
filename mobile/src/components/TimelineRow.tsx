import { spacing } from '@dutymark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text, Touchable } from '../ui';

interface TimelineRowProps {
  leading: ReactNode;
  title: string;
  time: string;
  description: string;
  onPress?: () => void;
}

/** Unlike a `ListRow`, it is top-aligned and never truncates `description`. */
export function TimelineRow({ leading, title, time, description, onPress }: TimelineRowProps) {
  const content = (
    <Row gap="md" align="flex-start" style={styles.row}>
      {leading}
      <Column isFlexible>
        <Row gap="sm" align="baseline" justify="space-between">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="muted" align="right" isTabular style={styles.time}>
            {time}
          </Text>
        </Row>
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  time: { flexShrink: 0, maxWidth: '55%' },
});
