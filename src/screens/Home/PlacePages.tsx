import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { LocalizerProvider } from '../../components/LocalizerProvider/LocalizerProvider';
import type { Place } from '../../domain/place';
import { IsShownContext } from '../../hooks/useRemoteData';
import { useServices } from '../../services/ServicesContext';
import { selectPlace } from '../../store/placesStore';
import { PlaceCard } from './PlaceCard';
import { styles } from './PlacePages.styles';

interface PlacePagesProps {
  places: readonly Place[];
  selectedIndex: number;
}

/** The pager, with only the visible card and its neighbours mounted. */
export function PlacePages({ places, selectedIndex }: PlacePagesProps) {
  const { PlacePager } = useServices().components;
  // The neighbours mount in a later, interruptible render, so the visible card appears and loads first.
  const settledIndex = useDeferredValue(selectedIndex, -Infinity);

  function selectIndex(index: number) {
    const place = places[index];
    if (place) selectPlace(place.id);
  }

  return (
    <PlacePager selectedIndex={selectedIndex} onSelect={selectIndex}>
      {places.map((place, index) => {
        const isShown = index === selectedIndex;
        return (
          <View key={place.id} collapsable={false} aria-hidden={!isShown} style={styles.page}>
            {(isShown || Math.abs(index - settledIndex) <= 1) && (
              <IsShownContext value={isShown}>
                <LocalizerProvider timeZone={place.timeZone}>
                  <PlaceCard place={place} />
                </LocalizerProvider>
              </IsShownContext>
            )}
          </View>
        );
      })}
    </PlacePager>
  );
}
