import SunMoon from 'lucide-react-native/icons/sun-moon';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const sunMoonView: QuickView = {
  id: 'sunMoon',
  icon: SunMoon,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
