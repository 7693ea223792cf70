import { useLocalSearchParams } from 'expo-router';

import { PlacesScreen } from '../screens/Places/PlacesScreen';

export default function PlacesRoute() {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  return <PlacesScreen focusesSearch={focus === 'search'} />;
}
