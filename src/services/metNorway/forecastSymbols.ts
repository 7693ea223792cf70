import type { WeatherSymbol } from '../../domain/weatherSymbol';

const SYMBOLS_BY_CODE = new Map<string, WeatherSymbol>([
  ['clearsky', 'clear'],
  ['fair', 'mostlyClear'],
  ['partlycloudy', 'partlyCloudy'],
  ['cloudy', 'cloudy'],
  ['fog', 'fog'],
  ['lightrain', 'lightRain'],
  ['rain', 'rain'],
  ['heavyrain', 'heavyRain'],
  ['lightrainshowers', 'rainShowers'],
  ['rainshowers', 'rainShowers'],
  ['heavyrainshowers', 'heavyRain'],
  ['lightsleet', 'sleet'],
  ['sleet', 'sleet'],
  ['heavysleet', 'sleet'],
  ['lightsleetshowers', 'sleetShowers'],
  ['sleetshowers', 'sleetShowers'],
  ['heavysleetshowers', 'sleet'],
  ['lightsnow', 'lightSnow'],
  ['snow', 'snow'],
  ['heavysnow', 'heavySnow'],
  ['lightsnowshowers', 'snowShowers'],
  ['snowshowers', 'snowShowers'],
  ['heavysnowshowers', 'heavySnow'],
]);

/** `symbolCode` is, for example, "fair_night" or "heavysnowshowersandthunder_day". */
export function mapSymbolCode(symbolCode: unknown): WeatherSymbol | undefined {
  if (typeof symbolCode !== 'string') return undefined;
  const [baseCode = ''] = symbolCode.split('_');
  return baseCode.endsWith('andthunder') ? 'thunder' : SYMBOLS_BY_CODE.get(baseCode);
}
