import { Image } from 'expo-image';

import type { WeatherSymbol } from '../../domain/weatherSymbol';
import { getSymbolAsset } from './symbolAssets';

interface WeatherSymbolImageProps {
  symbol: WeatherSymbol;
  isDaylight: boolean;
  size: number;
}

/** Decorative: the enclosing element's spoken label names the weather. */
export function WeatherSymbolImage({ symbol, isDaylight, size }: WeatherSymbolImageProps) {
  return (
    <Image
      source={getSymbolAsset(symbol, isDaylight)}
      accessible={false}
      alt=""
      style={{ width: size, height: size }}
    />
  );
}
