import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';

import { ChartLabel } from '../TimeChart/ChartLabel';
import { styles } from './ColumnChart.styles';

const VALUE_LABEL_HEIGHT = 20;
const MIN_BAR_HEIGHT = 6;

export interface Column {
  key: string | number;
  label: string;
  /** null draws no bar. A negative value hangs below the zero line. */
  value: number | null;
  valueLabel: string;
  color: string;
  spokenLabel: string;
}

interface ColumnChartProps {
  columns: readonly Column[];
  /** The height of the bars and their values, without the labels under them. */
  height: number;
  /** The scale reaches at least this value, so that small values look small. */
  minScaleMaximum?: number;
}

/** Up to about ten labelled bars, such as one per night. */
export function ColumnChart({ columns, height, minScaleMaximum = 0 }: ColumnChartProps) {
  const values = columns.map((column) => column.value ?? 0);
  const scale = scaleLinear(
    [Math.min(0, ...values), Math.max(minScaleMaximum, ...values)],
    [height, VALUE_LABEL_HEIGHT + MIN_BAR_HEIGHT],
  );
  const zeroY = scale(0);

  return (
    <View style={styles.row}>
      <View style={[styles.zeroLine, { top: zeroY }]} />
      {columns.map(({ key, label, value, valueLabel, color, spokenLabel }) => {
        const barHeight = value === null ? 0 : Math.max(MIN_BAR_HEIGHT, Math.abs(scale(value) - zeroY));
        const barTop = value !== null && value < 0 ? zeroY : zeroY - barHeight;
        return (
          <View key={key} accessible aria-label={spokenLabel} style={styles.column}>
            <View style={[styles.plot, { height, paddingTop: barTop - VALUE_LABEL_HEIGHT }]}>
              <ChartLabel isEmphasized style={{ height: VALUE_LABEL_HEIGHT }}>
                {valueLabel}
              </ChartLabel>
              <View style={[styles.bar, { height: barHeight, backgroundColor: color }]} />
            </View>
            <ChartLabel adjustsFontSizeToFit>{label}</ChartLabel>
          </View>
        );
      })}
    </View>
  );
}
