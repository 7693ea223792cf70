import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { createGeocoder } from '../geocoder';

const KOSKI = {
  id: 1,
  name: 'Koski',
  latitude: 60.65321,
  longitude: 23.14078,
  timezone: 'Europe/Helsinki',
  country_code: 'FI',
  country: 'Finland',
  admin1: 'Southwest Finland',
  admin2: 'Loimaa',
  admin3: 'Koski Tl',
};
const OTHER_KOSKI = { ...KOSKI, id: 2, latitude: 60.18, longitude: 23.3 };

async function createServedGeocoder(body: object) {
  const { http, requests } = await startLoopbackServer(() => ({ body }));
  return { ...createGeocoder(http), requests };
}

async function searchResults(results: object[]) {
  return (await createServedGeocoder({ results })).searchPlaces('Koski', 'en');
}

describe('searchPlaces', () => {
  test('sends the trimmed query and the language', async () => {
    const { searchPlaces, requests } = await createServedGeocoder({});
    await searchPlaces('  Mänttä ', 'fi');
    expect(Object.fromEntries(requests[0].url.searchParams)).toMatchObject({
      name: 'Mänttä',
      language: 'fi',
    });
  });

  test('maps a result and rounds its coordinates', async () => {
    expect(await searchResults([KOSKI])).toEqual([
      {
        name: 'Koski',
        lat: 60.6532,
        lon: 23.1408,
        countryCode: 'FI',
        countryName: 'Finland',
        adminArea: 'Southwest Finland',
        timeZone: 'Europe/Helsinki',
      },
    ]);
  });

  test('returns no places for a response without results', async () => {
    const { searchPlaces } = await createServedGeocoder({ generationtime_ms: 0.1 });
    expect(await searchPlaces('Xyzzy', 'en')).toEqual([]);
  });

  test('reads an omitted country or region as empty', async () => {
    const result = { ...KOSKI, country_code: undefined, country: undefined, admin1: undefined };
    expect(await searchResults([result])).toMatchObject([
      { countryCode: '', countryName: '', adminArea: '' },
    ]);
  });

  test.each([undefined, '', 'Mars/Olympus'])('drops a result whose time zone is %p', async (timezone) => {
    expect(await searchResults([{ ...OTHER_KOSKI, timezone }, KOSKI])).toMatchObject([{ lat: 60.6532 }]);
  });

  test('lists a place once when the service repeats it', async () => {
    expect(await searchResults([KOSKI, { ...KOSKI, id: 2, latitude: 60.6533 }])).toHaveLength(1);
  });

  test.each([
    ['admin1', { admin1: 'Uusimaa' }, ['Southwest Finland', 'Uusimaa']],
    ['admin2', { admin2: 'Salo' }, ['Loimaa, Southwest Finland', 'Salo, Southwest Finland']],
    ['admin3', { admin3: 'Oripää' }, ['Koski Tl, Southwest Finland', 'Oripää, Southwest Finland']],
    ['position', {}, ['60.65°N 23.14°E, Southwest Finland', '60.18°N 23.30°E, Southwest Finland']],
  ])('tells namesakes apart by %s', async (_, difference, expected) => {
    const places = await searchResults([KOSKI, { ...OTHER_KOSKI, ...difference }]);
    expect(places.map(({ adminArea }) => adminArea)).toEqual(expected);
  });

  test('sends no request for a search that is already cancelled', async () => {
    const { searchPlaces, requests } = await createServedGeocoder({});
    await expect(searchPlaces('Koski', 'en', AbortSignal.abort())).rejects.toMatchObject({ kind: 'network' });
    expect(requests).toEqual([]);
  });
});

describe('fetchTimeZone', () => {
  test('returns the zone that the service selects', async () => {
    const { fetchTimeZone, requests } = await createServedGeocoder({ timezone: 'Etc/GMT-1' });
    expect(await fetchTimeZone({ lat: 58.5, lon: 20 })).toBe('Etc/GMT-1');
    expect(requests[0].url.search).toBe('?latitude=58.5&longitude=20&timezone=auto');
  });

  test('rejects an unknown zone', async () => {
    const { fetchTimeZone } = await createServedGeocoder({ timezone: 'Mars/Olympus' });
    await expect(fetchTimeZone(PRECISE_COORDINATES)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});

describeClientFaults('Place search', {
  hosts: ['geocoding-api.open-meteo.com'],
  getValidReply: () => ({ body: { results: [KOSKI, OTHER_KOSKI] } }),
  call: (http) => createGeocoder(http).searchPlaces('Koski', 'en'),
});

describeClientFaults('The time zone lookup', {
  hosts: ['api.open-meteo.com'],
  getValidReply: () => ({ body: { latitude: 61.5, longitude: 23.75, timezone: 'Europe/Helsinki' } }),
  call: (http) => createGeocoder(http).fetchTimeZone(PRECISE_COORDINATES),
});
