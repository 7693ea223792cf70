import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Overlay, Polygon, type MapMarker as MarkerHandle } from 'react-native-maps';

import { MarkerSymbol, PlaceSymbol } from '../../components/MapSymbols/MapSymbols';
import { serializeCoordinates, type Coordinates } from '../../domain/coordinates';
import { getSquareBounds, type Bounds } from '../../domain/mercator';
import { colors } from '../../styles/tokens';
import type { MapMarker, WeatherMapProps } from '../interfaces/WeatherMap';

/** Google Maps anchors a marker at its bottom edge by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_MARGIN_FACTOR = 1.1;
const MASK_COLOR = 'rgba(21, 20, 60, 0.7)';
const MASK_RADIUS_KM = 2000;

function convertToLatLng({ lat, lon }: Coordinates) {
  return { latitude: lat, longitude: lon };
}

function getCorners({ southWest, northEast }: Bounds) {
  const northWest = { lat: northEast.lat, lon: southWest.lon };
  const southEast = { lat: southWest.lat, lon: northEast.lon };
  return [southWest, northWest, northEast, southEast].map(convertToLatLng);
}

function getRegion(center: Coordinates, radiusKm: number) {
  const { southWest, northEast } = getSquareBounds(center, radiusKm);
  return {
    ...convertToLatLng(center),
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lon - southWest.lon,
  };
}

function NativeMarker({ marker }: { marker: MapMarker }) {
  const handleRef = useRef<MarkerHandle>(null);
  const { icon, color } = marker;
  // Android draws the symbol into a bitmap, and by itself repeats that only after a layout change.
  useEffect(() => handleRef.current?.redraw(), [icon, color]);

  return (
    <Marker
      ref={handleRef}
      coordinate={convertToLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.priority}
      accessible
      accessibilityRole="button"
      accessibilityLabel={marker.spokenLabel}
      onPress={marker.onPress}
    >
      <MarkerSymbol icon={icon} color={color} />
    </Marker>
  );
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeWeatherMap({
  center,
  ringRadiiKm,
  spokenLabel,
  isInteractive,
  image,
  markers = [],
}: WeatherMapProps) {
  return (
    <View
      accessible={markers.length === 0}
      role="img"
      aria-label={spokenLabel}
      pointerEvents={isInteractive ? 'auto' : 'box-only'}
      style={StyleSheet.absoluteFill}
    >
      <MapView
        // `initialRegion` is read once, and the current location can move.
        key={serializeCoordinates(center)}
        initialRegion={getRegion(center, Math.max(...ringRadiiKm) * VIEW_MARGIN_FACTOR)}
        userInterfaceStyle="dark"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        style={StyleSheet.absoluteFill}
      >
        {ringRadiiKm.map((radiusKm) => (
          <Circle
            key={radiusKm}
            center={convertToLatLng(center)}
            radius={radiusKm * 1000}
            strokeColor={colors.outline}
            zIndex={1}
          />
        ))}
        <Marker coordinate={convertToLatLng(center)} anchor={CENTER_ANCHOR}>
          <PlaceSymbol />
        </Marker>
        {markers.map((marker) => (
          <NativeMarker key={marker.id} marker={marker} />
        ))}
        {image && (
          // Dims the map beyond the image, which would otherwise look free of rain.
          <Polygon
            coordinates={getCorners(getSquareBounds(center, MASK_RADIUS_KM))}
            holes={[getCorners(image.bounds)]}
            fillColor={MASK_COLOR}
            strokeColor={colors.outline}
          />
        )}
        {image && (
          // Both platforms read the north-east corner first, unlike the library's documentation.
          <Overlay
            image={{ uri: image.uri }}
            bounds={[
              [image.bounds.northEast.lat, image.bounds.northEast.lon],
              [image.bounds.southWest.lat, image.bounds.southWest.lon],
            ]}
          />
        )}
      </MapView>
    </View>
  );
}
