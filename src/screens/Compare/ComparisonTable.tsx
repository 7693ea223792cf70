import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { ForecastDay, ForecastHour } from '../../domain/forecast';
import type { PlaceForecast } from '../../domain/placeForecast';
import { useTextScale } from '../../hooks/useScaledWidth';
import { DayHeader } from './DayHeader';
import { HourRow } from './HourRow';
import { SourceHeader } from './SourceHeader';
import { TableLegend } from './TableLegend';
import { TableSkeleton } from './TableSkeleton';

/** The narrowest table that clips no value, at the normal text size. */
const MIN_TABLE_WIDTH = 300;

type TableItem = ForecastDay | ForecastHour;

function isDay(item: TableItem): item is ForecastDay {
  return 'dayNumber' in item;
}

function getItemType(item: TableItem): string {
  return isDay(item) ? 'day' : 'hour';
}

interface ComparisonTableProps {
  forecast: PlaceForecast;
  initialDayNumber: number;
}

export function ComparisonTable({ forecast, initialDayNumber }: ComparisonTableProps) {
  const { width } = useWindowDimensions();
  const tableWidth = Math.max(width, MIN_TABLE_WIDTH * useTextScale());
  const { days, sources, isAgreementPending } = forecast;
  const items = useMemo(() => days.flatMap((day): TableItem[] => [day, ...day.hours]), [days]);
  const dayIndexes = useMemo(() => items.flatMap((item, index) => (isDay(item) ? [index] : [])), [items]);
  const initialIndex = items.findIndex((item) => isDay(item) && item.dayNumber === initialDayNumber);

  return (
    // With large text the table is wider than the screen and scrolls sideways.
    <ScrollView horizontal scrollEnabled={tableWidth > width} bounces={false}>
      <View style={{ width: tableWidth }}>
        <SourceHeader sources={sources} />
        {forecast.status === 'loading' ? (
          <TableSkeleton />
        ) : (
          <FlashList
            testID="comparison-table"
            data={items}
            keyExtractor={(item) => `${getItemType(item)} ${item.time}`}
            getItemType={getItemType}
            stickyHeaderIndices={dayIndexes}
            initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
            ListFooterComponent={TableLegend}
            renderItem={({ item }) =>
              isDay(item) ? (
                <DayHeader time={item.time} isToday={item === days[0]} />
              ) : (
                <HourRow hour={item} sources={sources} isAgreementPending={isAgreementPending} />
              )
            }
          />
        )}
      </View>
    </ScrollView>
  );
}
