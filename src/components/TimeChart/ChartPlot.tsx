import { memo } from 'react';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/tokens';
import { buildBandPath, buildLinePath, PLOT_INSET, type ChartScales } from './chartGeometry';
import type { ChartLayer, ChartSpec } from './chartSpec';

interface ChartPlotProps {
  spec: ChartSpec;
  scales: ChartScales;
  width: number;
  height: number;
}

function Layer({ layer, spec, scales, width }: Omit<ChartPlotProps, 'height'> & { layer: ChartLayer }) {
  const { getX, getY } = scales;
  switch (layer.kind) {
    case 'line':
      return (
        <Path
          d={buildLinePath(layer.points, scales)}
          fill="none"
          stroke={layer.color}
          strokeWidth={layer.width}
          strokeDasharray={layer.dashArray}
          strokeOpacity={layer.opacity}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case 'band':
      return <Path d={buildBandPath(layer.points, scales)} fill={layer.color} />;
    case 'rule':
      return (
        <Line
          x1={0}
          x2={width}
          y1={getY(layer.value)}
          y2={getY(layer.value)}
          stroke={layer.color}
          strokeDasharray="4 4"
        />
      );
    case 'bars': {
      const slotWidth = (width * layer.durationMs) / (spec.timeRange.end - spec.timeRange.start);
      const barWidth = slotWidth < 3 ? slotWidth : slotWidth * 0.72;
      const baseY = getY(spec.valueAxis.minimum);
      return (
        <G>
          {layer.bars.map(({ time, value, color }) => (
            <Rect
              key={time}
              x={getX(time) + (slotWidth - barWidth) / 2}
              y={getY(value)}
              width={barWidth}
              height={baseY - getY(value)}
              rx={Math.min(3, barWidth / 3)}
              fill={color}
            />
          ))}
        </G>
      );
    }
  }
}

/** Memoized, so that moving the cursor recomputes no path. */
export const ChartPlot = memo(function ChartPlot({ spec, scales, width, height }: ChartPlotProps) {
  const { getX, getY } = scales;
  return (
    <Svg width={width} height={height}>
      {spec.shadedRanges?.map(({ start, end }) => (
        <Rect
          key={start}
          x={getX(start)}
          y={PLOT_INSET}
          width={getX(end) - getX(start)}
          height={height - 2 * PLOT_INSET}
          fill={colors.night}
        />
      ))}
      {spec.valueAxis.ticks.map(({ value }) => (
        <Line key={value} x1={0} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.divider} />
      ))}
      {spec.layers.map((layer, layerIndex) => (
        <Layer key={layerIndex} layer={layer} spec={spec} scales={scales} width={width} />
      ))}
    </Svg>
  );
});
