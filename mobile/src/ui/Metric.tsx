import type { Tone } from '@dutymark/theme';

import { Column } from './layout';
import { Text } from './Text';

export function Metric({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading" tone={tone} isTabular>
        {value}
      </Text>
    </Column>
  );
}
