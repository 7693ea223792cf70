import type { HourPoint } from '../../domain/forecast';
import { HOUR_MS } from '../../domain/time';
import { createHourPoint, readTemperature } from '../forecastPoints';
import type { Period, TimeseriesEntry } from './forecastSchema';
import { mapSymbolCode } from './forecastSymbols';

const STEP_HOUR_COUNT = 6;
const MIDDLE_HOUR_INDEX = 3;

/** The instant values of `entry`, with the symbol and the whole precipitation of `period`. */
function mapEntry(entry: TimeseriesEntry, period: Period, gustMs?: unknown): HourPoint | null {
  const { details } = entry.data.instant;
  return createHourPoint({
    time: Date.parse(entry.time),
    tempC: details.air_temperature,
    precipMm: period.details?.precipitation_amount,
    windMs: details.wind_speed,
    gustMs,
    windDirectionDeg: details.wind_from_direction,
    humidityPct: details.relative_humidity,
    pressureHpa: details.air_pressure_at_sea_level,
    cloudPct: details.cloud_area_fraction,
    dewPointC: details.dew_point_temperature,
    symbol: mapSymbolCode(period.summary?.symbol_code),
  });
}

function interpolateValue(start: number | null, end: number | null, fraction: number): number | null {
  return start === null || end === null ? null : start + (end - start) * fraction;
}

/** Turns through the smaller angle: from 350° to 10° the wind passes north. */
function interpolateDirection(start: number | null, end: number | null, fraction: number): number | null {
  if (start === null || end === null) return null;
  const turnDeg = ((end - start + 540) % 360) - 180;
  return (start + turnDeg * fraction + 360) % 360;
}

/** The hours of a 6-hour step: instant values linearly, precipitation evenly. */
function expandStep(entry: TimeseriesEntry, nextEntry: TimeseriesEntry, step: Period): HourPoint[] {
  const start = mapEntry(entry, step);
  const end = mapEntry(nextEntry, step);
  if (!start || !end) return [];

  const points: HourPoint[] = [];
  const spanHours = (end.time - start.time) / HOUR_MS;
  for (let hourIndex = 0; hourIndex < Math.min(spanHours, STEP_HOUR_COUNT); hourIndex += 1) {
    const fraction = hourIndex / spanHours;
    const point = createHourPoint({
      time: start.time + hourIndex * HOUR_MS,
      tempC: interpolateValue(start.tempC, end.tempC, fraction),
      precipMm: start.precipMm / STEP_HOUR_COUNT,
      windMs: interpolateValue(start.windMs, end.windMs, fraction),
      windDirectionDeg: interpolateDirection(start.windDirectionDeg, end.windDirectionDeg, fraction),
      humidityPct: interpolateValue(start.humidityPct, end.humidityPct, fraction),
      pressureHpa: interpolateValue(start.pressureHpa, end.pressureHpa, fraction),
      cloudPct: interpolateValue(start.cloudPct, end.cloudPct, fraction),
      dewPointC: interpolateValue(start.dewPointC, end.dewPointC, fraction),
      symbol: start.symbol,
    });
    if (!point) continue;
    point.isInterpolated = true;
    if (hourIndex === MIDDLE_HOUR_INDEX) {
      point.stepMinC = readTemperature(step.details?.air_temperature_min) ?? undefined;
      point.stepMaxC = readTemperature(step.details?.air_temperature_max) ?? undefined;
    }
    points.push(point);
  }
  return points;
}

export function mapTimeseries(timeseries: readonly TimeseriesEntry[]): (HourPoint | null)[] {
  return timeseries.flatMap((entry, entryIndex) => {
    const { next_1_hours: hour, next_6_hours: step } = entry.data;
    const nextEntry = timeseries[entryIndex + 1];
    // A gust is stamped at the end of its hour; precipitation and symbol are stamped at the start.
    if (hour) return mapEntry(entry, hour, nextEntry?.data.instant.details.wind_speed_of_gust);
    return step && nextEntry ? expandStep(entry, nextEntry, step) : [];
  });
}
