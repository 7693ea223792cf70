import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue, useState } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { LocationHint } from '../../components/LocationHint/LocationHint';
import { GroupTitle } from '../../components/RowGroup/RowGroup';
import { SortableList } from '../../components/SortableList/SortableList';
import type { Place } from '../../domain/place';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalizer } from '../../hooks/useLocalizer';
import { deletePlace, reorderPlaces, usePlacesStore } from '../../store/placesStore';
import { colors, spacing } from '../../styles/tokens';
import { CurrentLocationRow } from './CurrentLocationRow';
import { describePlace } from './describePlace';
import { ListMessage } from './ListMessage';
import { styles } from './PlaceList.styles';
import { RenameDialog } from './RenameDialog';
import { SavedPlaceRow } from './SavedPlaceRow';
import { UndoBar, type Deletion } from './UndoBar';

/** The rows that fill a screen. The others mount after the first frame. */
const INITIAL_ROW_COUNT = 8;

export function PlaceList({ isEditing }: { isEditing: boolean }) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const savedPlaces = usePlacesStore((state) => state.savedPlaces);
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const [renamedPlace, setRenamedPlace] = useState<Place | null>(null);
  // Latest first. A double tap can delete the row that slides under the finger, so each one can be undone.
  const [deletions, setDeletions] = useState<Deletion[]>([]);
  const isOnline = useIsOnline();

  function deleteWithUndo(place: Place) {
    const message = translate('places.deleted', { name: place.name });
    setDeletions([{ message, undo: deletePlace(place) }, ...deletions]);
    AccessibilityInfo.announceForAccessibility(message);
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        <CurrentLocationRow />
        <LocationHint />
        {savedPlaces.length === 0 ? (
          <ListMessage
            icon={MapPinPlus}
            title={translate('places.noPlacesTitle')}
            message={translate('places.noPlaces')}
          />
        ) : (
          <>
            {!isOnline && <Banner icon={WifiOff} message={translate('places.offline')} />}
            <GroupTitle title={translate('places.saved')} />
            <SortableList
              items={savedPlaces.slice(0, rowCount)}
              getKey={({ id }) => id}
              getHandleLabel={({ name }) => translate('places.reorder', { name })}
              renderItem={(place, handle) => (
                <SavedPlaceRow
                  place={place}
                  description={describePlace(place, savedPlaces, localizer)}
                  handle={handle}
                  isEditing={isEditing}
                  onRename={() => setRenamedPlace(place)}
                  onDelete={() => deleteWithUndo(place)}
                />
              )}
              onReorder={(places) => reorderPlaces(places.map(({ id }) => id))}
              rowGap={spacing.sm}
              scrollViewRef={scrollViewRef}
            />
            <AppText variant="footnote" color={colors.textSecondary} align="center" style={styles.caption}>
              {translate('places.gestureHint')}
            </AppText>
          </>
        )}
      </Animated.ScrollView>
      <UndoBar deletions={deletions} onChange={setDeletions} />
      {renamedPlace && <RenameDialog place={renamedPlace} onClose={() => setRenamedPlace(null)} />}
    </>
  );
}
