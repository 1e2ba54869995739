import { formatDuration } from '@dutymark/domain';

import { Text } from '../../ui';

/** The trailing figures of a row: "8h 07m" above "of 8h". */
export function PayableTime({ value, scheduledMin }: { value: string; scheduledMin: number }) {
  return (
    <>
      <Text variant="subheading" align="right">
        {value}
      </Text>
      {scheduledMin > 0 && (
        <Text variant="caption" tone="muted" align="right">
          of {formatDuration(scheduledMin)}
        </Text>
      )}
    </>
  );
}
