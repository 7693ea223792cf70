import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getPagerPlaces, selectPlace, usePlacesStore } from '../store/placesStore';
import { resolveWidgetPlace } from './widgetPlace';

/** The target of a widget's link: selects the place, or the first one, and returns to the pager. */
export function PlaceLink({ placeId }: { placeId: string }) {
  useFocusEffect(
    useCallback(() => {
      const place = resolveWidgetPlace(getPagerPlaces(usePlacesStore.getState()), placeId);
      if (place) selectPlace(place.id);
      router.dismissTo('/');
    }, [placeId]),
  );
  return null;
}
