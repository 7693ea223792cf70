import CalendarRange from 'lucide-react-native/icons/calendar-range';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const longRangeView: QuickView = {
  id: 'longRange',
  icon: CalendarRange,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
