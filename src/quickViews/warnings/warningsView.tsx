import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const warningsView: QuickView = {
  id: 'warnings',
  icon: TriangleAlert,
  region: 'finland',
  Card: Scaffold,
  Detail: Scaffold,
};
