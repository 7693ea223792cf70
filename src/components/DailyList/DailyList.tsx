import { useState } from 'react';
import { View } from 'react-native';

import { FORECAST_DAY_COUNT } from '../../domain/forecast';
import type { PlaceForecast } from '../../domain/placeForecast';
import { useLocalizer } from '../../hooks/useLocalizer';
import { RowGroup } from '../RowGroup/RowGroup';
import { SectionHeading } from '../SectionHeading/SectionHeading';
import { Skeleton } from '../Skeleton/Skeleton';
import { SourceLegend } from '../SourceLegend/SourceLegend';
import { playSelectionHaptic } from '../Touchable/playSelectionHaptic';
import { DayDetails } from './DayDetails';
import { DayRow } from './DayRow';
import { styles } from './DailyList.styles';

interface DailyListProps {
  forecast: PlaceForecast;
  onCompare: (dayNumber: number) => void;
}

export function DailyList({ forecast, onCompare }: DailyListProps) {
  const { translate } = useLocalizer();
  const [expandedDayNumber, setExpandedDayNumber] = useState<number>();
  const summaries = forecast.days.flatMap((day) => Object.values(day.summaries));
  const scaleMinC = Math.min(...summaries.map((summary) => summary.minC));
  const scaleMaxC = Math.max(...summaries.map((summary) => summary.maxC));

  function toggleDay(dayNumber: number) {
    playSelectionHaptic();
    setExpandedDayNumber(dayNumber === expandedDayNumber ? undefined : dayNumber);
  }

  return (
    <View>
      <SectionHeading title={translate('card.dailyTitle')}>
        <SourceLegend />
      </SectionHeading>
      <RowGroup>
        {forecast.status === 'ready'
          ? forecast.days.map((day) => (
              <View key={day.dayNumber}>
                <DayRow
                  day={day}
                  forecast={forecast}
                  scaleMinC={scaleMinC}
                  scaleMaxC={scaleMaxC}
                  isExpanded={day.dayNumber === expandedDayNumber}
                  onPress={() => toggleDay(day.dayNumber)}
                />
                {day.dayNumber === expandedDayNumber && (
                  <DayDetails
                    day={day}
                    sources={forecast.sources}
                    onCompare={() => onCompare(day.dayNumber)}
                  />
                )}
              </View>
            ))
          : Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => (
              <View key={dayIndex} style={styles.skeletonRow}>
                <Skeleton height={18} />
              </View>
            ))}
      </RowGroup>
    </View>
  );
}
