import Snowflake from 'lucide-react-native/icons/snowflake';

import { QuickViewCard } from '../frame/QuickViewCard';
import type { QuickView } from '../QuickView';

function Scaffold() {
  return <QuickViewCard remoteData={{ status: 'loading' }} getContent={() => ({ emptyMessage: '' })} />;
}

export const frostView: QuickView = {
  id: 'frost',
  icon: Snowflake,
  region: 'worldwide',
  Card: Scaffold,
  Detail: Scaffold,
};
