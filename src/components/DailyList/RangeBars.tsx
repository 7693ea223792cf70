import { View } from 'react-native';

import { SOURCE_IDS, type DaySummary, type ForecastDay, type SourceId } from '../../domain/forecast';
import { colors } from '../../styles/tokens';
import { styles } from './RangeBars.styles';

/** Keeps a day without variation visible. */
const MIN_BAR_PERCENTAGE = 6;

interface RangeBarsProps {
  day: ForecastDay;
  enabledSourceIds: readonly SourceId[];
  /** The ends of the scale that all days share. */
  scaleMinC: number;
  scaleMaxC: number;
}

/** The consensus range with each source's range under it. */
export function RangeBars({ day, enabledSourceIds, scaleMinC, scaleMaxC }: RangeBarsProps) {
  function getBarPosition({ minC, maxC }: DaySummary) {
    const percentagePerDegree = (100 - MIN_BAR_PERCENTAGE) / Math.max(1, scaleMaxC - scaleMinC);
    return {
      marginLeft: `${(minC - scaleMinC) * percentagePerDegree}%`,
      width: `${(maxC - minC) * percentagePerDegree + MIN_BAR_PERCENTAGE}%`,
    } as const;
  }

  return (
    <View style={styles.bars}>
      <View style={styles.track}>
        {day.consensus && <View style={[styles.consensusBar, getBarPosition(day.consensus)]} />}
      </View>
      {SOURCE_IDS.map((sourceId) => {
        const summary = day.summaries[sourceId];
        return (
          <View
            key={sourceId}
            style={[
              styles.sourceBar,
              summary && [getBarPosition(summary), { backgroundColor: colors.source[sourceId] }],
              !enabledSourceIds.includes(sourceId) && styles.dimmed,
            ]}
          />
        );
      })}
    </View>
  );
}
