import Wind from 'lucide-react-native/icons/wind';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const windView: QuickView = {
  id: 'wind',
  icon: Wind,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
