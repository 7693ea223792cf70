import CalendarRange from 'lucide-react-native/icons/calendar-range';

import type { QuickView } from '../QuickView';
import { LongRangeCard } from './LongRangeCard';
import { LongRangeDetail } from './LongRangeDetail';

export const longRangeView: QuickView = {
  id: 'longRange',
  icon: CalendarRange,
  region: 'worldwide',
  Card: LongRangeCard,
  Detail: LongRangeDetail,
};
