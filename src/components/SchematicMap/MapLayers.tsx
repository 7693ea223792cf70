import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Coordinates } from '../../domain/coordinates';
import { FINLAND_RINGS, NEIGHBOUR_RINGS } from '../../domain/geography/outlines';
import type { MapImage } from '../../domain/radar';
import { colors } from '../../styles/tokens';
import { buildLandPath } from './buildLandPath';
import { styles } from './SchematicMap.styles';
import type { Viewport } from './viewport';

/** Each country is simplified separately, which leaves gaps along the borders. */
const BORDER_OVERLAP_KM = 2;

interface MapLayersProps {
  center: Coordinates;
  viewport: Viewport;
  ringRadiiKm: readonly number[];
  image?: MapImage;
}

function ImageLayer({ image, viewport }: { image: MapImage; viewport: Viewport }) {
  const { x: left, y: bottom } = viewport.getPoint(image.bounds.southWest);
  const { x: right, y: top } = viewport.getPoint(image.bounds.northEast);
  return (
    <Image
      testID="map-image"
      source={{ uri: image.uri }}
      contentFit="fill"
      cachePolicy="none"
      style={[styles.image, { left, top, width: right - left, height: bottom - top }]}
    />
  );
}

/** Bottom to top: land, the image, then the coastline and the distance rings. */
export function MapLayers({ center, viewport, ringRadiiKm, image }: MapLayersProps) {
  const { width, height, placePoint, pointsPerKm } = viewport;
  const finlandPath = useMemo(() => buildLandPath(FINLAND_RINGS, center), [center]);
  const neighbourPath = useMemo(() => buildLandPath(NEIGHBOUR_RINGS, center), [center]);
  const transform = `translate(${placePoint.x} ${placePoint.y}) scale(${pointsPerKm})`;
  const outerRadiusKm = Math.max(...ringRadiiKm);

  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G transform={transform} strokeLinejoin="round">
          <Path
            d={neighbourPath}
            fill={colors.map.neighbour}
            stroke={colors.map.neighbour}
            strokeWidth={BORDER_OVERLAP_KM}
          />
          <Path d={finlandPath} fill={colors.surfaceRaised} />
          <Circle r={outerRadiusKm} fill={colors.map.range} />
        </G>
      </Svg>
      {image && <ImageLayer image={image} viewport={viewport} />}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G transform={transform} fill="none" strokeWidth={1 / pointsPerKm} strokeLinejoin="round">
          <Path d={finlandPath} stroke={colors.map.coastline} />
          <Path
            d={`M${-outerRadiusKm} 0H${outerRadiusKm}M0 ${-outerRadiusKm}V${outerRadiusKm}`}
            stroke={colors.divider}
          />
          {ringRadiiKm.map((radiusKm) => (
            <Circle key={radiusKm} r={radiusKm} stroke={colors.outline} />
          ))}
        </G>
      </Svg>
    </>
  );
}
