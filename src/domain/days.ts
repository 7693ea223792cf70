import { greatest, group, mean, rollups, sum } from 'd3-array';

import { classifyAgreement } from './consensus';
import {
  FORECAST_DAY_COUNT,
  SOURCE_IDS,
  type BySource,
  type DayConsensus,
  type DaySummary,
  type ForecastDay,
  type ForecastHour,
  type HourPoint,
  type SourceId,
} from './forecast';
import { computeMean, computeMedian, computeSpread, computeSum, isPresent, roundTo } from './numbers';
import { getLocalDayNumber } from './time';
import {
  getPrecipitationType,
  getSkySymbol,
  isPrecipitationSymbol,
  isWet,
  type PrecipitationType,
  type WeatherSymbol,
} from './weatherSymbol';

/** With fewer hours a source's minimum and maximum are not comparable with those of a whole day. */
const MIN_COVERED_HOUR_COUNT = 18;
const WET_DAY_MIN_MM = 0.5;
const LIGHT_SYMBOLS = { rain: 'lightRain', sleet: 'sleet', snow: 'lightSnow' } as const;

function getSourcePoints(hours: readonly ForecastHour[], sourceIds: readonly SourceId[]): HourPoint[] {
  return hours.flatMap((hour) => sourceIds.map((sourceId) => hour.points[sourceId])).filter(isPresent);
}

/** The key whose points bring most of the precipitation. */
function findWettestKey<Key>(points: readonly HourPoint[], getKey: (point: HourPoint) => Key) {
  const totals = rollups(points, (keyPoints) => sum(keyPoints, (point) => point.precipMm), getKey);
  return greatest(totals, ([, totalMm]) => totalMm)?.[0];
}

/** The type that brings most of the precipitation that `sourceIds` expect during `hours`. */
export function getMainType(
  hours: readonly ForecastHour[],
  sourceIds: readonly SourceId[],
): PrecipitationType {
  return findWettestKey(getSourcePoints(hours, sourceIds), getPrecipitationType) ?? 'rain';
}

function summarizePoints(points: readonly HourPoint[]): DaySummary {
  return {
    minC: Math.min(...points.map((point) => Math.min(point.tempC, point.stepMinC ?? Infinity))),
    maxC: Math.max(...points.map((point) => Math.max(point.tempC, point.stepMaxC ?? -Infinity))),
    precipMm: roundTo(computeSum(points.map((point) => point.precipMm)), 2),
  };
}

/** The daytime sky on a dry day, and from WET_DAY_MIN_MM the wettest symbol. Between them, showers or a light fall. */
function selectDaySymbol(
  hours: readonly ForecastHour[],
  sourceIds: readonly SourceId[],
  precipMm: number,
): WeatherSymbol {
  const daylightHours = hours.filter((hour) => hour.isDaylight);
  const cloudPct = mean(daylightHours.length > 0 ? daylightHours : hours, (hour) => hour.consensus?.cloudPct);
  const skySymbol = getSkySymbol(cloudPct ?? null);
  if (!isWet(precipMm)) return skySymbol;

  const wetPoints = getSourcePoints(hours, sourceIds).filter((point) => isPrecipitationSymbol(point.symbol));
  const wettestSymbol = findWettestKey(wetPoints, (point) => point.symbol);
  // Freezing rain and thunder matter in any amount.
  const isHazardous = wettestSymbol === 'freezingRain' || wettestSymbol === 'thunder';
  if (wettestSymbol && (precipMm >= WET_DAY_MIN_MM || isHazardous)) return wettestSymbol;
  const type = getMainType(hours, sourceIds);
  return skySymbol === 'cloudy' ? LIGHT_SYMBOLS[type] : `${type}Showers`;
}

/** Built from day summaries: summing hourly medians would lose rain that the sources put in different hours. */
function computeDayConsensus(
  hours: readonly ForecastHour[],
  summaries: BySource<DaySummary>,
  enabledSourceIds: readonly SourceId[],
): DayConsensus | null {
  const counted = enabledSourceIds.map((sourceId) => summaries[sourceId]).filter(isPresent);
  if (counted.length === 0) return null;
  const minimums = counted.map((summary) => summary.minC);
  const maximums = counted.map((summary) => summary.maxC);
  const precipMm = computeMedian(counted.map((summary) => summary.precipMm));
  return {
    minC: computeMean(minimums),
    maxC: computeMean(maximums),
    precipMm,
    symbol: selectDaySymbol(hours, enabledSourceIds, precipMm),
    agreement: classifyAgreement(Math.max(computeSpread(minimums), computeSpread(maximums)), counted.length),
    sourceCount: counted.length,
  };
}

/** Groups `hours`, which start at the current hour, into calendar days of `timeZone`. */
export function summarizeDays(
  hours: readonly ForecastHour[],
  enabledSourceIds: readonly SourceId[],
  timeZone: string,
): ForecastDay[] {
  const hoursByDay = [...group(hours, (hour) => getLocalDayNumber(hour.time, timeZone))];
  return hoursByDay.slice(0, FORECAST_DAY_COUNT).map(([dayNumber, dayHours], dayIndex) => {
    const requiredHourCount = dayIndex === 0 ? 1 : MIN_COVERED_HOUR_COUNT;
    const summaries: BySource<DaySummary> = {};
    for (const sourceId of SOURCE_IDS) {
      const points = getSourcePoints(dayHours, [sourceId]);
      if (points.length >= requiredHourCount) summaries[sourceId] = summarizePoints(points);
    }
    return {
      dayNumber,
      time: Math.min(...dayHours.map((hour) => hour.time)),
      hours: dayHours,
      summaries,
      consensus: computeDayConsensus(dayHours, summaries, enabledSourceIds),
    };
  });
}
