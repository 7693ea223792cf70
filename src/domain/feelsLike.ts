import type { HourPoint } from './forecast';

type FeelsLikeInput = Pick<HourPoint, 'tempC' | 'windMs' | 'humidityPct'>;

/** Wind has no effect at this air temperature. */
const BODY_TEMP_C = 37;
const WIND_CHILL_FIT_C = 15;
/** Humidity has no effect at or below this air temperature, nor at REFERENCE_HUMIDITY_PCT. */
const SIMMER_MIN_TEMP_C = 14.5;
const REFERENCE_HUMIDITY_PCT = 50;

/** The wind chill term: a fit of the Canadian wind chill index that is 0 in calm air. */
export function computeWindEffectC({ tempC, windMs }: FeelsLikeInput): number {
  return (WIND_CHILL_FIT_C / BODY_TEMP_C) * ((windMs + 1) ** 0.16 - 1) * (tempC - BODY_TEMP_C);
}

/** The humidity term: the summer simmer index minus `tempC`. */
export function computeHumidityEffectC({ tempC, humidityPct }: FeelsLikeInput): number {
  if (tempC <= SIMMER_MIN_TEMP_C) return 0;
  const dryness = 0.55 * (1 - humidityPct / 100);
  const referenceDryness = 0.55 * (1 - REFERENCE_HUMIDITY_PCT / 100);
  return ((referenceDryness - dryness) * (1.8 * tempC - 26)) / (1.8 * (1 - referenceDryness));
}

/** The Finnish Meteorological Institute's feels-like temperature, without its solar radiation term. */
export function computeFeelsLikeC(weather: FeelsLikeInput): number {
  return weather.tempC + computeWindEffectC(weather) + computeHumidityEffectC(weather);
}

/** The reported dew point, or the Magnus approximation when `dewPointC` is null. Never above `tempC`. */
export function resolveDewPointC({
  tempC,
  humidityPct,
  dewPointC,
}: Pick<HourPoint, 'tempC' | 'humidityPct' | 'dewPointC'>): number {
  const gamma = Math.log(Math.max(1, humidityPct) / 100) + (17.62 * tempC) / (243.12 + tempC);
  return Math.min(tempC, dewPointC ?? (243.12 * gamma) / (17.62 - gamma));
}
