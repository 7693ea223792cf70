import Leaf from 'lucide-react-native/icons/leaf';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const airQualityView: QuickView = {
  id: 'airQuality',
  icon: Leaf,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
