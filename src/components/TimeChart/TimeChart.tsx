import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { createChartScales, estimateLabelWidth, layoutTimeTicks } from './chartGeometry';
import { ChartLabel } from './ChartLabel';
import { ChartPlot } from './ChartPlot';
import { ChartScrubber, type ChartCursor } from './ChartScrubber';
import type { ChartSpec } from './chartSpec';
import { styles } from './TimeChart.styles';

const MIN_VALUE_AXIS_WIDTH = 24;
const VALUE_AXIS_GAP = 6;

interface TimeChartProps {
  spec: ChartSpec;
  /** The height of the plot; the time labels add 20. */
  height: number;
  spokenLabel: string;
  /** Makes the chart scrubbable. */
  cursor?: ChartCursor;
}

/** Lines, bands and bars over time. Every chart with a time axis is one of these. */
export function TimeChart({ spec, height, spokenLabel, cursor }: TimeChartProps) {
  const [width, setWidth] = useState(0);
  const labelWidths = spec.valueAxis.ticks.map((tick) => estimateLabelWidth(tick.label));
  const plotWidth = Math.max(0, width - Math.max(MIN_VALUE_AXIS_WIDTH, ...labelWidths) - VALUE_AXIS_GAP);
  const scales = useMemo(() => createChartScales(spec, plotWidth, height), [spec, plotWidth, height]);
  const timeLabels = useMemo(
    () => layoutTimeTicks(spec.timeTicks, scales, plotWidth),
    [spec, scales, plotWidth],
  );

  return (
    <View
      testID="time-chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      {...(!cursor && { accessible: true, role: 'img', 'aria-label': spokenLabel })}
    >
      <View style={{ width: plotWidth, height }}>
        {plotWidth > 0 && <ChartPlot spec={spec} scales={scales} width={plotWidth} height={height} />}
        {cursor && (
          <ChartScrubber
            cursor={cursor}
            scales={scales}
            plotTop={scales.getY(spec.valueAxis.maximum)}
            spokenLabel={spokenLabel}
          />
        )}
      </View>
      <View aria-hidden style={styles.valueAxis}>
        {spec.valueAxis.ticks.map(({ value, label }) => (
          <ChartLabel key={value} align="right" style={[styles.valueLabel, { top: scales.getY(value) }]}>
            {label}
          </ChartLabel>
        ))}
      </View>
      <View aria-hidden style={styles.timeAxis}>
        {plotWidth > 0 &&
          timeLabels.map(({ time, label, isEmphasized, left, width: labelWidth }) => (
            <ChartLabel
              key={time}
              align="center"
              isEmphasized={isEmphasized}
              style={[styles.timeLabel, { left, width: labelWidth + 16 }]}
            >
              {label}
            </ChartLabel>
          ))}
      </View>
    </View>
  );
}
