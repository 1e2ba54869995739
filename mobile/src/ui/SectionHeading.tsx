import { spacing } from '@dutymark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';

export function SectionHeading({ title, detail }: { title: string; detail?: ReactNode }) {
  return (
    <Row gap="md" justify="space-between" style={styles.heading}>
      <Text role="heading" variant="overline" tone="muted">
        {title}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="caption" tone="muted" align="right" style={styles.detail}>
          {detail}
        </Text>
      ) : (
        detail
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
  detail: { flexShrink: 0, maxWidth: '60%' },
});
