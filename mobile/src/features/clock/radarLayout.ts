import {
  calculateDistanceM,
  convertToRadians,
  type ClockLocation,
  type Coordinates,
  type Geofence,
} from '@dutymark/domain';
import { clamp } from 'es-toolkit';

/** Lengths are in view box units, measured from the site at the centre. */
export const RADAR_EXTENT = 140;
export const OUTER_RING_RADIUS = 120;

const MIN_GEOFENCE_RADIUS = 42;
const MAX_GEOFENCE_RADIUS = 100;
const MIN_ACCURACY_RADIUS = RADAR_EXTENT - OUTER_RING_RADIUS;

interface RadarLayout {
  geofenceRadius: number;
  marker: { x: number; y: number; accuracyRadius: number } | null;
}

/** Returns the initial great-circle bearing, clockwise from north. */
function calculateBearingRadians(from: Coordinates, to: Coordinates): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lngDifference = convertToRadians(to.lng - from.lng);
  return Math.atan2(
    Math.sin(lngDifference) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDifference),
  );
}

/** North is up. A location too distant to draw to scale is pinned to the outer ring. */
export function getRadarLayout(geofence: Geofence, location: ClockLocation | null): RadarLayout {
  if (location === null) {
    return { geofenceRadius: MAX_GEOFENCE_RADIUS, marker: null };
  }
  const distanceM = calculateDistanceM(geofence, location);
  const fittedRadius = (OUTER_RING_RADIUS * geofence.radiusM) / distanceM;
  const geofenceRadius = clamp(fittedRadius, MIN_GEOFENCE_RADIUS, MAX_GEOFENCE_RADIUS);
  const unitsPerMetre = geofenceRadius / geofence.radiusM;
  const offset = Math.min(distanceM * unitsPerMetre, OUTER_RING_RADIUS);
  const bearing = calculateBearingRadians(geofence, location);
  return {
    geofenceRadius,
    marker: {
      x: offset * Math.sin(bearing),
      y: -offset * Math.cos(bearing),
      accuracyRadius: clamp(
        location.accuracyM * unitsPerMetre,
        MIN_ACCURACY_RADIUS,
        RADAR_EXTENT - offset,
      ),
    },
  };
}
