import type { ImageProps } from '@expo/ui/swift-ui';

import type { WeatherSymbol } from '../../domain/weatherSymbol';
import type { WidgetHour } from '../TimelineEntry';

export type SystemSymbol = NonNullable<ImageProps['systemName']>;

/** iOS widgets draw SF Symbols: a timeline holds about 300 pictures, and the extension has little memory. */
const SYSTEM_SYMBOLS: Record<WeatherSymbol, { day: SystemSymbol; night?: SystemSymbol }> = {
  clear: { day: 'sun.max.fill', night: 'moon.stars.fill' },
  mostlyClear: { day: 'sun.min.fill', night: 'moon.fill' },
  partlyCloudy: { day: 'cloud.sun.fill', night: 'cloud.moon.fill' },
  cloudy: { day: 'cloud.fill' },
  fog: { day: 'cloud.fog.fill' },
  lightRain: { day: 'cloud.drizzle.fill' },
  lightSnow: { day: 'cloud.snow.fill' },
  rainShowers: { day: 'cloud.sun.rain.fill', night: 'cloud.moon.rain.fill' },
  sleetShowers: { day: 'cloud.sleet.fill' },
  snowShowers: { day: 'cloud.snow.fill' },
  rain: { day: 'cloud.rain.fill' },
  sleet: { day: 'cloud.sleet.fill' },
  snow: { day: 'cloud.snow.fill' },
  heavyRain: { day: 'cloud.heavyrain.fill' },
  heavySnow: { day: 'snowflake' },
  freezingRain: { day: 'cloud.sleet.fill' },
  thunder: { day: 'cloud.bolt.rain.fill' },
};

export function getSystemSymbol({
  symbol,
  isDaylight,
}: Pick<WidgetHour, 'symbol' | 'isDaylight'>): SystemSymbol {
  const { day, night = day } = SYSTEM_SYMBOLS[symbol];
  return isDaylight ? day : night;
}
