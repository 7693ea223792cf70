import MountainSnow from 'lucide-react-native/icons/mountain-snow';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const snowDepthView: QuickView = {
  id: 'snowDepth',
  icon: MountainSnow,
  region: 'finland',
  Card: Scaffold,
  Detail: Scaffold,
};
