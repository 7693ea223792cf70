import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Banner } from '../../components/Banner/Banner';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { playSelectionHaptic } from '../../components/Touchable/playSelectionHaptic';
import { MAX_NAME_LENGTH, MAX_PLACE_COUNT, type AddRefusal, type PlaceCandidate } from '../../domain/place';
import { parseSearchInput } from '../../domain/searchInput';
import { useLocalizer } from '../../hooks/useLocalizer';
import { addPlace } from '../../store/placesStore';
import { CoordinatesResult } from './CoordinatesResult';
import { ListMessage } from './ListMessage';
import { NameResults } from './NameResults';
import { styles } from './PlaceSearch.styles';
import { showPlaceCard } from './showPlaceCard';

const MESSAGE_ICONS = { tooShort: Search, tooLong: SearchX, outOfRange: MapPinOff };

interface PlaceSearchProps {
  searchText: string;
  onEditList: () => void;
}

/** The results for `searchText`, and the reason when one of them cannot be added. */
export function PlaceSearch({ searchText, onEditList }: PlaceSearchProps) {
  const { translate } = useLocalizer();
  const [lastAttempt, setLastAttempt] = useState<{ searchText: string; refusal: AddRefusal }>();
  const refusal = lastAttempt?.searchText === searchText ? lastAttempt.refusal : null;
  const input = parseSearchInput(searchText);

  function describeRefusal(addRefusal: AddRefusal) {
    if (addRefusal.reason === 'limit') {
      return {
        message: translate('places.limit', { maxCount: MAX_PLACE_COUNT }),
        action: { label: translate('places.editList'), onPress: onEditList },
      };
    }
    const { id, name } = addRefusal.savedPlace;
    return {
      message: translate('places.duplicate', { name }),
      action: { label: translate('places.show'), onPress: () => showPlaceCard(id) },
    };
  }

  function showRefusal(addRefusal: AddRefusal) {
    setLastAttempt({ searchText, refusal: addRefusal });
    AccessibilityInfo.announceForAccessibility(describeRefusal(addRefusal).message);
  }

  function addCandidate(candidate: PlaceCandidate) {
    const addRefusal = addPlace(candidate);
    if (addRefusal) return showRefusal(addRefusal);
    playSelectionHaptic();
    router.dismissTo('/');
  }

  return (
    <>
      {refusal && (
        <View style={styles.refusal}>
          <Banner icon={Info} {...describeRefusal(refusal)} />
        </View>
      )}
      <ScrollContent keyboardDismissMode="on-drag">
        {input.kind === 'name' && <NameResults query={input.query} onAdd={addCandidate} />}
        {input.kind === 'coordinates' && (
          <CoordinatesResult
            key={searchText}
            coordinates={input.coordinates}
            onAdd={addCandidate}
            onRefusal={showRefusal}
          />
        )}
        {(input.kind === 'tooShort' || input.kind === 'tooLong' || input.kind === 'outOfRange') && (
          <ListMessage
            icon={MESSAGE_ICONS[input.kind]}
            title={input.kind === 'tooShort' ? undefined : translate(`places.search.${input.kind}Title`)}
            message={translate(`places.search.${input.kind}`, { maxLength: MAX_NAME_LENGTH })}
          />
        )}
      </ScrollContent>
    </>
  );
}
