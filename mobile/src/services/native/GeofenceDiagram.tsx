import { darkColors, lightColors, radii, spacing, textStyles } from '@dutymark/theme';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { SiteMapProps } from '../nativeViews';
import { getOffsetM, getViewportSizeM } from './mapGeometry';
import { GEOFENCE_STYLE } from './mapStyles';

/** Radii of the grid circles, as multiples of the geofence's radius. */
const GRID_RADIUS_FACTORS = [0.5, 1.5, 2, 2.5];

/** Draws the geofence and the markers to scale, north up, without map tiles. */
export function GeofenceDiagram({ geofence, pin, markers, isDark, onPinChange }: SiteMapProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const colors = isDark ? darkColors : lightColors;
  const { widthM, heightM } = getViewportSizeM(geofence, markers);
  const pointsPerMetre = Math.min(width / widthM, height / heightM);
  const radius = geofence.radiusM * pointsPerMetre;
  const center = { cx: width / 2, cy: height / 2 };
  const gridStyle = { fill: 'none', stroke: colors.inputBorder, strokeOpacity: 0.25 };

  return (
    <View style={styles.layer} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width={width} height={height}>
        <Line x1={0} x2={width} y1={center.cy} y2={center.cy} {...gridStyle} />
        <Line x1={center.cx} x2={center.cx} y1={0} y2={height} {...gridStyle} />
        {GRID_RADIUS_FACTORS.map((factor) => (
          <Circle key={factor} r={radius * factor} {...center} {...gridStyle} />
        ))}
        <Circle
          r={radius}
          {...center}
          fill={GEOFENCE_STYLE.fillColor}
          stroke={GEOFENCE_STYLE.strokeColor}
          strokeWidth={GEOFENCE_STYLE.strokeWidth}
        />
      </Svg>
      <View style={styles.layer}>{pin}</View>
      {markers.map((marker) => {
        const { eastM, northM } = getOffsetM(geofence, marker);
        const transform = [
          { translateX: eastM * pointsPerMetre },
          { translateY: -northM * pointsPerMetre },
        ];
        return (
          <View key={marker.id} style={[styles.layer, { transform }]}>
            {marker.view}
          </View>
        );
      })}
      <Text
        maxFontSizeMultiplier={1.4}
        style={[styles.caption, { color: colors.mutedText, backgroundColor: colors.surface }]}
      >
        {onPinChange
          ? 'No street map. Paste coordinates to move the pin.'
          : 'Street map unavailable'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  caption: {
    ...textStyles.caption,
    position: 'absolute',
    bottom: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    textAlign: 'center',
  },
});
