import {
  createPlace,
  findDuplicate,
  getAddRefusal,
  type AddRefusal,
  type Place,
  type PlaceCandidate,
} from '../domain/place';
import { createPersistedStore } from './createPersistedStore';
import { parsePlacesState, repairSelection, type PlacesState } from './parsePlacesState';
import { updateSettings, useSettingsStore } from './settingsStore';

export { findPlaceOrFirst, getPagerPlaces } from './parsePlacesState';

export const PLACES_STORAGE_KEY = 'kolme.places';

/** How long the user can undo a deletion. */
export const UNDO_DURATION_MS = 8000;

/** Keeps the stored and the new places, even beyond MAX_PLACE_COUNT. */
function mergeChanges(stored: PlacesState, changes: Partial<PlacesState>): PlacesState {
  const newPlaces = (changes.savedPlaces ?? []).filter((place) => !findDuplicate(stored.savedPlaces, place));
  return repairSelection({ ...stored, ...changes, savedPlaces: [...stored.savedPlaces, ...newPlaces] });
}

export const {
  useStore: usePlacesStore,
  load: loadPlaces,
  retry: retryPlaces,
} = createPersistedStore(PLACES_STORAGE_KEY, parsePlacesState, mergeChanges);

/** Every change goes through this function, so that `selectedPlaceId` always names a place. */
export function updatePlaces(changes: Partial<PlacesState>): void {
  usePlacesStore.setState((state) => repairSelection({ ...state, ...changes }));
}

function updatePlace(placeId: string, changes: Partial<Place>): void {
  const { savedPlaces, currentLocation } = usePlacesStore.getState();
  const applyChanges = (place: Place) => (place.id === placeId ? { ...place, ...changes } : place);
  updatePlaces({
    savedPlaces: savedPlaces.map(applyChanges),
    currentLocation: currentLocation && applyChanges(currentLocation),
  });
}

/** An unknown id selects the first place. */
export function selectPlace(selectedPlaceId: string): void {
  updatePlaces({ selectedPlaceId });
}

export function setPlaceQuickView(placeId: string, quickViewId: Place['quickViewId']): void {
  updatePlace(placeId, { quickViewId });
}

export function renamePlace(placeId: string, name: string): void {
  updatePlace(placeId, { name });
}

/** `placeIds` may be out of date: a place that it lacks moves to the end. */
export function reorderPlaces(placeIds: readonly string[]): void {
  const getIndex = ({ id }: Place) => (placeIds.includes(id) ? placeIds.indexOf(id) : placeIds.length);
  const savedPlaces = [...usePlacesStore.getState().savedPlaces];
  updatePlaces({ savedPlaces: savedPlaces.sort((left, right) => getIndex(left) - getIndex(right)) });
}

/** Returns null after saving and selecting `candidate`. */
export function addPlace(candidate: PlaceCandidate): AddRefusal | null {
  const { savedPlaces } = usePlacesStore.getState();
  const refusal = getAddRefusal(savedPlaces, candidate);
  if (refusal) return refusal;
  const now = Date.now();
  const id = `${now.toString(36)}-${Math.random().toString(36).slice(2, 8)}`;
  updatePlaces({ savedPlaces: [...savedPlaces, createPlace(id, candidate, now)], selectedPlaceId: id });
  return null;
}

/** The pager and the widget fall back to the first place. Returns the function that undoes the deletion. */
export function deletePlace(place: Place): () => void {
  const { savedPlaces, selectedPlaceId } = usePlacesStore.getState();
  const index = savedPlaces.findIndex(({ id }) => id === place.id);
  const isWidgetPlace = useSettingsStore.getState().widgetPlaceId === place.id;
  updatePlaces({ savedPlaces: savedPlaces.filter(({ id }) => id !== place.id) });
  if (isWidgetPlace) updateSettings({ widgetPlaceId: null });

  return () => {
    const places = usePlacesStore.getState().savedPlaces;
    if (index < 0 || findDuplicate(places, place)) return;
    updatePlaces({ savedPlaces: [...places.slice(0, index), place, ...places.slice(index)] });
    if (selectedPlaceId === place.id) selectPlace(place.id);
    if (isWidgetPlace) updateSettings({ widgetPlaceId: place.id });
  };
}
