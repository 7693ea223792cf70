import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeForecastSource } from '../../../../dev/fakes/forecastFake';
import { MALAGA, SAMPLE_PLACES, TAMPERE } from '../../../../dev/samplePlaces';
import type { Scenario } from '../../../../dev/scenarios';
import { readStoredEntries } from '../../../../test/support/storageMock';
import { TEST_TIME } from '../../../../test/support/testTime';
import { serializeCoordinates } from '../../../domain/coordinates';
import { SOURCE_IDS } from '../../../domain/forecast';
import type { Place } from '../../../domain/place';
import { DAY_MS } from '../../../domain/time';
import { createQueryClient } from '../createQueryClient';
import { getForecastQueryOptions } from '../forecastQuery';
import { pruneCache } from '../pruneCache';
import { CACHE_KEY_PREFIX } from '../queryPersister';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_TIME });
  await AsyncStorage.clear();
});

/** Uses a new query client, as after a restart. Returns the number of forecasts that loaded. */
async function loadForecasts(places: Place[], scenario: Scenario = 'default') {
  const queryClient = createQueryClient();
  const sources = {
    fmi: createFakeForecastSource('fmi', scenario),
    metno: createFakeForecastSource('metno', scenario),
    openmeteo: createFakeForecastSource('openmeteo', scenario),
  };
  const results = Promise.allSettled(
    places.flatMap((place) =>
      SOURCE_IDS.map((id) => queryClient.query(getForecastQueryOptions(sources, id, place))),
    ),
  );
  await jest.advanceTimersByTimeAsync(1000);
  return (await results).filter(({ status }) => status === 'fulfilled').length;
}

const pruneExcept = (places: Place[]) => pruneCache(createQueryClient(), places.map(serializeCoordinates));

describe('with 20 places', () => {
  beforeEach(() => loadForecasts(SAMPLE_PLACES));

  test('the cache stays within 4 MB, with no value over 200 kB', async () => {
    const byteCounts = (await readStoredEntries()).map((entry) => Buffer.byteLength(entry.join('')));

    expect(byteCounts).toHaveLength(60);
    expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThanOrEqual(4_000_000);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(200_000);
  });

  test('every forecast survives a restart', async () => {
    expect(await loadForecasts(SAMPLE_PLACES, 'offline')).toBe(60);
  });

  test('pruning removes only the keys of a deleted place, without reading an entry', async () => {
    jest.mocked(AsyncStorage.getItem).mockClear();

    await pruneExcept(SAMPLE_PLACES.filter((place) => place !== MALAGA));

    expect(AsyncStorage.getItem).not.toHaveBeenCalledWith(expect.stringContaining(CACHE_KEY_PREFIX));
    expect(await readStoredEntries(serializeCoordinates(MALAGA))).toEqual([]);
    expect(await readStoredEntries(CACHE_KEY_PREFIX)).toHaveLength(57);
  });
});

test('an expired entry is removed although nothing opens it', async () => {
  await loadForecasts([TAMPERE]);
  await pruneExcept([TAMPERE]);
  expect(await readStoredEntries(CACHE_KEY_PREFIX)).toHaveLength(3);
  jest.setSystemTime(TEST_TIME + 11 * DAY_MS);

  await pruneExcept([TAMPERE]);

  expect(await readStoredEntries(CACHE_KEY_PREFIX)).toEqual([]);
});

test.each([
  ['truncated', (text: string) => text.slice(0, 100)],
  ['of the wrong shape', (text: string) => text.replace('"points":[', '"points":[null,')],
])('an entry that is %s is discarded', async (_, corruptText) => {
  await loadForecasts([TAMPERE]);
  const entries = await readStoredEntries(CACHE_KEY_PREFIX);
  await AsyncStorage.multiSet(entries.map(([key, text]) => [key, corruptText(text)]));

  expect(await loadForecasts([TAMPERE], 'offline')).toBe(0);
  expect(await readStoredEntries(CACHE_KEY_PREFIX)).toEqual([]);
});
