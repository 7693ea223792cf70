import Droplets from 'lucide-react-native/icons/droplets';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const precipitationView: QuickView = {
  id: 'precipitation',
  icon: Droplets,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
