import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton/IconButton';
import { PlaceTabs } from '../../components/PlaceTabs/PlaceTabs';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlaces } from '../../hooks/usePlaces';
import { selectPlace, usePlacesStore } from '../../store/placesStore';
import { EmptyStart } from '../EmptyStart/EmptyStart';
import { PlacePages } from './PlacePages';
import { styles } from './HomeScreen.styles';

export function HomeScreen() {
  const { translate } = useLocalizer();
  const { top } = useSafeAreaInsets();
  const places = usePlaces();
  const selectedPlaceId = usePlacesStore((state) => state.selectedPlaceId);
  const selectedPlace = places.find(({ id }) => id === selectedPlaceId) ?? places[0];
  if (!selectedPlace) return <EmptyStart />;

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.topBar}>
        <PlaceTabs places={places} selectedId={selectedPlace.id} onSelect={selectPlace} />
        <IconButton icon={List} label={translate('card.places')} onPress={() => router.navigate('/places')} />
        <IconButton
          icon={Settings}
          label={translate('card.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {/* The native pager tracks pages by index, so a changed list needs a new pager. */}
      <PlacePages
        key={places.map(({ id }) => id).join()}
        places={places}
        selectedIndex={places.indexOf(selectedPlace)}
      />
    </View>
  );
}
