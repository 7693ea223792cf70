import { resetPositioningStore } from './positioningStore';
import { loadPlaces, retryPlaces } from './placesStore';
import { loadSettings, retrySettings } from './settingsStore';

/** Replaces the places and settings in memory with the stored ones. Never rejects. */
export async function loadStores(): Promise<void> {
  resetPositioningStore();
  await Promise.all([loadPlaces(), loadSettings()]);
}

/** Repeats each read and write that has failed. */
export async function retryStorage(): Promise<void> {
  await Promise.all([retryPlaces(), retrySettings()]);
}
