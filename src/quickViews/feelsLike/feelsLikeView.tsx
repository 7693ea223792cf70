import Thermometer from 'lucide-react-native/icons/thermometer';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const feelsLikeView: QuickView = {
  id: 'feelsLike',
  icon: Thermometer,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
