import type { WeatherSymbol } from '../../domain/weatherSymbol';

// scripts/buildImages.ts draws these files.
const DAY_ASSETS: Record<WeatherSymbol, number> = {
  clear: require('../../../assets/symbols/clear.png'),
  mostlyClear: require('../../../assets/symbols/mostlyClear.png'),
  partlyCloudy: require('../../../assets/symbols/partlyCloudy.png'),
  cloudy: require('../../../assets/symbols/cloudy.png'),
  fog: require('../../../assets/symbols/fog.png'),
  lightRain: require('../../../assets/symbols/lightRain.png'),
  lightSnow: require('../../../assets/symbols/lightSnow.png'),
  rainShowers: require('../../../assets/symbols/rainShowers.png'),
  sleetShowers: require('../../../assets/symbols/sleetShowers.png'),
  snowShowers: require('../../../assets/symbols/snowShowers.png'),
  rain: require('../../../assets/symbols/rain.png'),
  sleet: require('../../../assets/symbols/sleet.png'),
  snow: require('../../../assets/symbols/snow.png'),
  heavyRain: require('../../../assets/symbols/heavyRain.png'),
  heavySnow: require('../../../assets/symbols/heavySnow.png'),
  freezingRain: require('../../../assets/symbols/freezingRain.png'),
  thunder: require('../../../assets/symbols/thunder.png'),
};

const NIGHT_ASSETS: Partial<Record<WeatherSymbol, number>> = {
  clear: require('../../../assets/symbols/clearNight.png'),
  mostlyClear: require('../../../assets/symbols/mostlyClearNight.png'),
  partlyCloudy: require('../../../assets/symbols/partlyCloudyNight.png'),
  rainShowers: require('../../../assets/symbols/rainShowersNight.png'),
  sleetShowers: require('../../../assets/symbols/sleetShowersNight.png'),
  snowShowers: require('../../../assets/symbols/snowShowersNight.png'),
};

export function getSymbolAsset(symbol: WeatherSymbol, isDaylight: boolean): number {
  return (isDaylight ? undefined : NIGHT_ASSETS[symbol]) ?? DAY_ASSETS[symbol];
}
