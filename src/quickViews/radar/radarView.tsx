import Radar from 'lucide-react-native/icons/radar';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const radarView: QuickView = {
  id: 'radar',
  icon: Radar,
  region: 'finland',
  Card: Scaffold,
  Detail: Scaffold,
};
