import Minus from 'lucide-react-native/icons/minus';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { useLocalizer } from '../../hooks/useLocalizer';
import type { WeatherMapProps } from '../../services/interfaces/WeatherMap';
import { colors } from '../../styles/tokens';
import { IconButton } from '../IconButton/IconButton';
import { ChartLabel } from '../TimeChart/ChartLabel';
import { MapLayers } from './MapLayers';
import { styles } from './SchematicMap.styles';
import { SymbolLayer } from './SymbolLayer';
import { clampCamera, createViewport, INITIAL_CAMERA } from './viewport';

const ZOOM_STEP = 2;

/** A map drawn from the bundled coastline, for a phone that has no map service. */
export function SchematicMap({
  center,
  ringRadiiKm,
  spokenLabel,
  isInteractive,
  image,
  markers = [],
}: WeatherMapProps) {
  const { translate } = useLocalizer();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const viewport = createViewport(center, Math.max(...ringRadiiKm), size, camera);
  // At zoom 1 there is nothing to pan to, so a drag belongs to the scroll view.
  const canPan = camera.zoom > 1;

  function zoomBy(factor: number) {
    setCamera(({ zoom, offset }) => clampCamera({ zoom: zoom * factor, offset }, size));
  }

  function panBy({ changeX, changeY }: { changeX: number; changeY: number }) {
    setCamera(({ zoom, offset }) =>
      clampCamera({ zoom, offset: { x: offset.x - changeX / zoom, y: offset.y - changeY / zoom } }, size),
    );
  }

  const gesture = useSimultaneousGestures(
    usePanGesture({ runOnJS: true, enabled: canPan, onUpdate: panBy }),
    usePinchGesture({
      runOnJS: true,
      enabled: isInteractive,
      onUpdate: ({ scaleChange }) => zoomBy(scaleChange),
    }),
  );

  return (
    <View
      testID="schematic-map"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      style={styles.map}
    >
      <GestureDetector gesture={gesture} touchAction={canPan ? 'none' : 'manipulation'}>
        <View collapsable={false} style={styles.canvas}>
          <View accessible role="img" aria-label={spokenLabel} style={StyleSheet.absoluteFill}>
            {size.width > 0 && (
              <MapLayers center={center} viewport={viewport} ringRadiiKm={ringRadiiKm} image={image} />
            )}
          </View>
          {size.width > 0 && (
            <SymbolLayer
              viewport={viewport}
              ringRadiiKm={ringRadiiKm}
              markers={markers}
              hasZoomButtons={isInteractive}
              hasImage={image !== undefined}
            />
          )}
        </View>
      </GestureDetector>
      <View aria-hidden style={[styles.northMark, styles.inert]}>
        <Navigation2 size={11} color={colors.text} fill={colors.text} />
        <ChartLabel isEmphasized>{translate('map.north')}</ChartLabel>
      </View>
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <IconButton icon={Plus} label={translate('map.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
          <IconButton icon={Minus} label={translate('map.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        </View>
      )}
    </View>
  );
}
