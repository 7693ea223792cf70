import { useLocalSearchParams } from 'expo-router';

import { PlaceLink } from '../../../widgets/PlaceLink';

export default function PlaceLinkRoute() {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return <PlaceLink placeId={placeId} />;
}
