import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { selectPlace } from '../store/placesStore';

/** The target of a widget's link: selects the place, or the first one, and returns to the pager. */
export function PlaceLink({ placeId }: { placeId: string }) {
  useFocusEffect(
    useCallback(() => {
      selectPlace(placeId);
      router.dismissTo('/');
    }, [placeId]),
  );
  return null;
}
