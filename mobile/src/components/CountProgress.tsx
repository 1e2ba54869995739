import { Column, ProgressBar, Row, Text } from '../ui';

interface CountProgressProps {
  label: string;
  processedCount: number;
  totalCount: number;
}

export function CountProgress({ label, processedCount, totalCount }: CountProgressProps) {
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" canWrap>
        <Text variant="label">{label}…</Text>
        <Text variant="caption" tone="muted" isTabular>
          {processedCount.toLocaleString('en-GB')} of {totalCount.toLocaleString('en-GB')}
        </Text>
      </Row>
      <ProgressBar label={label} fraction={processedCount / Math.max(totalCount, 1)} />
    </Column>
  );
}
