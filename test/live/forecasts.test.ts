import { MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { SOURCE_IDS } from '../../src/domain/forecast';
import { floorToHour } from '../../src/domain/time';
import { createProviderClients } from '../../src/services/createProviderClients';
import { createHttpClient } from '../../src/services/http/createHttpClient';
import { createMetNorwayForecastSource } from '../../src/services/metNorway/forecastSource';
import { TEST_USER_AGENT } from '../support/loopbackServer';

const http = createHttpClient({ userAgent: TEST_USER_AGENT });
const { forecastSources, geocoder } = createProviderClients(http);

test.each(SOURCE_IDS)('%s has at least 8 days from the current hour', async (sourceId) => {
  const { points, fetchedAt } = await forecastSources[sourceId].fetchForecast({ coordinates: TAMPERE });
  expect(points[0].time).toBe(floorToHour(fetchedAt));
  expect(points.length).toBeGreaterThan(8 * 24);
});

test.each(['fmi', 'openmeteo'] as const)('%s has visibility and gusts', async (sourceId) => {
  const { points } = await forecastSources[sourceId].fetchForecast({ coordinates: TAMPERE });
  expect(points[1]).toMatchObject({ visibilityM: expect.any(Number), gustMs: expect.any(Number) });
});

test('FMI does not cover Málaga', async () => {
  expect((await forecastSources.fmi.fetchForecast({ coordinates: MALAGA })).isCovered).toBe(false);
});

test('MET Norway does not mark the API version as deprecated with HTTP 203', async () => {
  const get = jest.fn(http.get);
  await createMetNorwayForecastSource({ get }).fetchForecast({ coordinates: MALAGA });
  expect((await get.mock.results[0].value).status).toBe(200);
});

test('the geocoder finds Mariehamn in Åland', async () => {
  expect((await geocoder.searchPlaces('Mariehamn', 'en'))[0]).toMatchObject({ countryCode: 'AX' });
});

test('the geocoder finds the time zone of a position', async () => {
  expect(await geocoder.fetchTimeZone(TAMPERE)).toBe('Europe/Helsinki');
});
