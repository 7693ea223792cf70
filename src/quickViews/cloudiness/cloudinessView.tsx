import Cloud from 'lucide-react-native/icons/cloud';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const cloudinessView: QuickView = {
  id: 'cloudiness',
  icon: Cloud,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
