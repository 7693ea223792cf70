import { useLocalSearchParams } from 'expo-router';

import { PlaceRoute } from '../../../../components/PlaceRoute/PlaceRoute';
import { QuickViewScreen } from '../../../../screens/QuickView/QuickViewScreen';

export default function QuickViewRoute() {
  const { viewId } = useLocalSearchParams<{ viewId: string }>();
  return <PlaceRoute>{(place) => <QuickViewScreen place={place} viewId={viewId} />}</PlaceRoute>;
}
