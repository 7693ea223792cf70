import { groups } from 'd3-array';

import { SOURCE_IDS, type BySource, type ForecastHour, type SourceId } from '../../domain/forecast';
import { computeMedian, computeSum, isPresent, roundTo } from '../../domain/numbers';
import { getLocalTime, HOUR_MS, type TimeRange } from '../../domain/time';

export type InstantField = 'windMs' | 'cloudPct' | 'pressureHpa' | 'visibilityM';

/** One stop of a curve: an hour, or a period of several hours. Values are metric. */
export interface CurveSample extends TimeRange {
  /** Where it is plotted: the start for an instant value, the middle for an amount. */
  time: number;
  hours: readonly ForecastHour[];
  consensus: number | null;
  /** Includes sources that are switched off. */
  values: BySource<number>;
  /** The values that the consensus counts. */
  enabledValues: number[];
}

function collectValues(
  getValue: (sourceId: SourceId) => number | null | undefined,
  enabledSourceIds: readonly SourceId[],
) {
  const values: BySource<number> = {};
  for (const sourceId of SOURCE_IDS) values[sourceId] = getValue(sourceId) ?? undefined;
  return { values, enabledValues: enabledSourceIds.map((sourceId) => values[sourceId]).filter(isPresent) };
}

export function buildInstantSamples(
  hours: readonly ForecastHour[],
  field: InstantField,
  enabledSourceIds: readonly SourceId[],
): CurveSample[] {
  return hours.map((hour) => ({
    start: hour.time,
    end: hour.time + HOUR_MS,
    time: hour.time,
    hours: [hour],
    consensus: hour.consensus?.[field] ?? null,
    ...collectValues((sourceId) => hour.points[sourceId]?.[field], enabledSourceIds),
  }));
}

/**
 * Each source's precipitation over `hours`, and the median of those totals.
 * A source that has fewer than `minHourCount` of the hours has no total.
 */
export function sumPrecipitation(
  hours: readonly ForecastHour[],
  enabledSourceIds: readonly SourceId[],
  minHourCount = hours.length,
): Pick<CurveSample, 'consensus' | 'values' | 'enabledValues'> {
  const totals = collectValues((sourceId) => {
    const amounts = hours.map((hour) => hour.points[sourceId]?.precipMm).filter(isPresent);
    return amounts.length >= minHourCount ? roundTo(computeSum(amounts), 2) : null;
  }, enabledSourceIds);
  const consensus = totals.enabledValues.length > 0 ? roundTo(computeMedian(totals.enabledValues), 4) : null;
  return { ...totals, consensus };
}

/** Precipitation in periods of `periodHourCount` hours, aligned with midnight in `timeZone`. */
export function buildAmountSamples(
  hours: readonly ForecastHour[],
  periodHourCount: number,
  enabledSourceIds: readonly SourceId[],
  timeZone: string,
): CurveSample[] {
  function getPeriodKey({ time }: ForecastHour): number {
    // A local hour occurs twice when daylight saving time ends.
    if (periodHourCount === 1) return time;
    const { dayNumber, hour } = getLocalTime(time, timeZone);
    return Math.floor((dayNumber * 24 + hour) / periodHourCount);
  }

  return groups(hours, getPeriodKey).map(([, periodHours]) => {
    const start = Math.min(...periodHours.map((hour) => hour.time));
    const end = start + periodHours.length * HOUR_MS;
    const totals = sumPrecipitation(periodHours, enabledSourceIds);
    return { start, end, time: (start + end) / 2, hours: periodHours, ...totals };
  });
}

/** The index of the sample that holds `time`, or of the nearest one when `time` is outside `samples`. */
export function findSampleIndex(samples: readonly CurveSample[], time: number): number {
  const sampleIndex = samples.findIndex((sample) => time < sample.end);
  return sampleIndex === -1 ? samples.length - 1 : sampleIndex;
}

export function isInterpolated({ hours }: CurveSample, sourceId: SourceId): boolean {
  return hours.some((hour) => hour.points[sourceId]?.isInterpolated);
}
