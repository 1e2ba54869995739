import { radii } from '@dutymark/theme';

import { Column, RowsSkeleton, Skeleton } from '../../ui';

const CIRCLE_SIZE = 240;

export function ClockSkeleton() {
  return (
    <>
      <Column align="center" gap="md">
        <Skeleton width={CIRCLE_SIZE} height={CIRCLE_SIZE} radius={radii.pill} />
        <Skeleton width="55%" height={28} />
        <Skeleton width="40%" height={14} />
      </Column>
      <RowsSkeleton rowCount={3} />
    </>
  );
}
