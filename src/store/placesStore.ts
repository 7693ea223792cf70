import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Place } from '../domain/place';

export const PLACES_STORAGE_KEY = 'kolme.places';

export interface PlacesState {
  /** In the user's order. */
  savedPlaces: Place[];
  /** null while the current location is off, denied or not yet known. */
  currentLocation: Place | null;
  selectedPlaceId: string | null;
}

const DEFAULT_PLACES_STATE: PlacesState = { savedPlaces: [], currentLocation: null, selectedPlaceId: null };

export const usePlacesStore = create<PlacesState>()(
  persist(() => DEFAULT_PLACES_STATE, {
    name: PLACES_STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => ({ ...DEFAULT_PLACES_STATE, ...(stored as PlacesState | undefined) }),
  }),
);

/** The places in pager order. */
export function getPagerPlaces({ currentLocation, savedPlaces }: PlacesState): Place[] {
  return currentLocation ? [currentLocation, ...savedPlaces] : savedPlaces;
}

export function selectPlace(selectedPlaceId: string): void {
  usePlacesStore.setState({ selectedPlaceId });
}

export function setPlaceQuickView(placeId: string, quickViewId: Place['quickViewId']): void {
  const updatePlace = (place: Place) => (place.id === placeId ? { ...place, quickViewId } : place);
  usePlacesStore.setState(({ savedPlaces, currentLocation }) => ({
    savedPlaces: savedPlaces.map(updatePlace),
    currentLocation: currentLocation && updatePlace(currentLocation),
  }));
}
