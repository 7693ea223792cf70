import Radar from 'lucide-react-native/icons/radar';

import type { QuickView } from '../QuickView';
import { RadarCard } from './RadarCard';
import { RadarDetail } from './RadarDetail';

export const radarView: QuickView = {
  id: 'radar',
  icon: Radar,
  region: 'finland',
  Card: RadarCard,
  Detail: RadarDetail,
};
