import { View } from 'react-native';

import { MODERATE_AGREEMENT_MAX_SPREAD_C } from '../../domain/consensus';
import { SOURCE_IDS, type ForecastHour, type SourceId } from '../../domain/forecast';
import { clamp } from '../../domain/numbers';
import { SourceMarker } from '../SourceMarker/SourceMarker';
import { styles } from './SourceDeviations.styles';

const MAX_OFFSET = 12;

interface SourceDeviationsProps {
  hour: ForecastHour;
  enabledSourceIds: readonly SourceId[];
}

/** Each source's marker above or below the consensus line. Each has its own column, so equal values stay apart. */
export function SourceDeviations({ hour: { points, consensus }, enabledSourceIds }: SourceDeviationsProps) {
  return (
    <View style={styles.plot}>
      <View style={styles.consensusLine} />
      {SOURCE_IDS.map((sourceId) => {
        const point = points[sourceId];
        const deviationC = point && consensus ? point.tempC - consensus.tempC : 0;
        const translateY = -MAX_OFFSET * clamp(deviationC / MODERATE_AGREEMENT_MAX_SPREAD_C, -1, 1);
        return (
          <View
            key={sourceId}
            style={[
              styles.column,
              { transform: [{ translateY }] },
              !enabledSourceIds.includes(sourceId) && styles.dimmed,
            ]}
          >
            {point && <SourceMarker sourceId={sourceId} size={7} />}
          </View>
        );
      })}
    </View>
  );
}
