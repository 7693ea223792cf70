import Sun from 'lucide-react-native/icons/sun';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const uvIndexView: QuickView = {
  id: 'uvIndex',
  icon: Sun,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
