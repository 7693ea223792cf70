import Thermometer from 'lucide-react-native/icons/thermometer';

import type { QuickView } from '../QuickView';
import { FeelsLikeCard } from './FeelsLikeCard';
import { FeelsLikeDetail } from './FeelsLikeDetail';

export const feelsLikeView: QuickView = {
  id: 'feelsLike',
  icon: Thermometer,
  region: 'worldwide',
  Card: FeelsLikeCard,
  Detail: FeelsLikeDetail,
};
