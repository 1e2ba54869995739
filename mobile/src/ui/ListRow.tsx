import { sizes, spacing, type Tone } from '@dutymark/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

// At a font scale of 1. `trailing` wraps below the text rather than make it narrower.
const MIN_TEXT_WIDTH = 96;

interface ListRowProps {
  title: string;
  titleTone?: Tone | 'muted';
  subtitle?: string;
  leading?: ReactNode;
  /** Non-interactive content at the end. A pressable row defaults to a chevron; null removes it. */
  trailing?: ReactNode;
  /** Buttons after `trailing`. They are outside the row's own press target. */
  actions?: ReactNode;
  /** Content below the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes a pressable row a radio option. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  actions,
  children,
  onPress,
  isChecked,
}: ListRowProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasChevron = onPress !== undefined && trailing === undefined && !actions;
  const contentStyle = [styles.content, Boolean(actions) && styles.contentBeforeActions];
  const content = (
    <>
      {leading}
      <Row isFlexible canWrap justify="flex-end" style={styles.body}>
        <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" tone={titleTone}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
          {children}
        </Column>
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      {hasChevron && <ChevronRight size={18} color={colors.mutedText} />}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'radio'}
          aria-checked={isChecked}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(actions) && (
        <Row gap="sm" style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeActions: { paddingRight: spacing.sm },
  body: { columnGap: spacing.md, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end' },
  actions: { paddingRight: spacing.lg, paddingVertical: spacing.sm },
});
