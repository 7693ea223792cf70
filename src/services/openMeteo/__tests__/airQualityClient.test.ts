import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { AIR_QUALITY_VARIABLES, getHourlyValue } from '../../../domain/airQuality';
import { HOUR_MS } from '../../../domain/time';
import { createAirQualityClient } from '../airQualityClient';

const START_TIME = Date.parse('2026-09-22T00:00:00Z');
const START_SECONDS = START_TIME / 1000;

function buildBody(hourly: object = {}) {
  return {
    hourly: {
      time: [START_SECONDS, START_SECONDS + 3600, START_SECONDS + 7200],
      ...Object.fromEntries(AIR_QUALITY_VARIABLES.map((variable) => [variable, [1, 2, 3]])),
      ...hourly,
    },
  };
}

async function fetchForecast(hourly?: object) {
  const { http, requests } = await startLoopbackServer(() => ({ body: buildBody(hourly) }));
  return { forecast: await createAirQualityClient(http).fetchAirQuality(PRECISE_COORDINATES), requests };
}

test('requests UTC hours from the previous day', async () => {
  const { requests } = await fetchForecast();
  expect(Object.fromEntries(requests[0]?.url.searchParams ?? [])).toMatchObject({
    latitude: '61.4978',
    longitude: '23.761',
    timeformat: 'unixtime',
    timezone: 'GMT',
    past_days: '1',
  });
});

test('keeps each value at its own hour', async () => {
  const { forecast } = await fetchForecast({ european_aqi: [17, 24, 31] });
  expect(getHourlyValue(forecast, 'european_aqi', START_TIME + HOUR_MS)).toBe(24);
});

test('keeps a null tail as null', async () => {
  const { forecast } = await fetchForecast({ uv_index: [0.5, null, null] });
  expect(forecast.columns.uv_index).toEqual([0.5, null, null]);
});

test.each([
  ['a missing variable', { ozone: undefined }],
  ['a column of another length', { ozone: [1, 2] }],
  ['a gap between the hours', { time: [START_SECONDS, START_SECONDS + 3600, START_SECONDS + 10_800] }],
  [
    'times between whole UTC hours',
    { time: [START_SECONDS + 1800, START_SECONDS + 5400, START_SECONDS + 9000] },
  ],
])('rejects %s', async (_, hourly) => {
  await expect(fetchForecast(hourly)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

describeClientFaults('fetchAirQuality', {
  hosts: ['air-quality-api.open-meteo.com'],
  getValidReply: () => ({ body: buildBody() }),
  call: (http) => createAirQualityClient(http).fetchAirQuality(PRECISE_COORDINATES),
});
