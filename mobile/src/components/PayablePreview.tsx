import { formatDuration } from '@dutymark/domain';
import { radii, spacing } from '@dutymark/theme';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { Column, Metric, Row, useTheme } from '../ui';

interface PayablePreviewProps {
  currentMin: number;
  /** Null while the form's values give no total. */
  resultMin: number | null;
  resultLabel: string;
}

/** A shift's payable time before and after a change. */
export function PayablePreview({ currentMin, resultMin, resultLabel }: PayablePreviewProps) {
  const { colors } = useTheme();
  return (
    <Row gap="lg" style={[styles.preview, { backgroundColor: colors.track }]}>
      <Column isFlexible>
        <Metric label="Pays now" value={formatDuration(currentMin)} />
      </Column>
      <ArrowRight size={20} color={colors.mutedText} />
      <Column isFlexible align="flex-end">
        <Metric
          label={resultLabel}
          value={resultMin === null ? '–' : formatDuration(resultMin)}
          tone={resultMin !== null && resultMin < 0 ? 'danger' : 'accent'}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
});
