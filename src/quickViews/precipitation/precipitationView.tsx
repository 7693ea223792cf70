import Droplets from 'lucide-react-native/icons/droplets';

import { WeatherSymbolImage } from '../../components/WeatherSymbolImage/WeatherSymbolImage';
import { getMainType } from '../../domain/days';
import { getSkySymbol, isWet } from '../../domain/weatherSymbol';
import { createCurveView } from '../curves/createCurveView';
import type { CurvePictureProps } from '../curves/CurveViewOptions';
import { precipitationCurve } from './precipitationCurve';
import { PrecipitationTotals } from './PrecipitationTotals';

function TypePicture({ value, sample: { hours }, context, size }: CurvePictureProps) {
  const middleHour = hours[Math.floor(hours.length / 2)];
  const symbol = isWet(value)
    ? getMainType(hours, context.forecast.enabledSourceIds)
    : getSkySymbol(middleHour?.consensus?.cloudPct ?? null);
  return <WeatherSymbolImage symbol={symbol} isDaylight={middleHour?.isDaylight ?? true} size={size} />;
}

export const precipitationView = createCurveView({
  curve: precipitationCurve,
  icon: Droplets,
  Picture: TypePicture,
  RangeSection: PrecipitationTotals,
});
