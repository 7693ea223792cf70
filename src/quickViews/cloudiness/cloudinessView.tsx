import Cloud from 'lucide-react-native/icons/cloud';

import { WeatherSymbolImage } from '../../components/WeatherSymbolImage/WeatherSymbolImage';
import { getSkySymbol } from '../../domain/weatherSymbol';
import { createCurveView } from '../curves/createCurveView';
import type { CurvePictureProps } from '../curves/CurveViewOptions';
import { cloudinessCurve } from './cloudinessCurve';

function SkyPicture({ value, sample, size }: CurvePictureProps) {
  const isDaylight = sample.hours.some((hour) => hour.isDaylight);
  return <WeatherSymbolImage symbol={getSkySymbol(value)} isDaylight={isDaylight} size={size} />;
}

export const cloudinessView = createCurveView({ curve: cloudinessCurve, icon: Cloud, Picture: SkyPicture });
