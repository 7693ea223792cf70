import { buildCoverageXml, buildFmiExceptionReply } from '../../../../test/support/buildCoverageXml';
import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { buildFmiResponse, isHarmonieRequest } from '../../../../test/support/forecastResponses';
import { freezeClock } from '../../../../test/support/freezeClock';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { floorToHour, HOUR_MS } from '../../../domain/time';
import { createFmiForecastSource } from '../forecastSource';

const FIRST_TIME = floorToHour(TEST_TIME);
const getHourIndex = (time: number) => (time - FIRST_TIME) / HOUR_MS;
const replyWith = (getValues?: (time: number) => object) => (url: URL) => ({
  body: buildFmiResponse(url, getValues),
});
const replyValid = replyWith();
const replyOutsideArea = () => buildFmiExceptionReply();
const replyServerError = () => ({ status: 500 });

async function fetchForecast(getHarmonieReply = replyValid, getEditedReply = getHarmonieReply) {
  const { http, requests } = await startLoopbackServer(({ url }) =>
    isHarmonieRequest(url) ? getHarmonieReply(url) : getEditedReply(url),
  );
  const forecast = await createFmiForecastSource(http).fetchForecast({ coordinates: PRECISE_COORDINATES });
  return { ...forecast, requests };
}

beforeEach(() => freezeClock());

test('requests both products from the current hour', async () => {
  const { requests } = await fetchForecast();
  const queries = requests.map(({ url }) => Object.fromEntries(url.searchParams));
  const sharedQuery = { latlon: '61.4978,23.761', timestep: '60', starttime: '2026-09-23T11:00:00Z' };
  expect(queries).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        ...sharedQuery,
        storedquery_id: 'fmi::forecast::harmonie::surface::point::multipointcoverage',
        endtime: '2026-09-26T05:00:00Z',
      }),
      expect.objectContaining({
        ...sharedQuery,
        storedquery_id: 'fmi::forecast::edited::weather::scandinavia::point::multipointcoverage',
        endtime: '2026-10-03T11:00:00Z',
      }),
    ]),
  );
});

test('maps every parameter', async () => {
  const { points } = await fetchForecast();
  expect(points[0]).toEqual({
    time: FIRST_TIME,
    tempC: 10,
    precipMm: 0,
    windMs: 3,
    gustMs: 7,
    windDirectionDeg: 180,
    humidityPct: 70,
    pressureHpa: 1013,
    cloudPct: 50,
    visibilityM: 30_000,
    dewPointC: 5,
    symbol: 'partlyCloudy',
  });
});

test('takes precipitation, gust and symbol from the next row', async () => {
  const storm = { Temperature: 4, Precipitation1h: 2, WindGust: 19, WeatherSymbol3: 61 };
  const { points } = await fetchForecast(replyWith((time) => (getHourIndex(time) === 1 ? storm : {})));
  expect(points.slice(0, 2)).toMatchObject([
    { tempC: 10, precipMm: 2, gustMs: 19, symbol: 'thunder' },
    { tempC: 4, precipMm: 0, gustMs: 7, symbol: 'partlyCloudy' },
  ]);
});

test('has every hour once, up to the last complete one', async () => {
  const { points } = await fetchForecast();
  expect(points.map(({ time }) => getHourIndex(time))).toEqual([...Array(228).keys()]);
});

test('changes to the edited forecast at the first hour that Harmonie does not complete', async () => {
  const { points } = await fetchForecast(
    replyWith(() => ({ Temperature: 1, Precipitation1h: 0.1 })),
    replyWith(() => ({ Temperature: 2, Precipitation1h: 0.2 })),
  );
  expect(points.slice(59, 61)).toMatchObject([
    { tempC: 1, precipMm: 0.1, gustMs: 7, visibilityM: 30_000 },
    { tempC: 2, precipMm: 0.2, gustMs: 6, visibilityM: null },
  ]);
});

test('drops an hour whose temperature is NaN in both products', async () => {
  const { points } = await fetchForecast(
    replyWith((time) => (getHourIndex(time) === 47 ? { Temperature: null } : {})),
  );
  expect(points.slice(46, 48).map(({ time }) => getHourIndex(time))).toEqual([46, 48]);
});

test('returns Harmonie alone when the edited forecast fails', async () => {
  expect((await fetchForecast(replyValid, replyServerError)).points).toHaveLength(60);
});

test('rejects Harmonie alone while a longer forecast in the cache is not stale', async () => {
  const previous = await fetchForecast();
  const { http } = await startLoopbackServer(({ url }) =>
    isHarmonieRequest(url) ? replyValid(url) : replyServerError(),
  );
  await expect(
    createFmiForecastSource(http).fetchForecast({ coordinates: PRECISE_COORDINATES, previous }),
  ).rejects.toMatchObject({ status: 500 });
});

test('returns the edited forecast alone outside the area of Harmonie', async () => {
  expect((await fetchForecast(replyOutsideArea, replyValid)).points).toHaveLength(228);
});

test.each([
  ['HTTP 400 "No data available for"', replyOutsideArea],
  ['only NaN temperatures', replyWith(() => ({ Temperature: null }))],
  ['an empty collection', () => ({ body: buildCoverageXml({ fields: [], stations: [] }) })],
])('reports the place as not covered after %s', async (_, getReply) => {
  expect(await fetchForecast(getReply)).toMatchObject({ isCovered: false, points: [] });
});

test('rejects HTTP 400 with another text', async () => {
  await expect(fetchForecast(() => buildFmiExceptionReply('Invalid time interval!'))).rejects.toMatchObject({
    kind: 'httpStatus',
    status: 400,
  });
});

test('rejects when one product has no data and the other fails', async () => {
  await expect(fetchForecast(replyOutsideArea, replyServerError)).rejects.toMatchObject({ status: 500 });
});

test('rejects temperatures without precipitation instead of reading the hours as dry', async () => {
  await expect(fetchForecast(replyWith(() => ({ Precipitation1h: null })))).rejects.toMatchObject({
    kind: 'noData',
  });
});

describeClientFaults('The FMI forecast', {
  hosts: ['opendata.fmi.fi'],
  getValidReply: ({ url }) => replyValid(url),
  call: (http) => createFmiForecastSource(http).fetchForecast({ coordinates: PRECISE_COORDINATES }),
});
