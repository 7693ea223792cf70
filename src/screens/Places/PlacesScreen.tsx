import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Screen } from '../../components/Screen/Screen';
import { Touchable } from '../../components/Touchable/Touchable';
import { MAX_PLACE_COUNT } from '../../domain/place';
import { parseSearchInput } from '../../domain/searchInput';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlacesStore } from '../../store/placesStore';
import { colors } from '../../styles/tokens';
import { PlaceList } from './PlaceList';
import { PlaceSearch } from './PlaceSearch';
import { styles } from './PlacesScreen.styles';
import { SearchField } from './SearchField';

export function PlacesScreen({ focusesSearch }: { focusesSearch: boolean }) {
  const { translate } = useLocalizer();
  const placeCount = usePlacesStore((state) => state.savedPlaces.length);
  const [searchText, setSearchText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const isSearching = parseSearchInput(searchText).kind !== 'empty';

  function editList() {
    Keyboard.dismiss();
    setSearchText('');
    setIsEditing(true);
  }

  const editButton = (
    <Touchable onPress={() => setIsEditing(!isEditing)} style={styles.editButton}>
      <AppText variant="label" weight="bold" color={colors.link}>
        {translate(isEditing ? 'places.done' : 'places.edit')}
      </AppText>
    </Touchable>
  );

  return (
    <Screen
      title={translate('places.title')}
      subtitle={translate('places.placeCount', { placeCount, maxCount: MAX_PLACE_COUNT })}
      headerAction={placeCount > 0 && !isSearching && editButton}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <SearchField text={searchText} onChangeText={setSearchText} autoFocus={focusesSearch} />
        {isSearching ? (
          <PlaceSearch searchText={searchText} onEditList={editList} />
        ) : (
          <PlaceList isEditing={isEditing} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
