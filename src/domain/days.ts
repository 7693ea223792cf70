import { greatest, group, rollups } from 'd3-array';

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
import { getSkySymbol, isPrecipitationSymbol, type WeatherSymbol } from './weatherSymbol';

/** With fewer hours a source's minimum and maximum are not comparable with those of a whole day. */
const MIN_COVERED_HOUR_COUNT = 18;
const WET_DAY_MIN_MM = 0.5;

function getSourcePoints(hours: readonly ForecastHour[], sourceId: SourceId): HourPoint[] {
  return hours.map((hour) => hour.points[sourceId]).filter(isPresent);
}

function summarizePoints(points: readonly HourPoint[]): DaySummary {
  return {
    minC: Math.min(...points.map((point) => Math.min(point.tempC, point.stepMinC ?? Infinity))),
    maxC: Math.max(...points.map((point) => Math.max(point.tempC, point.stepMaxC ?? -Infinity))),
    precipMm: roundTo(computeSum(points.map((point) => point.precipMm)), 2),
  };
}

/** The symbol that brings most of the precipitation on a wet day, otherwise the daytime sky. */
function selectDaySymbol(
  hours: readonly ForecastHour[],
  sourceIds: readonly SourceId[],
  precipMm: number,
): WeatherSymbol {
  if (precipMm >= WET_DAY_MIN_MM) {
    const wetPoints = sourceIds
      .flatMap((sourceId) => getSourcePoints(hours, sourceId))
      .filter((point) => isPrecipitationSymbol(point.symbol));
    const totals = rollups(
      wetPoints,
      (points) => computeSum(points.map((point) => point.precipMm)),
      (point) => point.symbol,
    );
    const wettest = greatest(totals, ([, totalMm]) => totalMm);
    if (wettest) return wettest[0];
  }
  const daylightHours = hours.filter((hour) => hour.isDaylight);
  const cloudValues = (daylightHours.length > 0 ? daylightHours : hours)
    .map((hour) => hour.consensus?.cloudPct)
    .filter(isPresent);
  return getSkySymbol(cloudValues.length > 0 ? computeMean(cloudValues) : null);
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
      const points = getSourcePoints(dayHours, sourceId);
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
