import { useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';

import { LocalizerProvider } from '../../components/LocalizerProvider/LocalizerProvider';
import type { Place } from '../../domain/place';
import { IsShownContext } from '../../hooks/useRemoteData';
import { useServices } from '../../services/ServicesContext';
import { selectPlace } from '../../store/placesStore';
import { PlaceCard } from './PlaceCard';
import { styles } from './PlacePages.styles';

/** Lets the first card read its cache and send its requests before its neighbours mount. */
const START_DELAY_MS = 300;

interface PlacePagesProps {
  places: readonly Place[];
  selectedIndex: number;
}

/** The pager, with only the visible card and its neighbours mounted. */
export function PlacePages({ places, selectedIndex }: PlacePagesProps) {
  const { PlacePager } = useServices().components;
  const [hasStarted, setHasStarted] = useState(false);
  // The neighbours mount in a later, interruptible render.
  const settledIndex = useDeferredValue(hasStarted ? selectedIndex : -Infinity);

  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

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
