import type { ShiftStatus } from '@dutymark/domain';
import { radii, sizes, spacing } from '@dutymark/theme';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SHIFT_STATUS_STYLES } from '../../components/ShiftBadges';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { Card, Row, Text, Touchable, useTheme } from '../../ui';
import type { ShiftGroup } from './shiftGroups';

const STATUSES: ShiftStatus[] = ['late', 'clocked_in', 'scheduled', 'completed', 'missed'];

interface StatusSummaryProps {
  groups: ShiftGroup[];
  selectedStatus: ShiftStatus | null;
  /** Pressing the selected status again gives null. */
  onSelect: (status: ShiftStatus | null) => void;
}

export function StatusSummary({ groups, selectedStatus, onSelect }: StatusSummaryProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactWidth();
  // The small labels fit a narrow phone in one line, but barely scale; enlarged ones wrap instead.
  const hasSmallLabels = useWindowDimensions().fontScale <= 1.2 && isCompact;
  const entries = STATUSES.map((status) => ({
    status,
    label: SHIFT_STATUS_STYLES[status].label,
    toneColors: colors.tones[SHIFT_STATUS_STYLES[status].tone],
    shiftCount: groups.find(({ key }) => key === status)?.items.length ?? 0,
    isSelected: status === selectedStatus,
  }));
  const segments = entries.filter(({ shiftCount }) => shiftCount > 0);
  const hasSmallDigits = isCompact || entries.some(({ shiftCount }) => shiftCount >= 100);

  return (
    <Card gap="sm" style={[styles.card, isCompact && styles.compactCard]}>
      <Row canWrap justify="space-between" style={styles.counts}>
        {entries.map(({ status, label, toneColors, shiftCount, isSelected }) => (
          <Touchable
            key={status}
            aria-label={`${shiftCount} ${label.toLowerCase()}`}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? null : status)}
            style={[styles.count, isSelected && { backgroundColor: toneColors.tint }]}
          >
            <Row gap="xs">
              <Text variant={hasSmallDigits ? 'heading' : 'title'} isTabular>
                {shiftCount}
              </Text>
              <View style={[styles.dot, { backgroundColor: toneColors.graphic }]} />
            </Row>
            <Text
              variant={hasSmallLabels ? 'tab' : 'caption'}
              color={isSelected ? toneColors.text : colors.mutedText}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row aria-hidden style={styles.bar}>
        {segments.map(({ status, toneColors, shiftCount }) => (
          <View
            key={status}
            style={[styles.segment, { flexGrow: shiftCount, backgroundColor: toneColors.graphic }]}
          />
        ))}
        {segments.length === 0 && (
          <View style={[styles.segment, { backgroundColor: colors.track }]} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  compactCard: { paddingHorizontal: spacing.md },
  counts: { marginHorizontal: -spacing.xs },
  count: {
    minWidth: sizes.touchTarget,
    marginHorizontal: -spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  bar: { gap: 3 },
  segment: { flexGrow: 1, width: 10, height: 10, borderRadius: radii.pill },
});
