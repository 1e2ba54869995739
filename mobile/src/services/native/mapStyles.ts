import { darkColors, lightColors } from '@dutymark/theme';
import type { MapStyleElement } from 'react-native-maps';

const GEOFENCE_COLOR = lightColors.tones.accent.graphic;
/** 16% opacity. */
const FILL_ALPHA_HEX = '29';

export const GEOFENCE_STYLE = {
  fillColor: `${GEOFENCE_COLOR}${FILL_ALPHA_HEX}`,
  strokeColor: GEOFENCE_COLOR,
  strokeWidth: 2,
};

export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: darkColors.track }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: darkColors.mutedText }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: darkColors.background }] },
  {
    featureType: 'landscape.man_made',
    elementType: 'geometry.stroke',
    stylers: [{ color: darkColors.inputBorder }],
  },
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{ color: darkColors.tones.success.tint }],
  },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: darkColors.border }] },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: darkColors.tones.info.tint }],
  },
];
