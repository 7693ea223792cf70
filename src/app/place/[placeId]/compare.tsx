import { useLocalSearchParams } from 'expo-router';

import { PlaceRoute } from '../../../components/PlaceRoute/PlaceRoute';
import { CompareScreen } from '../../../screens/Compare/CompareScreen';

export default function CompareRoute() {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <PlaceRoute>{(place) => <CompareScreen place={place} initialDayNumber={Number(day)} />}</PlaceRoute>;
}
