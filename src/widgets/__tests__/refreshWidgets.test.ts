import AsyncStorage from '@react-native-async-storage/async-storage';

import { HELSINKI, MALAGA, TAMPERE } from '../../../dev/samplePlaces';
import { serializeStoreState } from '../../../dev/serializeStoreState';
import { createWidgetServices } from '../../../test/support/createWidgetServices';
import { TEST_TIME } from '../../../test/support/testTime';
import { SOURCE_IDS } from '../../domain/forecast';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { ProviderError } from '../../services/http/ProviderError';
import { createQueryClient } from '../../services/query/createQueryClient';
import { getForecastQueryOptions } from '../../services/query/forecastQuery';
import { PLACES_STORAGE_KEY } from '../../store/placesStore';
import { SETTINGS_STORAGE_KEY } from '../../store/settingsStore';
import { refreshWidgets } from '../refreshWidgets';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'Europe/Helsinki' }],
}));

// The storage of a closed app, whose forecasts were fetched at 13:20 in Málaga.
beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_TIME });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    [PLACES_STORAGE_KEY, serializeStoreState({ savedPlaces: [TAMPERE, MALAGA, HELSINKI] })],
    [SETTINGS_STORAGE_KEY, serializeStoreState({ widgetPlaceId: MALAGA.id })],
  ]);
  const { forecastSources } = createWidgetServices();
  for (const id of SOURCE_IDS)
    await createQueryClient().query(getForecastQueryOptions(forecastSources, id, MALAGA));
  await jest.advanceTimersByTimeAsync(0);
});

async function runRefresh(elapsedMs: number, services = createWidgetServices(20, 19)) {
  jest.setSystemTime(Date.now() + elapsedMs);
  await refreshWidgets(services);
  const requestCounts = SOURCE_IDS.map((id) => services.forecastSources[id].fetchForecast.mock.calls.length);
  return { requestCounts, entry: services.widgets.getCurrentEntry() };
}

test('requests only the widget’s place, and not from MET Norway', async () => {
  expect((await runRefresh(HOUR_MS)).requestCounts).toEqual([1, 0, 1]);
});

test('combines the new forecasts with MET Norway’s cached one', async () => {
  const { entry } = await runRefresh(HOUR_MS);

  expect(entry).toMatchObject({
    title: 'Málaga',
    currentHour: { temperature: '16°' },
    updateLabel: 'Updated 14:20',
  });
});

test('loads the stored settings when the app is closed', async () => {
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, serializeStoreState({ widgetPlaceId: HELSINKI.id }));

  expect((await runRefresh(HOUR_MS)).entry).toMatchObject({ title: 'Helsinki' });
});

test('publishes nothing when the stored settings are of a newer version', async () => {
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify({ state: {}, version: 99 }));

  expect((await runRefresh(HOUR_MS)).entry).toBeUndefined();
});

test('reuses forecasts that the app has just fetched', async () => {
  expect((await runRefresh(10 * MINUTE_MS)).requestCounts).toEqual([0, 0, 0]);
});

test('publishes a new hour without requests within an hour of the last ones', async () => {
  await runRefresh(HOUR_MS);

  const { requestCounts, entry } = await runRefresh(50 * MINUTE_MS);

  expect(requestCounts).toEqual([0, 0, 0]);
  expect(entry).toMatchObject({ hourName: 'Wed 15:00', currentHour: { temperature: '16°' } });
});

test('publishes the cached forecast, marked with its age, when the requests fail', async () => {
  const services = createWidgetServices();
  for (const id of SOURCE_IDS) {
    services.forecastSources[id].fetchForecast.mockRejectedValue(
      new ProviderError('network', 'No connection.'),
    );
  }

  const { entry } = await runRefresh(7 * HOUR_MS, services);

  expect(entry).toMatchObject({ currentHour: { temperature: '8°' }, updateLabel: 'Outdated · 13:20' });
});

test('a stored widget place that no longer exists falls back to the first place', async () => {
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, serializeStoreState({ widgetPlaceId: 'deleted' }));

  expect((await runRefresh(HOUR_MS)).entry).toMatchObject({ kind: 'forecast', title: 'Tampere' });
});
