import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { Circle } from 'react-native-svg';

import { moveNorth } from '../../../../dev/fakes/phone/moveNorth';
import { HasMapsApiKeyContext } from './HasMapsApiKeyContext';
import { DARK_MAP_STYLE } from './mapStyles';
import { SiteMap } from './SiteMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
  PROVIDER_GOOGLE: 'google',
}));

const GEOFENCE = { lat: 51.4621, lng: -2.6018, radiusM: 150 };
const DISTANT_MARKER = { ...moveNorth(GEOFENCE, 900), id: 'out', view: <Text>Out</Text> };
const animateToRegion = jest.fn();

function renderMap({ hasApiKey = true, ...props } = {}) {
  render(
    <HasMapsApiKeyContext value={hasApiKey}>
      <SiteMap geofence={GEOFENCE} pin={<Text>Pin</Text>} markers={[]} isDark={false} {...props} />
    </HasMapsApiKeyContext>,
    { createNodeMock: () => ({ animateToRegion }) },
  );
  return screen.UNSAFE_queryByType('MapView');
}

describe('with an API key', () => {
  test('draws the geofence on a Google map with the dark style', () => {
    const map = renderMap({ isDark: true });

    expect(map.props).toMatchObject({ provider: 'google', customMapStyle: DARK_MAP_STYLE });
    expect(screen.UNSAFE_getByType('MapCircle').props.radius).toBe(150);
  });

  test('the region contains a marker outside the geofence', () => {
    const { latitude, latitudeDelta } = renderMap({ markers: [DISTANT_MARKER] }).props
      .initialRegion;

    expect(latitude + latitudeDelta / 2).toBeGreaterThan(DISTANT_MARKER.lat);
  });

  test('the region stays small across the antimeridian', () => {
    const map = renderMap({
      geofence: { lat: -16.8, lng: 179.999, radiusM: 150 },
      markers: [{ ...DISTANT_MARKER, lat: -16.8, lng: -179.999 }],
    });

    expect(map.props.initialRegion.longitudeDelta).toBeLessThan(0.01);
  });

  test('moves the camera only once the map is ready', () => {
    const map = renderMap();
    expect(animateToRegion).not.toHaveBeenCalled();

    fireEvent(map, 'mapReady');

    expect(animateToRegion).toHaveBeenCalledWith(map.props.initialRegion);
  });

  test.each([
    ['MapView', 'press'],
    ['MapView', 'poiClick'],
    ['MapMarker', 'dragEnd'],
  ])('%s %s moves the pin', (elementType, eventName) => {
    const onPinChange = jest.fn();
    renderMap({ onPinChange });

    fireEvent(screen.UNSAFE_getByType(elementType), eventName, {
      nativeEvent: { coordinate: { latitude: 51.5, longitude: 0 } },
    });

    expect(onPinChange).toHaveBeenCalledWith({ lat: 51.5, lng: 0 });
  });
});

describe('without an API key', () => {
  test('mounts no Google map', () => {
    expect(renderMap({ hasApiKey: false })).toBeNull();
    expect(screen.getByText('Street map unavailable')).toBeOnTheScreen();
  });

  test('draws the geofence and a marker to one scale, inside the view', () => {
    renderMap({ hasApiKey: false, markers: [DISTANT_MARKER] });

    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 200 } } });

    const radius = screen.UNSAFE_getAllByType(Circle).at(-1).props.r;
    const markerLayer = screen.toJSON().children.at(-2);
    const [, { translateY }] = StyleSheet.flatten(markerLayer.props.style).transform;
    expect(translateY / radius).toBeCloseTo(-900 / 150);
    expect(Math.abs(translateY)).toBeLessThan(100);
  });
});
