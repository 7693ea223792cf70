import Radiation from 'lucide-react-native/icons/radiation';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const radiationView: QuickView = {
  id: 'radiation',
  icon: Radiation,
  region: 'finland',
  Card: Scaffold,
  Detail: Scaffold,
};
