import { range } from 'd3-array';

import type { EnsembleDay } from '../../domain/ensemble';
import { computeMean, roundTo } from '../../domain/numbers';
import { getTimeOnLocalDay } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';

export const WEEK_DAY_COUNT = 7;
const MIN_TREND_CHANGE_C = 2;

/** `time` is the local noon. */
export type OutlookDay = EnsembleDay & { time: number };

/** The means of the daily percentiles over the days from `firstTime` to `lastTime`. */
export interface OutlookPeriod extends Pick<EnsembleDay, 'lowC' | 'medianC' | 'highC'> {
  firstTime: number;
  lastTime: number;
}

export interface Outlook {
  todayNumber: number;
  /** From today on. */
  days: OutlookDay[];
  weeks: OutlookPeriod[];
  /** The first and the last seven days. */
  firstWeek: OutlookPeriod;
  lastWeek: OutlookPeriod;
  trend: 'warming' | 'cooling' | 'steady';
}

function summarizePeriod(days: readonly OutlookDay[]): OutlookPeriod {
  const times = days.map((day) => day.time);
  return {
    firstTime: Math.min(...times),
    lastTime: Math.max(...times),
    lowC: computeMean(days.map((day) => day.lowC)),
    medianC: computeMean(days.map((day) => day.medianC)),
    highC: computeMean(days.map((day) => day.highC)),
  };
}

/** null when fewer than two days remain from `todayNumber` on. */
export function buildOutlook(
  ensembleDays: readonly EnsembleDay[],
  todayNumber: number,
  timeZone: string,
): Outlook | null {
  const days = ensembleDays
    .filter((day) => day.dayNumber >= todayNumber)
    .map((day) => ({ ...day, time: getTimeOnLocalDay(day.dayNumber, 12, timeZone) }));
  if (days.length < 2) return null;

  const firstWeek = summarizePeriod(days.slice(0, WEEK_DAY_COUNT));
  const lastWeek = summarizePeriod(days.slice(-WEEK_DAY_COUNT));
  const changeC = roundTo(lastWeek.medianC - firstWeek.medianC, 2);
  return {
    todayNumber,
    days,
    weeks: range(0, days.length, WEEK_DAY_COUNT).map((dayIndex) =>
      summarizePeriod(days.slice(dayIndex, dayIndex + WEEK_DAY_COUNT)),
    ),
    firstWeek,
    lastWeek,
    trend: Math.abs(changeC) < MIN_TREND_CHANGE_C ? 'steady' : changeC > 0 ? 'warming' : 'cooling',
  };
}

export function describeOutlook({ firstWeek, lastWeek, trend }: Outlook, localizer: Localizer) {
  const { translate, formatDegrees, formatSpokenDegrees, formatDate } = localizer;
  const first = formatDegrees(firstWeek.medianC);
  const last = formatDegrees(lastWeek.medianC);
  return {
    headline: translate(`longRange.trend.${trend}`),
    sentence: translate(first === last ? 'longRange.steady' : 'longRange.change', {
      first,
      last,
      date: formatDate(lastWeek.lastTime),
    }),
    spokenChart: translate('longRange.chart', {
      first: formatSpokenDegrees(firstWeek.medianC),
      last: formatSpokenDegrees(lastWeek.medianC),
    }),
  };
}

export function describeRange({ lowC, highC }: Pick<EnsembleDay, 'lowC' | 'highC'>, localizer: Localizer) {
  const formatRange = (formatValue: (tempC: number) => string) =>
    localizer.translate('longRange.rangeValue', { low: formatValue(lowC), high: formatValue(highC) });
  return {
    value: formatRange(localizer.formatDegrees),
    spokenValue: formatRange(localizer.formatSpokenDegrees),
  };
}
