import { memo } from 'react';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/tokens';
import {
  buildBandPath,
  buildLinePath,
  buildMarkersPath,
  GLYPH_ROW_HEIGHT,
  PLOT_INSET,
  type ChartScales,
} from './chartGeometry';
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
    case 'markers':
      return (
        <Path
          d={buildMarkersPath(layer.points, layer.shape, scales)}
          fill={layer.color}
          stroke={colors.surface}
          strokeWidth={0.75}
          opacity={layer.opacity}
        />
      );
    case 'bars':
      return (
        <G opacity={layer.opacity}>
          {layer.bars.map(({ time, value, color, durationMs = layer.durationMs }) => {
            const slotWidth = (width * durationMs) / (spec.timeRange.end - spec.timeRange.start);
            const barWidth = slotWidth < 3 ? slotWidth : slotWidth * 0.72;
            return (
              <Rect
                key={time}
                x={getX(time) + (slotWidth - barWidth) / 2}
                y={getY(value)}
                width={barWidth}
                height={getY(spec.valueAxis.minimum) - getY(value)}
                rx={Math.min(3, barWidth / 3)}
                fill={color}
              />
            );
          })}
        </G>
      );
  }
}

/** Memoized, so that moving the cursor recomputes no path. */
export const ChartPlot = memo(function ChartPlot({ spec, scales, width, height }: ChartPlotProps) {
  const { getX, getY } = scales;
  const top = getY(spec.valueAxis.maximum);
  return (
    <Svg width={width} height={height}>
      {spec.shadedRanges?.map(({ start, end }) => (
        <Rect
          key={start}
          x={getX(start)}
          y={top}
          width={getX(end) - getX(start)}
          height={height - PLOT_INSET - top}
          fill={colors.night}
        />
      ))}
      {spec.valueAxis.ticks.map(({ value }) => (
        <Line key={value} x1={0} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.divider} />
      ))}
      {spec.layers.map((layer, layerIndex) => (
        <Layer key={layerIndex} layer={layer} spec={spec} scales={scales} width={width} />
      ))}
      {spec.glyphs?.map(({ time, path, color, rotationDeg = 0 }) => (
        <Path
          key={time}
          d={path}
          fill={color}
          transform={`translate(${getX(time)} ${GLYPH_ROW_HEIGHT / 2}) rotate(${rotationDeg})`}
        />
      ))}
    </Svg>
  );
});
