import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { HELSINKI, MALAGA, OSLO, TAMPERE } from '../../../dev/samplePlaces';
import { serializeStoreState } from '../../../dev/serializeStoreState';
import {
  getFailure,
  getNames,
  loadPlaces,
  loadSettings,
  loadText,
  readBackups,
  TAMPERE_TEXT,
} from '../../../test/support/storedState';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useStorageFailureStore } from '../createPersistedStore';
import { loadStores } from '../loadStores';
import { addPlace, deletePlace, PLACES_STORAGE_KEY, reorderPlaces, usePlacesStore } from '../placesStore';
import { SETTINGS_STORAGE_KEY, updateSettings, useSettingsStore } from '../settingsStore';
import formatVersion1 from './formatVersion1.json';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

describe('loading', () => {
  test('format version 1 loads unchanged', async () => {
    for (const [key, value] of Object.entries(formatVersion1)) await loadText(JSON.stringify(value), key);

    expect(usePlacesStore.getState()).toEqual(formatVersion1[PLACES_STORAGE_KEY].state);
    expect(useSettingsStore.getState()).toEqual(formatVersion1[SETTINGS_STORAGE_KEY].state);
    expect(await readBackups()).toEqual([]);
  });

  test('omitted settings load as defaults, without a failure', async () => {
    await loadSettings({ language: 'fi' });

    expect(useSettingsStore.getState()).toEqual({ ...DEFAULT_SETTINGS, language: 'fi' });
    expect(getFailure(SETTINGS_STORAGE_KEY)).toBeNull();
  });

  test('invalid settings fall back one by one', async () => {
    await loadSettings({
      units: { temperature: 'kelvin', wind: 'mph' },
      sectionOrder: ['daily', 'daily', 7],
      consensusSources: [],
      language: null,
    });

    expect(useSettingsStore.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      units: { temperature: 'celsius', wind: 'mph' },
      sectionOrder: ['daily', 'quickView', 'hourly', 'roadWeather'],
    });
  });

  test.each([
    ['a latitude out of range', { ...OSLO, lat: 91 }],
    ['a latitude as text', { ...OSLO, lat: '59.9' }],
    ['an unknown time zone', { ...OSLO, timeZone: 'Mars/Olympus' }],
    ['an id that is not URL-safe', { ...OSLO, id: 'a/b' }],
    ['a repeated id', { ...OSLO, id: TAMPERE.id }],
    ['no fields', null],
  ])('a place with %s is backed up and the others are kept', async (_, invalidPlace) => {
    const text = serializeStoreState({ savedPlaces: [TAMPERE, invalidPlace, MALAGA] });
    await loadText(text);

    expect(getNames()).toEqual(['Tampere', 'Málaga']);
    expect(await readBackups()).toEqual([text]);
  });

  test('a place with an unknown quick view is kept with the default one', async () => {
    await loadPlaces({ savedPlaces: [{ ...TAMPERE, quickViewId: 'tides' }] });

    expect(usePlacesStore.getState().savedPlaces).toEqual([TAMPERE]);
  });

  test('a place with a null region is kept', async () => {
    await loadPlaces({ savedPlaces: [{ ...TAMPERE, adminArea: null }] });

    expect(getNames()).toEqual(['Tampere']);
  });

  test('a search result with a blank name survives a restart', async () => {
    await loadStores();
    addPlace({ ...OSLO, name: ' ' });

    await loadStores();

    expect(getNames()).toEqual(['59.9127,10.7461']);
  });

  test('the first of two concurrent loads does not resolve before the places are in memory', async () => {
    await loadPlaces({});
    await AsyncStorage.setItem(PLACES_STORAGE_KEY, TAMPERE_TEXT);

    const [names] = await Promise.all([loadStores().then(getNames), loadStores()]);

    expect(names).toEqual(['Tampere']);
  });

  test.each([TAMPERE_TEXT.slice(0, 80), 'null', '[]', '{"state":7,"version":1}'])(
    'the corrupt value %s is backed up and reported',
    async (text) => {
      await loadText(text);

      expect(await readBackups()).toEqual([text]);
      expect(getFailure()).toBe('damaged');
    },
  );

  test('a second corruption keeps the first backup', async () => {
    await loadText('first');
    await loadText('second');

    expect(await readBackups()).toEqual(['first', 'second']);
  });

  test('any JSON in any field loads without a read failure', async () => {
    const fieldNames = [...Object.keys(usePlacesStore.getState()), ...Object.keys(DEFAULT_SETTINGS)];
    const stateArbitrary = fc.dictionary(fc.constantFrom(...fieldNames), fc.jsonValue());
    const property = fc.asyncProperty(stateArbitrary, async (state) => {
      await loadPlaces(state);
      await loadSettings(state);
      expect(Object.values(useStorageFailureStore.getState())).not.toContain('readFailed');
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('a selection that names no place moves to the first', async () => {
    await loadPlaces({ savedPlaces: [TAMPERE, OSLO], selectedPlaceId: 'gone' });

    expect(usePlacesStore.getState().selectedPlaceId).toBe(TAMPERE.id);
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await loadPlaces({ savedPlaces: [TAMPERE, MALAGA, OSLO], selectedPlaceId: MALAGA.id });
    updateSettings({ widgetPlaceId: MALAGA.id });
  });

  test('deleting a place repairs the references to it', () => {
    deletePlace(MALAGA);

    expect(usePlacesStore.getState().selectedPlaceId).toBe(TAMPERE.id);
    expect(useSettingsStore.getState().widgetPlaceId).toBeNull();
  });

  test('undoing a deletion restores the index and the references', () => {
    const undoDeletion = deletePlace(MALAGA);

    undoDeletion();

    expect(getNames()).toEqual(['Tampere', 'Málaga', 'Oslo']);
    expect(usePlacesStore.getState().selectedPlaceId).toBe(MALAGA.id);
    expect(useSettingsStore.getState().widgetPlaceId).toBe(MALAGA.id);
  });

  test('undoing a repeated deletion restores the place once, at its index', () => {
    const undoFunctions = [deletePlace(TAMPERE), deletePlace(TAMPERE)];

    for (const undoDeletion of undoFunctions.reverse()) undoDeletion();

    expect(getNames()).toEqual(['Tampere', 'Málaga', 'Oslo']);
  });

  test('an outdated order neither drops nor revives a place', () => {
    reorderPlaces([OSLO.id, HELSINKI.id, TAMPERE.id]);

    expect(getNames()).toEqual(['Oslo', 'Tampere', 'Málaga']);
  });
});
