import {
  convertToRadians,
  EARTH_RADIUS_M,
  type Coordinates,
  type Geofence,
} from '@dutymark/domain';

const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * convertToRadians(1);
/** Leaves room for the marker views at the edges. */
const VIEWPORT_MARGIN_FACTOR = 1.3;

function getMetresPerLongitudeDegree(lat: number): number {
  return METRES_PER_LATITUDE_DEGREE * Math.cos(convertToRadians(lat));
}

/** Projects `point` onto the plane at `origin`, the short way across the antimeridian. */
export function getOffsetM(origin: Coordinates, point: Coordinates) {
  const longitudeOffset = ((point.lng - origin.lng + 540) % 360) - 180;
  return {
    eastM: longitudeOffset * getMetresPerLongitudeDegree(origin.lat),
    northM: (point.lat - origin.lat) * METRES_PER_LATITUDE_DEGREE,
  };
}

/** Returns the size of the area, centred on `geofence`, that contains it and all `points`. */
export function getViewportSizeM(geofence: Geofence, points: Coordinates[]) {
  const offsets = points.map((point) => getOffsetM(geofence, point));
  const getSpanM = (offsetsM: number[]) =>
    2 * VIEWPORT_MARGIN_FACTOR * Math.max(geofence.radiusM, ...offsetsM.map(Math.abs));
  return {
    widthM: getSpanM(offsets.map(({ eastM }) => eastM)),
    heightM: getSpanM(offsets.map(({ northM }) => northM)),
  };
}

/** Returns the area of `getViewportSizeM` as a map region, limited to valid coordinates. */
export function getViewportRegion(geofence: Geofence, points: Coordinates[]) {
  const { lat, lng } = geofence;
  const { widthM, heightM } = getViewportSizeM(geofence, points);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: Math.min(heightM / METRES_PER_LATITUDE_DEGREE, 2 * (90 - Math.abs(lat))),
    longitudeDelta: Math.min(widthM / getMetresPerLongitudeDegree(lat), 179),
  };
}
