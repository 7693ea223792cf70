import { buildHourTicks } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { HOUR_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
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
  const maximum = Math.ceil(highestIndex / tickStep) * tickStep;
  const tickValues = Array.from({ length: maximum / tickStep + 1 }, (_, tickIndex) => tickIndex * tickStep);
  return {
    timeRange,
    timeTicks: buildHourTicks(timeRange, localizer),
    valueAxis: {
      minimum: 0,
      maximum,
      ticks: tickValues.map((value) => ({ value, label: localizer.formatNumber(value) })),
    },
    layers: [
      {
        kind: 'bars',
        durationMs: HOUR_MS,
        bars: hours.map(({ time, index, level }) => ({ time, value: index, color: LEVEL_COLORS[level] })),
      },
    ],
  };
}
