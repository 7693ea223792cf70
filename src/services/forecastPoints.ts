import type { HourPoint, SourceForecast } from '../domain/forecast';
import { isPresent } from '../domain/numbers';
import { MAX_HOUR_COUNT } from '../domain/placeForecast';
import { floorToHour, HOUR_MS } from '../domain/time';
import type { WeatherSymbol } from '../domain/weatherSymbol';
import { ProviderError } from './http/ProviderError';

/** A model's rounding can leave a value just outside its range, such as -0.1 mm. */
const RANGE_TOLERANCE = 0.5;

/** The reader rounds a value, and returns null for one that is not a physically possible number. */
function createValueReader(minimum: number, maximum: number, decimalCount: number) {
  const factor = 10 ** decimalCount;
  return function readValue(value: unknown): number | null {
    if (typeof value !== 'number' || Number.isNaN(value)) return null;
    if (value <= minimum) return value > minimum - RANGE_TOLERANCE ? minimum : null;
    if (value >= maximum) return value < maximum + RANGE_TOLERANCE ? maximum : null;
    // Adding 0 turns -0 into 0.
    return Math.round(value * factor) / factor + 0;
  };
}

export const readTemperature = createValueReader(-100, 65, 1);
// An amount that is spread over 6 hours needs 3 decimals to add up again.
const readPrecipitation = createValueReader(0, 400, 3);
const readWindSpeed = createValueReader(0, 120, 1);
const readDirection = createValueReader(0, 360, 0);
const readPercentage = createValueReader(0, 100, 0);
const readPressure = createValueReader(850, 1100, 1);
const readVisibility = createValueReader(0, 500_000, 0);

type NumberField = Exclude<keyof HourPoint, 'time' | 'symbol' | 'isInterpolated' | 'stepMinC' | 'stepMaxC'>;

/** One hour as a provider sent it. */
type RawHour = Partial<Record<NumberField, unknown>> & { time: number; symbol: WeatherSymbol | undefined };

/** null when a required value is missing or impossible. */
export function createHourPoint(hour: RawHour): HourPoint | null {
  const tempC = readTemperature(hour.tempC);
  const precipMm = readPrecipitation(hour.precipMm);
  const windMs = readWindSpeed(hour.windMs);
  const humidityPct = readPercentage(hour.humidityPct);
  if (tempC === null || precipMm === null || windMs === null || humidityPct === null || !hour.symbol) {
    return null;
  }
  return {
    time: hour.time,
    tempC,
    precipMm,
    windMs,
    gustMs: readWindSpeed(hour.gustMs),
    windDirectionDeg: readDirection(hour.windDirectionDeg),
    humidityPct,
    pressureHpa: readPressure(hour.pressureHpa),
    cloudPct: readPercentage(hour.cloudPct),
    visibilityM: readVisibility(hour.visibilityM),
    dewPointC: readTemperature(hour.dewPointC),
    symbol: hour.symbol,
  };
}

/**
 * Keeps the whole hours from the current one to the end of the forecast range, in ascending order.
 * Of two `points` with the same time the first is kept. Throws a ProviderError when none remains.
 */
export function createSourceForecast(points: readonly (HourPoint | null)[], now: number): SourceForecast {
  const firstTime = floorToHour(now);
  const pointsByHour = new Array<HourPoint | undefined>(MAX_HOUR_COUNT);
  for (const point of points) {
    if (!point) continue;
    const hourIndex = (point.time - firstTime) / HOUR_MS;
    if (Number.isInteger(hourIndex) && hourIndex >= 0 && hourIndex < MAX_HOUR_COUNT) {
      pointsByHour[hourIndex] ??= point;
    }
  }
  const keptPoints = pointsByHour.filter(isPresent);
  if (keptPoints.length === 0) {
    throw new ProviderError('noData', 'The response has no complete hour from the current one on.');
  }
  return { fetchedAt: now, isCovered: true, points: keptPoints };
}
