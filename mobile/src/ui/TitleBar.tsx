import { spacing } from '@dutymark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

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
  // Enlarged text needs the full width, so the caption moves above the actions.
  const isCaptionAbove = useWindowDimensions().fontScale > 1;
  const captionText = caption !== undefined && (
    <Text variant="label" tone="muted" numberOfLines={2}>
      {caption}
    </Text>
  );
  return (
    <Column justify="center" style={styles.bar}>
      {isCaptionAbove && captionText}
      <Row gap="sm">
        <Column isFlexible>
          {!isCaptionAbove && captionText}
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
