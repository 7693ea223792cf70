import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { Measurement } from '../../domain/stations';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { DetailSection } from '../frame/DetailSection';
import { styles } from './MeasurementChart.styles';
import { describeChart } from './stationCharts';
import type { Quantity } from './stationText';

const CHART_HEIGHT = 170;

interface MeasurementChartProps<Point> {
  title: string;
  note?: string;
  points: readonly Point[];
  spec: ChartSpec;
  quantity: Quantity;
  initialIndex: number;
  /** When the point applies, and anything else known about it. */
  describePoint: (point: Point) => string;
  /** Needed when the axis is not in the unit of the points. */
  convertToAxisUnit?: (value: number) => number;
}

/** A detail's scrubbable chart. The selection is its own state, so scrubbing never rebuilds `spec`. */
export function MeasurementChart<Point extends Measurement>({
  title,
  note,
  points,
  spec,
  quantity,
  initialIndex,
  describePoint,
  convertToAxisUnit = (value) => value,
}: MeasurementChartProps<Point>) {
  const localizer = useLocalizer();
  const [selectedTime, setSelectedTime] = useState<number>();
  const point = points.find(({ time }) => time === selectedTime) ?? points.at(initialIndex);
  if (!point) return null;

  return (
    <DetailSection title={title} note={note}>
      <View aria-hidden style={styles.readout}>
        <AppText variant="title">{quantity.formatValue(point.value)}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {describePoint(point)}
        </AppText>
      </View>
      <TimeChart
        spec={spec}
        height={CHART_HEIGHT}
        spokenLabel={describeChart(title, points, quantity, localizer)}
        cursor={{
          times: points.map(({ time }) => time),
          selectedIndex: points.indexOf(point),
          onSelect: (index) => setSelectedTime(points[index]?.time),
          markers: [{ key: 'value', value: convertToAxisUnit(point.value) }],
          spokenValue: `${describePoint(point)}: ${quantity.formatSpokenValue(point.value)}`,
        }}
      />
    </DetailSection>
  );
}
