import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { buildMetResponse } from '../../../../test/support/forecastResponses';
import { freezeClock } from '../../../../test/support/freezeClock';
import { startLoopbackServer, TEST_USER_AGENT, type Reply } from '../../../../test/support/loopbackServer';
import { TEST_TIME } from '../../../../test/support/testTime';
import type { SourceForecast } from '../../../domain/forecast';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { createMetNorwayForecastSource } from '../forecastSource';

const LAST_MODIFIED = 'Wed, 23 Sep 2026 11:15:00 GMT';
const CACHE_HEADERS = { 'Last-Modified': LAST_MODIFIED, Expires: 'Wed, 23 Sep 2026 11:45:00 GMT' };
const EXPIRY_TIME = Date.parse('2026-09-23T11:45:00Z');

/** The server answers with `replies` in order, and then with a valid forecast. */
async function createSource(...replies: Reply[]) {
  const { http, requests } = await startLoopbackServer(() => ({
    headers: CACHE_HEADERS,
    body: buildMetResponse(),
    ...replies.shift(),
  }));
  const source = createMetNorwayForecastSource(http);
  const fetchForecast = (previous?: SourceForecast, coordinates = PRECISE_COORDINATES) =>
    source.fetchForecast({ coordinates, previous });
  return { fetchForecast, requests };
}

beforeEach(() => freezeClock());

test('requests the complete forecast with 4 decimals and the User-Agent', async () => {
  const { fetchForecast, requests } = await createSource();
  await fetchForecast();
  expect(requests.map(({ url, headers }) => [url.href, headers['user-agent']])).toEqual([
    ['https://api.met.no/weatherapi/locationforecast/2.0/complete?lat=61.4978&lon=23.761', TEST_USER_AGENT],
  ]);
});

test('uses the body of HTTP 203', async () => {
  const { fetchForecast } = await createSource({ status: 203 });
  expect((await fetchForecast()).points[0].tempC).toBe(10);
});

test('rejects other units', async () => {
  const body = buildMetResponse();
  body.properties.meta.units.wind_speed = 'knots';
  const { fetchForecast } = await createSource({ body });
  await expect(fetchForecast()).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('rejects an empty timeseries', async () => {
  const body = buildMetResponse();
  body.properties.timeseries = [];
  const { fetchForecast } = await createSource({ body });
  await expect(fetchForecast()).rejects.toMatchObject({ kind: 'noData' });
});

describe('caching', () => {
  test('makes no request before Expires', async () => {
    const { fetchForecast, requests } = await createSource();
    const previous = await fetchForecast();
    freezeClock(EXPIRY_TIME - 1);
    expect(await fetchForecast(previous)).toBe(previous);
    expect(requests).toHaveLength(1);
  });

  test('sends Last-Modified back unchanged after Expires', async () => {
    const { fetchForecast, requests } = await createSource();
    const previous = await fetchForecast();
    freezeClock(EXPIRY_TIME);
    await fetchForecast(previous);
    expect(requests.map(({ headers }) => headers['if-modified-since'])).toEqual([undefined, LAST_MODIFIED]);
  });

  test('keeps the remaining hours and renews the times on HTTP 304', async () => {
    const notModified = { status: 304, headers: { Expires: 'Wed, 23 Sep 2026 12:50:00 GMT' }, body: '' };
    const { fetchForecast } = await createSource({}, notModified);
    const previous = await fetchForecast();
    freezeClock(TEST_TIME + HOUR_MS);
    expect(await fetchForecast(previous)).toEqual({
      fetchedAt: TEST_TIME + HOUR_MS,
      isCovered: true,
      points: previous.points.slice(1),
      expiresAt: Date.parse('2026-09-23T12:50:00Z'),
      lastModified: LAST_MODIFIED,
    });
  });

  test('rejects HTTP 304 without a cached forecast', async () => {
    const { fetchForecast } = await createSource({ status: 304, body: '' });
    await expect(fetchForecast()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('caps Expires at 6 hours', async () => {
    const { fetchForecast } = await createSource({ headers: { Expires: 'Fri, 01 Jan 2100 00:00:00 GMT' } });
    expect((await fetchForecast()).expiresAt).toBe(TEST_TIME + 6 * HOUR_MS);
  });

  test('ignores an Expires that is not a date', async () => {
    const { fetchForecast } = await createSource({ headers: { Expires: 'never' } });
    expect((await fetchForecast()).expiresAt).toBeUndefined();
  });
});

describe('after HTTP 429', () => {
  test('sends none of the queued requests of other places', async () => {
    const { fetchForecast, requests } = await createSource({ status: 429 }, { status: 429 });
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, (_, index) => fetchForecast(undefined, { lat: 50 + index, lon: 24 })),
    );
    expect(results).toMatchObject(Array(20).fill({ reason: { status: 429 } }));
    expect(requests).toHaveLength(2);
  });

  test.each([
    [9, 1],
    [10, 2],
  ])('a refresh %d minutes later makes the request count %d', async (minuteCount, expectedCount) => {
    const { fetchForecast, requests } = await createSource({ status: 429 });
    await Promise.allSettled([fetchForecast()]);
    freezeClock(TEST_TIME + minuteCount * MINUTE_MS);
    await Promise.allSettled([fetchForecast()]);
    expect(requests).toHaveLength(expectedCount);
  });
});

test('repeats a request at once after HTTP 500', async () => {
  const { fetchForecast } = await createSource({ status: 500 });
  await expect(fetchForecast()).rejects.toMatchObject({ status: 500 });
  await expect(fetchForecast()).resolves.toMatchObject({ isCovered: true });
});

describeClientFaults('The MET Norway forecast', {
  hosts: ['api.met.no'],
  getValidReply: () => ({ body: buildMetResponse() }),
  call: (http) => createMetNorwayForecastSource(http).fetchForecast({ coordinates: PRECISE_COORDINATES }),
});
