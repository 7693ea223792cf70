import Flower2 from 'lucide-react-native/icons/flower-2';

import type { QuickView } from '../QuickView';
import { PollenCard } from './PollenCard';
import { PollenDetail } from './PollenDetail';

export const pollenView: QuickView = {
  id: 'pollen',
  icon: Flower2,
  region: 'finland',
  Card: PollenCard,
  Detail: PollenDetail,
};
