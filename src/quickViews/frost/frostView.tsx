import Snowflake from 'lucide-react-native/icons/snowflake';

import type { QuickView } from '../QuickView';
import { FrostCard } from './FrostCard';
import { FrostDetail } from './FrostDetail';

export const frostView: QuickView = {
  id: 'frost',
  icon: Snowflake,
  region: 'worldwide',
  Card: FrostCard,
  Detail: FrostDetail,
};
