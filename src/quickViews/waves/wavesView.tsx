import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const wavesView: QuickView = {
  id: 'waves',
  icon: WavesHorizontal,
  region: 'finland',
  Card: Scaffold,
  Detail: Scaffold,
};
