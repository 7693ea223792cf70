import { minIndex } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { clamp } from '../../domain/numbers';
import { useLocalizer } from '../../hooks/useLocalizer';
import { playSelectionHaptic } from '../Touchable/playSelectionHaptic';
import { layoutCursorMarkers, type ChartScales } from './chartGeometry';
import { styles } from './ChartScrubber.styles';

export interface ChartCursor {
  /** The times at which the cursor can stop, ascending. */
  times: readonly number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Drawn on the cursor. Without `element` a marker is a white dot. */
  markers: readonly { key: string; value: number; element?: ReactNode }[];
  /** The selected time and its values as one spoken sentence. */
  spokenValue: string;
}

interface ChartScrubberProps {
  cursor: ChartCursor;
  scales: ChartScales;
  /** The y at which the cursor's line starts, under the glyph row. */
  plotTop?: number;
  spokenLabel: string;
}

export function ChartScrubber({ cursor, scales, plotTop = 0, spokenLabel }: ChartScrubberProps) {
  const { getX } = scales;
  const { translate } = useLocalizer();
  const { times, selectedIndex, onSelect, markers, spokenValue } = cursor;

  function selectIndex(index: number) {
    const nextIndex = clamp(index, 0, times.length - 1);
    if (nextIndex === selectedIndex) return;
    playSelectionHaptic();
    onSelect(nextIndex);
  }

  function selectNearestTime({ x }: { x: number }) {
    selectIndex(minIndex(times, (time) => Math.abs(getX(time) - x)));
  }

  // A mostly vertical drag fails the pan, which leaves it to the scroll view.
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: selectNearestTime,
    onUpdate: selectNearestTime,
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: 6, onActivate: selectNearestTime });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={spokenLabel}
        aria-valuetext={spokenValue}
        accessibilityActions={[
          { name: 'increment', label: translate('common.later') },
          { name: 'decrement', label: translate('common.earlier') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={StyleSheet.absoluteFill}
      >
        <View style={[styles.cursor, { transform: [{ translateX: getX(times[selectedIndex] ?? 0) }] }]}>
          <View style={[styles.line, { marginTop: plotTop }]} />
          {layoutCursorMarkers(markers, scales).map(({ key, x, y, element }) => (
            <View key={key} style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}>
              {element ?? <View style={styles.dot} />}
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
