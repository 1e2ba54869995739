import { formatCount, formatElapsedTime, MINUTE_MS, SECOND_MS } from '@dutymark/domain';

import { useNow } from '../../data/serverTime';
import { Text } from '../../ui';

/** The digits change each second; the label for screen readers changes each minute. */
export function ElapsedTime({ startAt }: { startAt: number }) {
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - startAt);
  return (
    <Text
      role="timer"
      aria-label={`On shift for ${formatCount(Math.floor(elapsedMs / MINUTE_MS), 'minute')}`}
      variant="bodyStrong"
      tone="success"
      isTabular
    >
      {formatElapsedTime(elapsedMs)}
    </Text>
  );
}
