import { greatest, range } from 'd3-array';

import { getHourlyValue, type AirQualityForecast, type AirQualityVariable } from '../../domain/airQuality';
import { isPresent } from '../../domain/numbers';
import {
  floorToHour,
  getLocalDayNumber,
  getTimeOnLocalDay,
  HOUR_MS,
  MINUTE_MS,
  type TimeRange,
} from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';

/** Divides every time zone's offset, so each local day starts on a sample. */
export const UV_SAMPLE_STEP_MS = 15 * MINUTE_MS;

/** The WHO advises sun protection from this whole index. */
const PROTECTION_UV_INDEX = 3;

const MAX_DAY_COUNT = 4;

/** The WHO's categories, each with its lowest whole index. */
export const UV_CATEGORIES = [
  { id: 'low', minimum: 0, color: colors.level.good },
  { id: 'moderate', minimum: PROTECTION_UV_INDEX, color: colors.level.moderate },
  { id: 'high', minimum: 6, color: colors.level.elevated },
  { id: 'veryHigh', minimum: 8, color: colors.level.poor },
  { id: 'extreme', minimum: 11, color: colors.level.severe },
] as const;

interface UvSample {
  time: number;
  uvIndex: number;
  clearSkyUvIndex: number | null;
}

export interface UvDay extends TimeRange {
  samples: UvSample[];
  peak: UvSample;
  /** From the first to the last sample that needs protection; undefined when none does. */
  protection: TimeRange | undefined;
}

export interface UvOutlook {
  current: UvSample;
  today: UvDay;
  /** Consecutive local days from today. */
  days: UvDay[];
  /** Tomorrow once today's UV is over, otherwise today. */
  featuredDay: UvDay;
}

/** The index is reported, and categorized, as a whole number. */
export function getUvCategory(uvIndex: number) {
  return UV_CATEGORIES.filter(({ minimum }) => Math.round(uvIndex) >= minimum).at(-1) ?? UV_CATEGORIES[0];
}

export function hasUv({ uvIndex }: UvSample): boolean {
  return Math.round(uvIndex) > 0;
}

function interpolateValue(forecast: AirQualityForecast, variable: AirQualityVariable, time: number) {
  const hourStart = floorToHour(time);
  const startValue = getHourlyValue(forecast, variable, hourStart);
  const endValue = getHourlyValue(forecast, variable, hourStart + HOUR_MS);
  if (startValue === null || endValue === null) return null;
  return startValue + ((endValue - startValue) * (time - hourStart)) / HOUR_MS;
}

/** Undefined when any hour is missing, because the gap could hide the peak. */
function buildUvDay(forecast: AirQualityForecast, dayNumber: number, timeZone: string): UvDay | undefined {
  const start = getTimeOnLocalDay(dayNumber, 0, timeZone);
  const end = getTimeOnLocalDay(dayNumber + 1, 0, timeZone);
  const samples: UvSample[] = [];
  for (const time of range(start, end, UV_SAMPLE_STEP_MS)) {
    const uvIndex = interpolateValue(forecast, 'uv_index', time);
    if (uvIndex === null) return undefined;
    samples.push({ time, uvIndex, clearSkyUvIndex: interpolateValue(forecast, 'uv_index_clear_sky', time) });
  }
  const peak = greatest(samples, (sample) => sample.uvIndex);
  const strongSamples = samples.filter((sample) => Math.round(sample.uvIndex) >= PROTECTION_UV_INDEX);
  const [first, last] = [strongSamples.at(0), strongSamples.at(-1)];
  const protection = first && last && { start: first.time, end: last.time + UV_SAMPLE_STEP_MS };
  return peak && { start, end, samples, peak, protection };
}

/** Undefined when the forecast does not cover the whole local day of `now`. */
export function buildUvOutlook(
  forecast: AirQualityForecast,
  now: number,
  timeZone: string,
): UvOutlook | undefined {
  const todayNumber = getLocalDayNumber(now, timeZone);
  const days = range(todayNumber, todayNumber + MAX_DAY_COUNT).map((dayNumber) =>
    buildUvDay(forecast, dayNumber, timeZone),
  );
  const [today, tomorrow] = days;
  const remainingSamples = today?.samples.filter(({ time }) => time + UV_SAMPLE_STEP_MS > now) ?? [];
  const [current] = remainingSamples;
  if (!today || !current) return undefined;

  const isTodayOver = now > today.peak.time && !remainingSamples.some(hasUv);
  const featuredDay = isTodayOver && tomorrow && hasUv(tomorrow.peak) ? tomorrow : today;
  return { current, today, days: days.filter(isPresent), featuredDay };
}

export function formatProtection({ protection }: UvDay, { translate, formatTime }: Localizer): string {
  if (!protection) return translate('uvIndex.noProtection');
  return translate('uvIndex.protection', {
    start: formatTime(protection.start),
    end: formatTime(protection.end),
  });
}

/** The featured day's peak, and the protection that is still needed on it. */
export function describeUvOutlook({ current, today, featuredDay }: UvOutlook, localizer: Localizer): string {
  const { translate, formatNumber, formatTime, formatMoment } = localizer;
  const { peak, protection } = featuredDay;
  if (!hasUv(peak)) return translate('uvIndex.noUv');

  const peakText = translate(peak.time < current.time ? 'uvIndex.pastPeak' : 'uvIndex.comingPeak', {
    uvIndex: formatNumber(peak.uvIndex),
    moment: formatMoment(peak.time, today.start),
  });
  if (!protection || current.time < protection.start) {
    return `${peakText} ${formatProtection(featuredDay, localizer)}.`;
  }
  return current.time < protection.end
    ? `${peakText} ${translate('uvIndex.protectionUntil', { end: formatTime(protection.end) })}`
    : `${peakText} ${translate('uvIndex.protectionOver')}`;
}
