import Eye from 'lucide-react-native/icons/eye';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const visibilityView: QuickView = {
  id: 'visibility',
  icon: Eye,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
