import Gauge from 'lucide-react-native/icons/gauge';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const pressureView: QuickView = {
  id: 'pressure',
  icon: Gauge,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
