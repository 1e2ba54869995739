import { spacing } from '@dutymark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text, Touchable } from '../ui';
import { useIsCompactWidth } from './useIsCompactWidth';

interface TimelineRowProps {
  leading: ReactNode;
  title: string;
  time: string;
  description: string;
  onPress?: () => void;
}

/** Unlike a `ListRow`, it is top-aligned and gives `description` the full width. */
export function TimelineRow({ leading, title, time, description, onPress }: TimelineRowProps) {
  const isCompact = useIsCompactWidth();
  const content = (
    <Row gap="md" align="flex-start" style={styles.row}>
      {leading}
      <Column isFlexible>
        <Row align="baseline" justify="space-between" canWrap={isCompact} style={styles.heading}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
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
  heading: { columnGap: spacing.sm },
  title: { maxWidth: '100%' },
  time: { flexShrink: 0, maxWidth: '55%' },
});
