import type { Coordinates } from './site';

export const EARTH_RADIUS_M = 6_371_008.8;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the unrounded haversine distance in metres. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm =
    Math.cos(convertToRadians(from.lat)) *
    Math.cos(convertToRadians(to.lat)) *
    Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can put the sum above 1 for antipodal points, where `asin` would give NaN.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeTerm)));
}

/** Gives "80 m", "1,000 m" or "12.4 km". */
export function formatDistance(distanceM: number): string {
  return distanceM < 2000
    ? `${Math.round(distanceM).toLocaleString('en-GB')} m`
    : `${(Math.round(distanceM / 100) / 10).toLocaleString('en-GB')} km`;
}

/** Gives "51.46210, −2.60180". */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`.replaceAll('-', '−');
}
