import { range } from 'd3-array';

import { buildHourTicks } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { HOUR_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { buildFixedAxis } from '../chartParts';
import { INDEX_PER_LEVEL, LEVEL_COLORS, MAX_SCALE_INDEX, type AirQualityHour } from './airQualityHours';

/** Clean air stays in the lower half of the chart. */
const MIN_AXIS_MAXIMUM = 60;

/** `hours` starts at `start`. The grid lines are the boundaries of the levels. */
export function buildAirQualityChart(
  hours: readonly AirQualityHour[],
  start: number,
  localizer: Localizer,
): ChartSpec {
  const timeRange = { start, end: start + hours.length * HOUR_MS };
  const highestIndex = Math.max(MIN_AXIS_MAXIMUM, ...hours.map((hour) => hour.index));
  const tickStep = INDEX_PER_LEVEL * Math.ceil(highestIndex / (MAX_SCALE_INDEX + INDEX_PER_LEVEL));
  return {
    timeRange,
    timeTicks: buildHourTicks(timeRange, localizer),
    valueAxis: buildFixedAxis(range(0, highestIndex + tickStep, tickStep)),
    layers: [
      {
        kind: 'bars',
        durationMs: HOUR_MS,
        bars: hours.map(({ time, index, level }) => ({ time, value: index, color: LEVEL_COLORS[level] })),
      },
    ],
  };
}
