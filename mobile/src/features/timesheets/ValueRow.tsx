import type { Tone } from '@dutymark/theme';

import { Row, Text } from '../../ui';

/** A `Metric` on one line: the label at the start and the value at the end. */
export function ValueRow({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      gap="xs"
      justify="space-between"
      canWrap
    >
      <Text tone="muted">{label}</Text>
      <Text variant="subheading" tone={tone} align="right" isTabular>
        {value}
      </Text>
    </Row>
  );
}
