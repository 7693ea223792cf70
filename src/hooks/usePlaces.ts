import { useShallow } from 'zustand/react/shallow';

import type { Place } from '../domain/place';
import { getPagerPlaces, usePlacesStore } from '../store/placesStore';

/** The places in pager order: the current location first. */
export function usePlaces(): Place[] {
  return usePlacesStore(useShallow(getPagerPlaces));
}
