import { buildTestLocation, buildTestSite } from '@dutymark/domain/testing';

import { getRadarLayout, OUTER_RING_RADIUS } from './radarLayout';

const site = buildTestSite();

it.each([0, 80, 150, 400])('draws a distance of %i m to scale', (distanceM) => {
  const { geofenceRadius, marker } = getRadarLayout(site, buildTestLocation(distanceM));

  expect(-marker.y / geofenceRadius).toBeCloseTo(distanceM / site.radiusM);
});

it.each([
  ['north', { lat: 1, lng: 179.5 }, 0, -1],
  ['south', { lat: -1, lng: 179.5 }, 0, 1],
  ['west', { lat: 0, lng: 179 }, -1, 0],
  ['east, across the antimeridian', { lat: 0, lng: -179.5 }, 1, 0],
])('pins a distant location to the outer ring: %s', (_, coordinates, expectedX, expectedY) => {
  const geofence = { lat: 0, lng: 179.5, radiusM: 150 };

  const { marker } = getRadarLayout(geofence, { ...buildTestLocation(0), ...coordinates });

  expect(marker.x / OUTER_RING_RADIUS).toBeCloseTo(expectedX);
  expect(marker.y / OUTER_RING_RADIUS).toBeCloseTo(expectedY);
});
