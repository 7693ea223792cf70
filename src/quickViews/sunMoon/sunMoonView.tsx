import SunMoon from 'lucide-react-native/icons/sun-moon';

import type { QuickView } from '../QuickView';
import { SunMoonCard } from './SunMoonCard';
import { SunMoonDetail } from './SunMoonDetail';

export const sunMoonView: QuickView = {
  id: 'sunMoon',
  icon: SunMoon,
  region: 'worldwide',
  Card: SunMoonCard,
  Detail: SunMoonDetail,
};
