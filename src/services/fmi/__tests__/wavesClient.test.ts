import { buildFmiExceptionReply } from '../../../../test/support/buildCoverageXml';
import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer, type Reply } from '../../../../test/support/loopbackServer';
import { buildStationsReply, ORIGIN } from '../../../../test/support/observationBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { createWavesClient } from '../wavesClient';

const BUOY_FIELDS = ['WaveHs', 'WTP', 'ModalWDi', 'TWATER'];
const FORECAST_FIELDS = ['SigWaveHeight', 'WaveDirection', 'WavePeriod'];
const TEMPERATURE_ROW = [null, null, null, 9.3];
const LAND_ROW = [null, null, null];

const buoyReply = buildStationsReply(BUOY_FIELDS, [
  { name: 'Suomenlahti aaltopoiju', rows: [[0.4, 3.2, 187, 9.1], TEMPERATURE_ROW] },
  { name: 'Pori Kaijakari', lat: 61.6, rows: [TEMPERATURE_ROW] },
]);
const forecastReply = buildStationsReply(FORECAST_FIELDS, [
  { rows: [LAND_ROW] },
  { lat: 59.9, rows: [[1.6, 210, 6]] },
  { lat: 60.08, rows: [[0.8, 200, 4], LAND_ROW] },
]);

async function startClient(...replies: Reply[]) {
  const { http, requests } = await startLoopbackServer(() => replies.shift());
  return { client: createWavesClient(http), requests };
}

test('returns the newest wave row of each station that measures waves', async () => {
  const { client } = await startClient(buoyReply);
  expect(await client.fetchBuoys()).toEqual([
    { name: 'Suomenlahti', ...ORIGIN, time: TEST_TIME, value: 0.4, periodS: 3.2, directionDeg: 187 },
  ]);
});

test('returns no buoys for an empty response', async () => {
  const { client } = await startClient(buildStationsReply(BUOY_FIELDS, []));
  expect(await client.fetchBuoys()).toEqual([]);
});

test('returns the forecast of the nearest point with values, without its empty tail', async () => {
  const { client } = await startClient(forecastReply);
  expect(await client.fetchForecast(ORIGIN)).toMatchObject({
    lat: 60.08,
    hours: [{ time: TEST_TIME, value: 0.8, periodS: 4, directionDeg: 200 }],
  });
});

test('requests the place, offshore points and the nearest buoy site together', async () => {
  const { client, requests } = await startClient(forecastReply);
  await client.fetchForecast(ORIGIN);
  expect(requests[0]?.url.searchParams.getAll('latlon')).toEqual(
    expect.arrayContaining(['60.17,24.94', '60.0801,24.94', '60.1233,24.9728']),
  );
});

test('requests the buoy site alone when a point is outside the model area', async () => {
  const { client, requests } = await startClient(buildFmiExceptionReply(), forecastReply);
  await client.fetchForecast(ORIGIN);
  expect(requests[1]?.url.searchParams.getAll('latlon')).toEqual(['60.1233,24.9728']);
});

test('returns no hours when no point has values', async () => {
  const { client } = await startClient(buildStationsReply(FORECAST_FIELDS, [{ rows: [LAND_ROW] }]));
  expect((await client.fetchForecast(ORIGIN)).hours).toEqual([]);
});

test('rejects when FMI has no data even for the buoy site', async () => {
  const { client } = await startClient(buildFmiExceptionReply(), buildFmiExceptionReply());
  await expect(client.fetchForecast(ORIGIN)).rejects.toMatchObject({ kind: 'noData' });
});

describeClientFaults('fetchBuoys', {
  hosts: ['opendata.fmi.fi'],
  getValidReply: () => buoyReply,
  call: (http) => createWavesClient(http).fetchBuoys(),
});

describeClientFaults('fetchForecast', {
  hosts: ['opendata.fmi.fi'],
  getValidReply: () => forecastReply,
  call: (http) => createWavesClient(http).fetchForecast(PRECISE_COORDINATES),
});
