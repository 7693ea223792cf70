import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { buildOpenMeteoResponse } from '../../../../test/support/forecastResponses';
import { freezeClock } from '../../../../test/support/freezeClock';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { floorToHour, HOUR_MS } from '../../../domain/time';
import { createOpenMeteoForecastSource } from '../forecastSource';

const FIRST_TIME = floorToHour(TEST_TIME);

async function fetchForecast(buildBody: (url: URL) => object | string = buildOpenMeteoResponse) {
  const { http, requests } = await startLoopbackServer(({ url }) => ({ body: buildBody(url) }));
  const source = createOpenMeteoForecastSource(http);
  return { ...(await source.fetchForecast({ coordinates: PRECISE_COORDINATES })), requests };
}

beforeEach(() => freezeClock());

test('requests ICON and GFS in UTC and metres per second', async () => {
  const { requests } = await fetchForecast();
  expect(Object.fromEntries(requests[0].url.searchParams)).toMatchObject({
    latitude: '61.4978',
    longitude: '23.761',
    models: 'icon_seamless,gfs_seamless',
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    timezone: 'GMT',
  });
});

test('maps every variable, with the visibility of GFS', async () => {
  expect((await fetchForecast()).points[0]).toEqual({
    time: FIRST_TIME,
    tempC: 10,
    precipMm: 0,
    windMs: 3,
    gustMs: 6,
    windDirectionDeg: 180,
    humidityPct: 70,
    pressureHpa: 1013,
    cloudPct: 50,
    visibilityM: 24_140,
    dewPointC: 5,
    symbol: 'partlyCloudy',
  });
});

test('takes precipitation, gust and weather code from the next row', async () => {
  const storm = { temperature_2m: 4, precipitation: 2, wind_gusts_10m: 19, weather_code: 95 };
  const { points } = await fetchForecast((url) =>
    buildOpenMeteoResponse(url, (time) => (time === FIRST_TIME + HOUR_MS ? storm : {})),
  );
  expect(points.slice(0, 2)).toMatchObject([
    { tempC: 10, precipMm: 2, gustMs: 19, symbol: 'thunder' },
    { tempC: 4, precipMm: 0, gustMs: 6, symbol: 'partlyCloudy' },
  ]);
});

test('reads ICON while it lasts and GFS after it', async () => {
  const { points } = await fetchForecast((url) =>
    buildOpenMeteoResponse(
      url,
      () => ({ temperature_2m: 0 }),
      () => ({ temperature_2m: 2 }),
    ),
  );
  expect(points.map(({ tempC }) => tempC)).toEqual([...Array(169).fill(0), ...Array(72).fill(2)]);
});

test('reads keys without a suffix when only one model answers', async () => {
  const { points } = await fetchForecast((url) => {
    url.searchParams.set('models', 'gfs_seamless');
    return JSON.stringify(buildOpenMeteoResponse(url)).replaceAll('_gfs_seamless', '');
  });
  expect(points).toHaveLength(241);
});

test('accepts a gust that is lower than the mean wind', async () => {
  const { points } = await fetchForecast((url) => buildOpenMeteoResponse(url, () => ({ wind_gusts_10m: 2 })));
  expect(points[0]).toMatchObject({ windMs: 3, gustMs: 2 });
});

test('rejects wind in km/h', async () => {
  const buildBody = (url: URL) => JSON.stringify(buildOpenMeteoResponse(url)).replaceAll('m/s', 'km/h');
  await expect(fetchForecast(buildBody)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('rejects a column that is shorter than the times', async () => {
  function buildBody(url: URL) {
    const body = buildOpenMeteoResponse(url);
    body.hourly.precipitation_icon_seamless.shift();
    return body;
  }
  await expect(fetchForecast(buildBody)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('rejects a response whose temperatures are all null', async () => {
  const buildBody = (url: URL) => buildOpenMeteoResponse(url, () => ({ temperature_2m: null }));
  await expect(fetchForecast(buildBody)).rejects.toMatchObject({ kind: 'noData' });
});

describeClientFaults('The Open-Meteo forecast', {
  hosts: ['api.open-meteo.com'],
  getValidReply: ({ url }) => ({ body: buildOpenMeteoResponse(url) }),
  call: (http) => createOpenMeteoForecastSource(http).fetchForecast({ coordinates: PRECISE_COORDINATES }),
});
