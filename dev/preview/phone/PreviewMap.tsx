import { convertToRadians } from '@dutymark/domain';
import { getOffsetM } from '@dutymark/mobile/src/services/native/mapGeometry';
import type { SiteMapProps } from '@dutymark/mobile/src/services/nativeViews';
import { lightColors } from '@dutymark/theme';
import { useState, type MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRES_PER_DEGREE } from '../../fakes/phone/moveNorth';

const MAP_COLORS = {
  light: { land: '#E8EEEF', road: '#FFFFFF', park: '#D3EBD9', water: '#CFE4F3' },
  dark: { land: '#13262B', road: '#24393F', park: '#143329', water: '#122C3D' },
};
const EDGE_PADDING = 22;

/** A drawn street map on which the geofence and the markers are to scale. */
export function PreviewMap({ geofence, pin, markers, isDark, onPinChange }: SiteMapProps) {
  const [{ width, height }, setSize] = useState({ width: 358, height: 200 });
  const mapColors = MAP_COLORS[isDark ? 'dark' : 'light'];
  const geofenceColor = lightColors.tones.accent.graphic;
  const metresPerLongitude = METRES_PER_DEGREE * Math.cos(convertToRadians(geofence.lat));

  const points = [{ ...geofence, id: 'pin', view: pin }, ...markers].map((point) => ({
    ...point,
    ...getOffsetM(geofence, point),
  }));
  const pixelsPerMetre = Math.min(
    (width / 2 - 2 * EDGE_PADDING) / Math.max(...points.map(({ eastM }) => Math.abs(eastM))),
    (height / 2 - EDGE_PADDING) /
      Math.max(150, geofence.radiusM, ...points.map(({ northM }) => Math.abs(northM))),
  );

  function movePin({ clientX, clientY, currentTarget }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPinChange?.({
      lat: geofence.lat - (clientY - top - height / 2) / pixelsPerMetre / METRES_PER_DEGREE,
      lng: geofence.lng + (clientX - left - width / 2) / pixelsPerMetre / metresPerLongitude,
    });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <svg
        data-testid="map"
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        style={{ background: mapColors.land }}
        onClick={movePin}
      >
        <path d="M104 -160H260V-48H118Z" fill={mapColors.park} />
        <path d="M-260 62Q-170 58 -140 92T-60 150H-260Z" fill={mapColors.water} />
        <g stroke={mapColors.road} fill="none">
          <path d="M-260 48L260 -36M-92 -160L-52 160" strokeWidth={13} />
          <path d="M50 -160L92 160M-260 -66L62 -84M80 62L260 74" strokeWidth={7} />
        </g>
        <circle
          r={geofence.radiusM * pixelsPerMetre}
          fill={geofenceColor}
          fillOpacity={0.16}
          stroke={geofenceColor}
          strokeWidth={2}
        />
      </svg>
      {points.map(({ id, view, eastM, northM }) => (
        <div
          key={id}
          style={{
            position: 'absolute',
            left: width / 2 + eastM * pixelsPerMetre,
            top: height / 2 - northM * pixelsPerMetre,
            translate: '-50% -50%',
            pointerEvents: 'none',
          }}
        >
          {view}
        </div>
      ))}
    </View>
  );
}
