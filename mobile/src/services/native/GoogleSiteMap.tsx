import type { Coordinates } from '@dutymark/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import type { SiteMapProps } from '../nativeViews';
import { getViewportRegion } from './mapGeometry';
import { DARK_MAP_STYLE, GEOFENCE_STYLE } from './mapStyles';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function GoogleSiteMap({ geofence, pin, markers, isDark, onPinChange }: SiteMapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = getViewportRegion(geofence, markers);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const isInteractive = onPinChange !== undefined;

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isReady, latitude, latitudeDelta, longitude, longitudeDelta]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      customMapStyle={isDark ? DARK_MAP_STYLE : []}
      // A static map passes its touches to the scroll view around it.
      pointerEvents={isInteractive ? 'auto' : 'none'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={movePin}
      // A tap on a labelled building raises this event instead of `onPress`.
      onPoiClick={movePin}
      style={StyleSheet.absoluteFill}
    >
      <Circle center={convertToLatLng(geofence)} radius={geofence.radiusM} {...GEOFENCE_STYLE} />
      <Marker
        coordinate={convertToLatLng(geofence)}
        anchor={CENTER_ANCHOR}
        draggable={isInteractive}
        onDragEnd={movePin}
      >
        {pin}
      </Marker>
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={convertToLatLng(marker)}
          anchor={CENTER_ANCHOR}
          zIndex={1}
        >
          {marker.view}
        </Marker>
      ))}
    </MapView>
  );
}
