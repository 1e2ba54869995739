import { formatDuration, type LineTotals } from '@dutymark/domain';
import { spacing, textStyles } from '@dutymark/theme';
import { useWindowDimensions } from 'react-native';

import { Column, Metric, Row } from '../../ui';
import { ValueRow } from './ValueRow';

const AVERAGE_CHARACTER_WIDTH = 0.63 * textStyles.heading.fontSize;
/** The screen's gutters, the card's padding and the gaps between the columns. */
const RESERVED_WIDTH = 2 * (spacing.gutter + spacing.lg + spacing.sm);

function formatTotal(durationMin: number | undefined): string {
  return durationMin === undefined ? '–' : formatDuration(durationMin);
}

/** Three columns, or three rows when the figures are too wide for the card. */
export function PeriodTotals({ totals }: { totals: LineTotals | undefined }) {
  const { width, fontScale } = useWindowDimensions();
  const metrics = [
    { label: 'Scheduled', value: formatTotal(totals?.scheduledMin) },
    { label: 'Verified', value: formatTotal(totals?.verifiedMin) },
    { label: 'Payable', value: formatTotal(totals?.payableMin), tone: 'accent' as const },
  ];
  const characterCount = metrics.map(({ value }) => value).join('').length;

  return characterCount * AVERAGE_CHARACTER_WIDTH * fontScale <= width - RESERVED_WIDTH ? (
    <Row gap="sm" justify="space-between" canWrap>
      {metrics.map((metric) => (
        <Metric key={metric.label} {...metric} />
      ))}
    </Row>
  ) : (
    <Column gap="xs">
      {metrics.map((metric) => (
        <ValueRow key={metric.label} {...metric} />
      ))}
    </Column>
  );
}
