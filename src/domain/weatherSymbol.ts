import { isPresent } from './numbers';

/** Ascending by severity. */
export const WEATHER_SYMBOLS = [
  'clear',
  'mostlyClear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'lightRain',
  'lightSnow',
  'rainShowers',
  'sleetShowers',
  'snowShowers',
  'rain',
  'sleet',
  'snow',
  'heavyRain',
  'heavySnow',
  'freezingRain',
  'thunder',
] as const;

export type WeatherSymbol = (typeof WEATHER_SYMBOLS)[number];

export type PrecipitationType = 'rain' | 'sleet' | 'snow';

/** The smallest hourly amount that counts as precipitation. */
export const MIN_PRECIPITATION_MM = 0.1;

const PRECIPITATION_TYPES: Partial<Record<WeatherSymbol, PrecipitationType>> = {
  lightRain: 'rain',
  rainShowers: 'rain',
  rain: 'rain',
  heavyRain: 'rain',
  freezingRain: 'rain',
  thunder: 'rain',
  sleetShowers: 'sleet',
  sleet: 'sleet',
  lightSnow: 'snow',
  snowShowers: 'snow',
  snow: 'snow',
  heavySnow: 'snow',
};

export function isWet(precipMm: number | null | undefined): boolean {
  return isPresent(precipMm) && precipMm >= MIN_PRECIPITATION_MM;
}

export function isPrecipitationSymbol(symbol: WeatherSymbol): boolean {
  return symbol in PRECIPITATION_TYPES;
}

/** The type that `symbol` names. A source can pair an amount with a dry symbol; `tempC` then decides. */
export function getPrecipitationType({
  symbol,
  tempC,
}: {
  symbol: WeatherSymbol;
  tempC: number;
}): PrecipitationType {
  return PRECIPITATION_TYPES[symbol] ?? (tempC <= 0 ? 'snow' : tempC <= 1.5 ? 'sleet' : 'rain');
}

export function getSkySymbol(cloudPct: number | null): WeatherSymbol {
  if (cloudPct === null || cloudPct >= 80) return 'cloudy';
  if (cloudPct >= 40) return 'partlyCloudy';
  return cloudPct >= 15 ? 'mostlyClear' : 'clear';
}

/**
 * The majority of up to three `symbols`, or the middle severity without one.
 * The result shows precipitation only when `precipMm` reaches MIN_PRECIPITATION_MM.
 */
export function selectConsensusSymbol(
  symbols: readonly WeatherSymbol[],
  precipMm: number,
  cloudPct: number | null,
): WeatherSymbol {
  const sorted = [...symbols].sort(
    (left, right) => WEATHER_SYMBOLS.indexOf(left) - WEATHER_SYMBOLS.indexOf(right),
  );
  // Among three sorted values a majority always includes the middle one.
  const middle = sorted[Math.floor(sorted.length / 2)] ?? 'cloudy';
  if (isPrecipitationSymbol(middle)) return isWet(precipMm) ? middle : getSkySymbol(cloudPct);
  const isTie = sorted.length === 2 && sorted[0] !== sorted[1];
  return isTie ? getSkySymbol(cloudPct) : middle;
}
