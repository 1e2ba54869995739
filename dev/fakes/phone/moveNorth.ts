import { convertToRadians, EARTH_RADIUS_M, type Coordinates } from '@dutymark/domain';

export const METRES_PER_DEGREE = EARTH_RADIUS_M * convertToRadians(1);

export function moveNorth({ lat, lng }: Coordinates, distanceM: number): Coordinates {
  return { lat: lat + distanceM / METRES_PER_DEGREE, lng };
}
