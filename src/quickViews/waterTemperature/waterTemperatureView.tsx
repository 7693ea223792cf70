import WavesLadder from 'lucide-react-native/icons/waves-ladder';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const waterTemperatureView: QuickView = {
  id: 'waterTemperature',
  icon: WavesLadder,
  region: 'finland',
  Card: Scaffold,
  Detail: Scaffold,
};
