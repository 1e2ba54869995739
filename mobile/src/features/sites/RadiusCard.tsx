import { formatDistance, SITE_RADIUS_M } from '@dutymark/domain';
import { sizes } from '@dutymark/theme';
import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { Card, Row, Text, useTheme } from '../../ui';

const RADIUS_STEP_M = 10;

export function RadiusCard({
  radiusM,
  onChange,
}: {
  radiusM: number;
  onChange: (radiusM: number) => void;
}) {
  const { colors } = useTheme();
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="bodyStrong">Clock-in radius</Text>
        <Text variant="subheading" isTabular>
          {formatDistance(radiusM)}
        </Text>
      </Row>
      <Slider
        accessibilityLabel="Clock-in radius"
        aria-valuetext={formatDistance(radiusM)}
        minimumValue={SITE_RADIUS_M.min}
        maximumValue={SITE_RADIUS_M.max}
        step={RADIUS_STEP_M}
        value={radiusM}
        onValueChange={(value) => onChange(Math.round(value))}
        tapToSeek
        thumbSize={26}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.disabledSurface}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Row justify="space-between">
        <Text variant="caption" tone="muted">
          {formatDistance(SITE_RADIUS_M.min)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDistance(SITE_RADIUS_M.max)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: sizes.touchTarget } });
