import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { serializeCoordinates } from '../../src/domain/coordinates';
import { SECTION_IDS } from '../../src/domain/settings';
import { PLACES_STORAGE_KEY, usePlacesStore } from '../../src/store/placesStore';
import { createFakeGeocoder } from '../fakes/geocoderFake';
import { getPillLabels, performAction, pressButton, searchFor } from '../support/userActions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { overrideStorage, readStoredEntries } from '../support/storageMock';

const PRUNING_MS = 11_000;
const TAMPERE_ROW = /^Tampere, Pirkanmaa, Finland/;
const MALAGA_ROW = /^Málaga, Andalusia, Spain/;
/** The pager is mounted below the manager, and a card with only its header renders much faster. */
const settings = { hiddenSections: [...SECTION_IDS] };
const manager = { path: '/places', places: [TAMPERE, MALAGA], settings };

async function renderSearch(searchPlaces = createFakeGeocoder('default').searchPlaces) {
  const geocoder = { ...createFakeGeocoder('default'), searchPlaces: jest.fn(searchPlaces) };
  await renderApp({ path: '/places', settings, services: { geocoder } });
  return geocoder;
}

describe('search', () => {
  test('Add place opens the search with the field focused', async () => {
    await renderApp();

    await pressButton('Add place');

    expect(screen.getByLabelText('Search for a town or place')).toHaveProp('autoFocus', true);
  });

  test('fast typing makes one request', async () => {
    const geocoder = await renderSearch();

    for (const text of ['Ta', 'Tam', 'Tamp']) {
      await fireEvent.changeText(screen.getByLabelText('Search for a town or place'), text);
      await advanceTime(100);
    }
    await searchFor(' Tampere ');

    expect(geocoder.searchPlaces.mock.calls.map(([query]) => query)).toEqual(['Tampere']);
  });

  test('a late response for "Ta" does not replace the results for "Tampere"', async () => {
    await renderSearch((query) =>
      query === 'Ta'
        ? new Promise((resolve) => setTimeout(resolve, 3000, [MALAGA]))
        : Promise.resolve([TAMPERE]),
    );

    await searchFor('Ta');
    await searchFor('Tampere');
    await advanceTime(3000);

    expect(screen.getByLabelText(TAMPERE_ROW)).toBeOnTheScreen();
    expect(screen.queryByLabelText(MALAGA_ROW)).toBeNull();
  });

  test('results credit GeoNames and Open-Meteo', async () => {
    await renderSearch();

    await searchFor('Tampere');

    expect(screen.getByRole('link', { name: 'GeoNames' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Open-Meteo.com' })).toBeOnTheScreen();
  });

  test('search text is not stored', async () => {
    await renderSearch();

    await searchFor('Tampere');

    expect(JSON.stringify(await readStoredEntries())).not.toMatch(/tampere/i);
  });

  test.each([
    ['Xyzzy', 'default', 'No places found'],
    ['Tampere', 'offline', 'No connection'],
    ['95.2, 21.37', 'default', 'Check the coordinates'],
    ['a'.repeat(61), 'default', 'Use at most 60 characters.'],
  ] as const)('%s in scenario %s shows "%s"', async (text, scenario, message) => {
    await renderApp({ path: '/places', scenario });

    await searchFor(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a failed search can be repeated', async () => {
    const geocoder = await renderSearch();
    geocoder.searchPlaces.mockRejectedValueOnce(new Error('HTTP 503.'));
    await searchFor('Tampere');

    await pressButton('Try again');

    expect(screen.getByLabelText(TAMPERE_ROW)).toBeOnTheScreen();
  });

  test('namesakes in one region are distinguished and saved, and a repeat is explained', async () => {
    await renderSearch(async () => [TAMPERE, { ...TAMPERE, lat: 62, lon: 24 }]);

    for (const row of [/61.4991° N 23.7871° E/, /62.00° N 24.00° E/]) {
      await searchFor('Tampere');
      await pressButton(row);
      await pressButton('Places');
    }
    await searchFor('Tampere');
    await pressButton(/61.4991° N 23.7871° E, already saved/);

    expect(screen.getByText('You’ve already saved this place as Tampere.')).toBeOnTheScreen();
    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
  });

  test('coordinates at sea are saved with a time zone and no country', async () => {
    await renderApp(manager);

    await searchFor('59,78 21,37');
    await pressButton(/Add these coordinates/);

    expect(screen.getByRole('tab', { name: '59.78° N 21.37° E' })).toBeSelected();
    expect(usePlacesStore.getState().savedPlaces[2]).toMatchObject({
      lat: 59.78,
      lon: 21.37,
      countryCode: '',
      timeZone: expect.stringMatching(/^Europe\//),
    });
  });

  test('coordinates on land get their name and country', async () => {
    await renderApp(manager);

    await searchFor('59.95, 10.8');
    await pressButton(/Add these coordinates/);

    expect(usePlacesStore.getState().savedPlaces[2]).toMatchObject({ name: 'Oslo', countryCode: 'NO' });
  });

  test('coordinates whose time zone does not load are not saved', async () => {
    await renderApp({ ...manager, scenario: 'offline' });

    await searchFor('59,78 21,37');
    await pressButton(/Add these coordinates/);

    expect(screen.getByText(/The place wasn’t added/)).toBeOnTheScreen();
    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
  });
});

describe('saved places', () => {
  test('a row speaks its local time, consensus and agreement', async () => {
    await renderApp({ ...manager, scenario: 'highAgreement' });

    expect(screen.getByLabelText(MALAGA_ROW)).toHaveAccessibleName(
      /local time 13:20, 11 degrees, .+, High agreement$/,
    );
  });

  test('the list says when the phone is offline', async () => {
    await renderApp({ ...manager, scenario: 'offline' });

    expect(screen.getByText(/The weather updates when you’re back online/)).toBeOnTheScreen();
  });

  test('a row opens its card', async () => {
    await renderApp(manager);

    await pressButton(MALAGA_ROW);

    expect(screen.getByRole('tab', { name: 'Málaga' })).toBeSelected();
  });

  test('the order from the accessibility action survives a restart', async () => {
    await renderApp(manager);

    await performAction('Reorder Málaga', 'moveUp');
    await restartApp();

    expect(getPillLabels()).toEqual(['Málaga', 'Tampere']);
  });

  test('a new name survives a restart', async () => {
    await renderApp(manager);

    await pressButton('Edit');
    await pressButton('Rename Tampere');
    await fireEvent.changeText(screen.getByLabelText('Name'), '  Home ');
    await pressButton('Save');
    await restartApp();

    expect(getPillLabels()).toEqual(['Home', 'Málaga']);
  });

  test('a blank name is refused', async () => {
    await renderApp(manager);

    await performAction(TAMPERE_ROW, 'rename');
    await fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(usePlacesStore.getState().savedPlaces[0]).toEqual(TAMPERE);
  });

  test('Undo restores a place with its offline forecast', async () => {
    await renderApp(manager);
    await performAction(MALAGA_ROW, 'delete');
    await advanceTime(7000);

    await pressButton('Undo');
    await advanceTime(PRUNING_MS);
    await restartApp({ path: '/places', scenario: 'offline' });

    expect(screen.getByLabelText(MALAGA_ROW)).toHaveAccessibleName(/degrees/);
  });

  test('Undo restores two deletions in turn', async () => {
    await renderApp(manager);
    await performAction(TAMPERE_ROW, 'delete');
    await performAction(MALAGA_ROW, 'delete');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(usePlacesStore.getState().savedPlaces).toEqual([TAMPERE, MALAGA]);
  });

  test('the cache of a deleted place is pruned after Undo has disappeared', async () => {
    await renderApp(manager);

    await performAction(MALAGA_ROW, 'delete');
    await advanceTime(8000);
    expect(screen.queryByText('Undo')).toBeNull();
    expect(await readStoredEntries(serializeCoordinates(MALAGA))).toHaveLength(3);
    await advanceTime(2000);

    expect(await readStoredEntries(serializeCoordinates(MALAGA))).toEqual([]);
  });
});

describe('storage', () => {
  test('after a failed read, Try again brings back the places with their cache', async () => {
    await renderApp(manager);
    const restoreReads = overrideStorage('getItem', PLACES_STORAGE_KEY);
    await restartApp({ path: '/places', scenario: 'offline' });
    await advanceTime(PRUNING_MS);
    restoreReads();

    await pressButton('Try again');
    await advanceTime();

    expect(screen.getByLabelText(TAMPERE_ROW)).toHaveAccessibleName(/degrees/);
    expect(screen.queryByText(/didn’t load. They’re still stored/)).toBeNull();
  });

  test('a failed write is shown until Try again saves the change', async () => {
    await renderApp(manager);
    const restoreWrites = overrideStorage('setItem', PLACES_STORAGE_KEY);
    await performAction('Reorder Málaga', 'moveUp');
    expect(screen.getByText(/changes aren’t saved yet/)).toBeOnTheScreen();
    restoreWrites();

    await pressButton('Try again');

    expect(screen.queryByText(/changes aren’t saved yet/)).toBeNull();
    await restartApp();
    expect(getPillLabels()).toEqual(['Málaga', 'Tampere']);
  });

  test('the notice of damaged data can be closed', async () => {
    await AsyncStorage.setItem(PLACES_STORAGE_KEY, '{"state":');
    await renderApp();
    expect(screen.getByText(/saved data was damaged/)).toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.queryByText(/saved data was damaged/)).toBeNull();
  });
});
