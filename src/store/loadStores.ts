import { useStorageFailureStore } from './createPersistedStore';
import { resetLocationStore } from './locationStore';
import { arePlacesLoaded, insertPlace, PLACES_STORAGE_KEY, savePlaces, usePlacesStore } from './placesStore';
import { saveSettings, SETTINGS_STORAGE_KEY, useSettingsStore } from './settingsStore';

/** Replaces the places and settings in memory with the stored ones. Never rejects. */
export async function loadStores(): Promise<void> {
  resetLocationStore();
  await Promise.all([usePlacesStore.persist.rehydrate(), useSettingsStore.persist.rehydrate()]);
}

/** Keeps the places that were added while the stored ones could not be read. */
async function reloadPlaces(): Promise<void> {
  const unsavedState = usePlacesStore.getState();
  await usePlacesStore.persist.rehydrate();
  if (arePlacesLoaded()) unsavedState.savedPlaces.forEach((place) => insertPlace(place));
  else usePlacesStore.setState(unsavedState);
}

/** Repeats each read and write that has failed. */
export async function retryStorage(): Promise<void> {
  const failures = useStorageFailureStore.getState();
  if (failures[PLACES_STORAGE_KEY] === 'readFailed') await reloadPlaces();
  if (failures[PLACES_STORAGE_KEY] === 'writeFailed') await savePlaces();
  if (failures[SETTINGS_STORAGE_KEY] === 'readFailed') await useSettingsStore.persist.rehydrate();
  if (failures[SETTINGS_STORAGE_KEY] === 'writeFailed') await saveSettings();
}
