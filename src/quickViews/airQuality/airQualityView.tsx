import Leaf from 'lucide-react-native/icons/leaf';

import type { QuickView } from '../QuickView';
import { AirQualityCard } from './AirQualityCard';
import { AirQualityDetail } from './AirQualityDetail';

export const airQualityView: QuickView = {
  id: 'airQuality',
  icon: Leaf,
  region: 'worldwide',
  Card: AirQualityCard,
  Detail: AirQualityDetail,
};
