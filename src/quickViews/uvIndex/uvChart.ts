import { buildHourTicks, buildValueAxis } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { HOUR_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';
import { getUvCategory, UV_SAMPLE_STEP_MS, type UvDay } from './uvDays';

const MIN_AXIS_SPAN = 4;
const BAR_DURATION_MS = 2 * UV_SAMPLE_STEP_MS;

/** Bars in the categories' colors under the day's curve. Bars before `now` are dimmed. */
export function buildUvChart(
  day: UvDay,
  now: number,
  localizer: Localizer,
  size: 'card' | 'detail',
): ChartSpec {
  const hourSamples = day.samples.filter(
    (sample) => sample.time % HOUR_MS === 0 || sample === day.samples.at(-1),
  );
  const points = hourSamples.map(({ time, uvIndex }) => ({ time, value: uvIndex }));
  const clearSkyPoints =
    size === 'detail'
      ? hourSamples.map(({ time, clearSkyUvIndex }) => ({ time, value: clearSkyUvIndex }))
      : [];
  const bars = day.samples
    .filter(({ time }) => time % BAR_DURATION_MS === 0)
    .map(({ time, uvIndex }) => ({
      time: time - BAR_DURATION_MS / 2,
      value: uvIndex,
      color: time < now ? colors.band : getUvCategory(uvIndex).color,
    }));
  const hourTicks = buildHourTicks(day, localizer, false);
  // The first hour tick is the weekday, which only a coming day needs.
  const timeTicks =
    now < day.start
      ? hourTicks
      : [
          { time: now, label: localizer.translate('calendar.now'), isEmphasized: true },
          ...hourTicks.slice(1),
        ];
  return {
    timeRange: day,
    timeTicks,
    valueAxis: buildValueAxis({
      values: [0, ...[...points, ...clearSkyPoints].map(({ value }) => value ?? 0)],
      minSpan: MIN_AXIS_SPAN,
      tickCount: size === 'detail' ? 4 : 3,
      formatTick: localizer.formatNumber,
    }),
    layers: [
      { kind: 'bars', bars, durationMs: BAR_DURATION_MS },
      { kind: 'line', points: clearSkyPoints, color: colors.textSecondary, width: 1.5, dashArray: '2 5' },
      { kind: 'line', points, color: colors.text, width: 2.5 },
    ],
  };
}
