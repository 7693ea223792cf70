import Sparkles from 'lucide-react-native/icons/sparkles';

import type { QuickView } from '../QuickView';
import { AuroraCard } from './AuroraCard';
import { AuroraDetail } from './AuroraDetail';

export const auroraView: QuickView = {
  id: 'aurora',
  icon: Sparkles,
  region: 'nordicBaltic',
  Card: AuroraCard,
  Detail: AuroraDetail,
};
