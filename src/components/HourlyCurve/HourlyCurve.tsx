import UmbrellaOff from 'lucide-react-native/icons/umbrella-off';
import { View } from 'react-native';

import type { SourceId } from '../../domain/forecast';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { SourceMarker } from '../SourceMarker/SourceMarker';
import type { ChartCursor } from '../TimeChart/ChartScrubber';
import type { ChartSpec } from '../TimeChart/chartSpec';
import { TimeChart } from '../TimeChart/TimeChart';
import type { CurveSample } from './curveSamples';
import { styles } from './HourlyCurve.styles';

interface CurveSelection extends Pick<ChartCursor, 'selectedIndex' | 'onSelect' | 'spokenValue'> {
  samples: readonly CurveSample[];
  /** The sources that have a marker on the cursor. */
  sourceIds: readonly SourceId[];
}

interface HourlyCurveProps {
  spec: ChartSpec;
  height: number;
  spokenLabel: string;
  /** Shown in the middle of a precipitation plot that has nothing to draw. */
  dryNotice?: string;
  /** Makes the curve scrubbable. */
  selection?: CurveSelection;
}

function buildCursor({ samples, sourceIds, ...cursor }: CurveSelection): ChartCursor {
  const { consensus = null, values = {} } = samples[cursor.selectedIndex] ?? {};
  const sourceMarkers = sourceIds.flatMap((sourceId) => {
    const value = values[sourceId];
    const element = <SourceMarker sourceId={sourceId} size={9} />;
    return value === undefined ? [] : [{ key: sourceId, value, element }];
  });
  return {
    ...cursor,
    times: samples.map((sample) => sample.time),
    markers: consensus === null ? sourceMarkers : [{ key: 'consensus', value: consensus }, ...sourceMarkers],
  };
}

/** The sources and their consensus over time. */
export function HourlyCurve({ selection, dryNotice, ...chartProps }: HourlyCurveProps) {
  return (
    <View>
      <TimeChart {...chartProps} cursor={selection && buildCursor(selection)} />
      {dryNotice !== undefined && (
        <View style={[styles.overlay, { height: chartProps.height }]}>
          <View style={styles.notice}>
            <UmbrellaOff size={18} color={colors.agreement.high} />
            <AppText variant="caption" weight="medium" maxFontSizeMultiplier={1.4} style={styles.message}>
              {dryNotice}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}
