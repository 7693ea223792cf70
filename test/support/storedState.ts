import AsyncStorage from '@react-native-async-storage/async-storage';

import { TAMPERE } from '../../dev/samplePlaces';
import { serializeStoreState } from '../../dev/serializeStoreState';
import { useStorageFailureStore } from '../../src/store/createPersistedStore';
import { loadStores } from '../../src/store/loadStores';
import { PLACES_STORAGE_KEY, usePlacesStore } from '../../src/store/placesStore';
import { SETTINGS_STORAGE_KEY } from '../../src/store/settingsStore';
import { readStoredEntries } from './storageMock';

export const TAMPERE_TEXT = serializeStoreState({ savedPlaces: [TAMPERE] });

export async function loadText(text: string, key = PLACES_STORAGE_KEY) {
  await AsyncStorage.setItem(key, text);
  const load = loadStores();
  await jest.advanceTimersByTimeAsync(5000);
  await load;
}

export const loadPlaces = (state: object) => loadText(serializeStoreState(state));
export const loadSettings = (state: object) => loadText(serializeStoreState(state), SETTINGS_STORAGE_KEY);
export const getNames = () => usePlacesStore.getState().savedPlaces.map(({ name }) => name);
export const getFailure = (key = PLACES_STORAGE_KEY) => useStorageFailureStore.getState()[key];
export const readBackups = async () => (await readStoredEntries('.backup.')).map(([, text]) => text);

export async function readStoredPlaces() {
  await jest.advanceTimersByTimeAsync(0);
  const [[, text]] = await AsyncStorage.multiGet([PLACES_STORAGE_KEY]);
  return text;
}
