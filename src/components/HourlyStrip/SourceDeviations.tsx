import { View } from 'react-native';

import { MODERATE_AGREEMENT_MAX_SPREAD_C } from '../../domain/consensus';
import { SOURCE_IDS, type ForecastHour, type SourceId } from '../../domain/forecast';
import { clamp } from '../../domain/numbers';
import { colors } from '../../styles/tokens';
import { SourceMarker } from '../SourceMarker/SourceMarker';
import { styles } from './SourceDeviations.styles';

const MAX_OFFSET = 14;

interface SourceDeviationsProps {
  hour: ForecastHour;
  enabledSourceIds: readonly SourceId[];
}

/**
 * Each source's marker above or below the consensus line, in its own column so that equal values stay apart.
 * When the sources differ, the line and a stem to each marker have the color of the agreement.
 */
export function SourceDeviations({ hour: { points, consensus }, enabledSourceIds }: SourceDeviationsProps) {
  const isDiffering = consensus !== null && consensus.sourceCount > 1 && consensus.agreement !== 'high';
  const lineStyle = isDiffering && [
    styles.heavyLine,
    { backgroundColor: colors.agreement[consensus.agreement] },
  ];
  return (
    <View style={styles.plot}>
      <View style={[styles.consensusLine, lineStyle]} />
      {SOURCE_IDS.map((sourceId) => {
        const point = points[sourceId];
        const deviationC = point && consensus ? point.tempC - consensus.tempC : 0;
        const offset = -MAX_OFFSET * clamp(deviationC / MODERATE_AGREEMENT_MAX_SPREAD_C, -1, 1);
        return (
          <View key={sourceId} style={[styles.column, !enabledSourceIds.includes(sourceId) && styles.dimmed]}>
            <View
              style={[
                styles.stem,
                lineStyle,
                { height: Math.abs(offset), transform: [{ translateY: offset / 2 }] },
              ]}
            />
            <View style={{ transform: [{ translateY: offset }] }}>
              {point && <SourceMarker sourceId={sourceId} size={7} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}
