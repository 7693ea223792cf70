import { greatest, groups } from 'd3-array';

import type { Column } from '../../components/ColumnChart/ColumnChart';
import { buildHourTicks } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { KP_INTERVAL_MS } from '../../domain/spaceWeather';
import { findHourRanges, HOUR_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';
import { BAR_CENTER_MS, buildFixedAxis } from '../chartParts';
import { compareHours, type AuroraHour, type Chance, type KpThresholds } from './auroraOutlook';

export const CHANCE_COLORS: Record<Chance, string> = {
  unlikely: colors.accentLight,
  unknown: colors.outline,
  possible: colors.level.moderate,
  likely: colors.level.good,
};

const COLUMN_COUNT = 8;
/** Kp 0 is a value, so it keeps a visible bar. */
const MIN_BAR_KP = 0.15;

/** The colors of no chance are too dark for text. */
export function getChanceTextColor(chance: Chance): string {
  return chance === 'likely' || chance === 'possible' ? CHANCE_COLORS[chance] : colors.text;
}

export function formatHourChance({ isDark, chance }: AuroraHour, { translate }: Localizer): string {
  return translate(isDark ? `aurora.chance.${chance}` : 'aurora.tooBright');
}

/** One column for each three-hour Kp interval of the next day, in the color of its best hour's chance. */
export function buildKpColumns(hours: readonly AuroraHour[], localizer: Localizer): Column[] {
  const { translate, formatHourLabel, formatTime } = localizer;
  const intervals = groups(hours, ({ time }) => time - (time % KP_INTERVAL_MS)).slice(0, COLUMN_COUNT);
  return intervals.flatMap(([start, intervalHours], intervalIndex) => {
    const hour = greatest(intervalHours, compareHours);
    if (!hour) return [];
    const kpText = hour.kp ?? translate('common.noData');
    return {
      key: start,
      label: intervalIndex === 0 ? translate('calendar.now') : formatHourLabel(start),
      value: hour.kp,
      valueLabel: String(hour.kp ?? MISSING_VALUE),
      color: CHANCE_COLORS[hour.chance],
      spokenLabel: `${formatTime(start)}: Kp ${kpText}, ${formatHourChance(hour, localizer)}`,
    };
  });
}

/** Two charts on one time axis, with the dark hours shaded. `hours` starts at `start`. */
export function buildAuroraCharts(
  hours: readonly AuroraHour[],
  start: number,
  thresholds: KpThresholds,
  localizer: Localizer,
): Record<'kp' | 'cloud', ChartSpec> {
  const timeRange = { start, end: start + hours.length * HOUR_MS };
  const timeAxis = {
    timeRange,
    timeTicks: buildHourTicks(timeRange, localizer),
    shadedRanges: findHourRanges(hours, (hour) => hour.isDark),
  };
  const bars = hours.flatMap(({ time, kp, chance }) =>
    kp === null ? [] : { time, value: Math.max(MIN_BAR_KP, kp), color: CHANCE_COLORS[chance] },
  );
  const cloudPoints = hours.map(({ time, cloudPct }) => ({ time: time + BAR_CENTER_MS, value: cloudPct }));
  return {
    kp: {
      ...timeAxis,
      valueAxis: buildFixedAxis([0, 3, 6, 9]),
      layers: [
        { kind: 'bars', bars, durationMs: HOUR_MS },
        { kind: 'rule', value: thresholds.high, color: colors.textSecondary },
      ],
    },
    cloud: {
      ...timeAxis,
      valueAxis: buildFixedAxis([0, 50, 100]),
      layers: [
        {
          kind: 'band',
          points: cloudPoints.map(({ time, value }) => ({ time, low: 0, high: value })),
          color: colors.band,
        },
        { kind: 'line', points: cloudPoints, color: colors.consensus, width: 2 },
      ],
    },
  };
}
