import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import type { MapMarker } from '../../services/interfaces/WeatherMap';
import { colors, MIN_TOUCH_SIZE } from '../../styles/tokens';
import { MarkerSymbol, PlaceSymbol } from '../MapSymbols/MapSymbols';
import { ChartLabel } from '../TimeChart/ChartLabel';
import { Touchable } from '../Touchable/Touchable';
import { layoutSymbols } from './layoutSymbols';
import { styles } from './SchematicMap.styles';
import type { Point, Viewport } from './viewport';

/** Wider than any label. */
const DECORATION_BOX_SIZE = 160;

interface SymbolLayerProps {
  viewport: Viewport;
  ringRadiiKm: readonly number[];
  markers: readonly MapMarker[];
  hasZoomButtons: boolean;
  /** Town names then get a background, to stay legible on any color. */
  hasImage: boolean;
}

function getCenteredBox({ x, y }: Point, size: number) {
  return { left: x - size / 2, top: y - size / 2, width: size, height: size };
}

/** Centres `children` on `point`, hidden from touches and screen readers. */
function Decoration({ point, children }: { point: Point; children: ReactNode }) {
  return (
    <View aria-hidden style={[styles.anchor, styles.inert, getCenteredBox(point, DECORATION_BOX_SIZE)]}>
      {children}
    </View>
  );
}

/** Labels, markers and the place. A marker without room is a dot until the user zooms in. */
export function SymbolLayer({ viewport, ringRadiiKm, markers, hasZoomButtons, hasImage }: SymbolLayerProps) {
  const { formatDistance } = useLocalizer();
  const rings = ringRadiiKm.map((radiusKm) => ({ radiusKm, text: formatDistance(radiusKm) }));
  const { placedMarkers, ringLabels, townLabels } = layoutSymbols(viewport, markers, rings, hasZoomButtons);

  return (
    <>
      {placedMarkers
        .filter(({ hasRoom }) => !hasRoom)
        .map(({ marker, point }) => (
          <Decoration key={marker.id} point={point}>
            <View style={[styles.dot, { backgroundColor: marker.color }]} />
          </Decoration>
        ))}
      {ringLabels.map((label) => (
        <Decoration key={label.text} point={label}>
          <View style={[styles.label, styles.labelBackground]}>
            <ChartLabel color={colors.textOnGradient}>{label.text}</ChartLabel>
          </View>
        </Decoration>
      ))}
      {townLabels.map((label) => (
        <Decoration key={label.text} point={label}>
          <View style={[styles.label, hasImage && styles.labelBackground]}>
            <ChartLabel weight="medium" color={colors.text}>
              {label.text}
            </ChartLabel>
          </View>
        </Decoration>
      ))}
      {placedMarkers
        .filter(({ hasRoom }) => hasRoom)
        .map(({ marker, point }) => (
          <Touchable
            key={marker.id}
            aria-label={marker.spokenLabel}
            onPress={marker.onPress}
            style={[styles.anchor, getCenteredBox(point, MIN_TOUCH_SIZE)]}
          >
            <MarkerSymbol icon={marker.icon} color={marker.color} />
          </Touchable>
        ))}
      <Decoration point={viewport.placePoint}>
        <PlaceSymbol />
      </Decoration>
    </>
  );
}
