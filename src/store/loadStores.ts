import { usePlacesStore } from './placesStore';
import { useSettingsStore } from './settingsStore';

/** Replaces the places and settings in memory with the stored ones. */
export async function loadStores(): Promise<void> {
  await Promise.all([usePlacesStore.persist.rehydrate(), useSettingsStore.persist.rehydrate()]);
}
