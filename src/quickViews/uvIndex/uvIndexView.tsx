import Sun from 'lucide-react-native/icons/sun';

import type { QuickView } from '../QuickView';
import { UvIndexCard } from './UvIndexCard';
import { UvIndexDetail } from './UvIndexDetail';

export const uvIndexView: QuickView = {
  id: 'uvIndex',
  icon: Sun,
  region: 'worldwide',
  Card: UvIndexCard,
  Detail: UvIndexDetail,
};
