import Flower2 from 'lucide-react-native/icons/flower-2';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const pollenView: QuickView = {
  id: 'pollen',
  icon: Flower2,
  region: 'finland',
  Card: Scaffold,
  Detail: Scaffold,
};
