import Sparkles from 'lucide-react-native/icons/sparkles';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const auroraView: QuickView = {
  id: 'aurora',
  icon: Sparkles,
  region: 'nordicBaltic',
  Card: Scaffold,
  Detail: Scaffold,
};
