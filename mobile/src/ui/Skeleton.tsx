import { radii, spacing } from '@dutymark/theme';
import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';
import { Column, Row } from './layout';
import { RowGroup } from './RowGroup';
import { useTheme } from './useTheme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = radii.small }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.border },
        animatedStyle,
      ]}
    />
  );
}

/** Has the shape of a `RowGroup`. */
export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <RowGroup>
      {range(rowCount).map((rowIndex) => (
        <Row key={rowIndex} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.pill} />
          <Column gap="sm" isFlexible>
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

/** Has the shape of a summary card. */
export function CardSkeleton() {
  return (
    <Card gap="md">
      <Skeleton width="30%" height={12} />
      <Skeleton width="60%" height={28} />
      <Skeleton height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
