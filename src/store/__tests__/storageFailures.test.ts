import AsyncStorage from '@react-native-async-storage/async-storage';

import { OSLO, SAMPLE_PLACES, TAMPERE } from '../../../dev/samplePlaces';
import { overrideStorage } from '../../../test/support/storageMock';
import {
  getFailure,
  getNames,
  loadPlaces,
  loadSettings,
  loadText,
  readStoredPlaces,
  TAMPERE_TEXT,
} from '../../../test/support/storedState';
import { loadStores, retryStorage } from '../loadStores';
import { addPlace, PLACES_STORAGE_KEY } from '../placesStore';
import { SETTINGS_STORAGE_KEY, updateSettings, useSettingsStore } from '../settingsStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

describe('the stored value is not overwritten', () => {
  test.each([
    ['a failed read', undefined],
    ['a read that never answers', () => new Promise<never>(() => undefined)],
  ])('after %s', async (_, implementation) => {
    overrideStorage('getItem', PLACES_STORAGE_KEY, implementation);
    await loadText(TAMPERE_TEXT);

    addPlace(OSLO);

    expect(await readStoredPlaces()).toBe(TAMPERE_TEXT);
    expect(getFailure()).toBe('readFailed');
  });

  test('while it is loading', async () => {
    await loadText(TAMPERE_TEXT);
    const load = loadStores();

    addPlace(OSLO);
    await load;

    expect(await readStoredPlaces()).toBe(TAMPERE_TEXT);
  });

  test('when its backup fails', async () => {
    overrideStorage('setItem', `${PLACES_STORAGE_KEY}.backup`);
    await loadText('corrupt');

    addPlace(OSLO);

    expect(await readStoredPlaces()).toBe('corrupt');
  });

  test('when it is of a newer version', async () => {
    const text = JSON.stringify({ state: { savedPlaces: [TAMPERE], folders: [] }, version: 2 });
    await loadText(text);

    addPlace(OSLO);

    expect(await readStoredPlaces()).toBe(text);
    expect(getFailure()).toBe('newerVersion');
  });
});

describe('retrying', () => {
  test('a repeated read keeps the places that were added meanwhile', async () => {
    const restoreReads = overrideStorage('getItem', PLACES_STORAGE_KEY);
    await loadText(TAMPERE_TEXT);
    addPlace(OSLO);
    await retryStorage();
    restoreReads();

    await retryStorage();
    await loadStores();

    expect(getNames()).toEqual(['Tampere', 'Oslo']);
  });

  test('a repeated read keeps a new place beyond the limit', async () => {
    const restoreReads = overrideStorage('getItem', PLACES_STORAGE_KEY);
    await loadPlaces({ savedPlaces: SAMPLE_PLACES });
    addPlace({ ...OSLO, lat: 0 });
    restoreReads();

    await retryStorage();

    expect(getNames()).toHaveLength(21);
  });

  test('a place that is added during two concurrent retries is kept', async () => {
    const restoreReads = overrideStorage('getItem', PLACES_STORAGE_KEY);
    await loadText(TAMPERE_TEXT);
    restoreReads();

    const retries = [retryStorage(), retryStorage()];
    addPlace(OSLO);
    await Promise.all(retries);
    await loadStores();

    expect(getNames()).toEqual(['Tampere', 'Oslo']);
  });

  test('a repeated read keeps the stored settings and those that were changed meanwhile', async () => {
    const restoreReads = overrideStorage('getItem', SETTINGS_STORAGE_KEY);
    await loadSettings({ language: 'fi' });
    updateSettings({ hiddenSections: ['daily'] });
    restoreReads();

    await retryStorage();
    await loadStores();

    expect(useSettingsStore.getState()).toMatchObject({ language: 'fi', hiddenSections: ['daily'] });
  });

  test('a failed read is repeated automatically', async () => {
    const restoreReads = overrideStorage('getItem', PLACES_STORAGE_KEY);
    await loadText(TAMPERE_TEXT);
    restoreReads();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(getNames()).toEqual(['Tampere']);
    expect(getFailure()).toBeNull();
  });

  test('a failed write is repeated automatically', async () => {
    await loadText(TAMPERE_TEXT);
    const restoreWrites = overrideStorage('setItem', PLACES_STORAGE_KEY);
    addPlace(OSLO);
    await jest.advanceTimersByTimeAsync(20_000);
    restoreWrites();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await readStoredPlaces()).toContain('Oslo');
    expect(getFailure()).toBeNull();
  });
});
