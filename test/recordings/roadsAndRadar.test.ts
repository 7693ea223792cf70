import { summarizeRoadConditions } from '../../src/domain/roadWeather';
import { createRoadWeatherClient } from '../../src/services/digitraffic/roadWeatherClient';
import { createRadarClient } from '../../src/services/fmi/radarClient';
import { startLoopbackServer } from '../support/loopbackServer';
import { readRecording } from '../support/readRecording';

async function serveBody(body: Buffer | string | object) {
  return (await startLoopbackServer(() => ({ body }))).http;
}

async function createRoadClient(fileName: string) {
  return createRoadWeatherClient(await serveBody(readRecording(`digitraffic/${fileName}`)));
}

describe('Digitraffic', () => {
  test.each([
    ['weather-stations.json', [1001, 1030, 1174, 7037, 8003]],
    ['weather-stations-v1-lappeenranta.json', [3036, 5007, 2002]],
  ])('%s lists its operating stations', async (fileName, expectedIds) => {
    const stations = await (await createRoadClient(fileName)).fetchStations();
    expect(stations.map(({ id }) => id)).toEqual(expectedIds);
  });

  test.each([
    [1001, 'Road 1 Espoo, Nupuri'],
    [1030, 'Road 110 Lohja, Hyrsylänmutka'],
    [1071, 'Road 103 Helsinki, Vuosaari south'],
    [1174, 'Road 1 Helsinki, Tarvo'],
  ])('station %d is named %s', async (stationId, expected) => {
    const client = await createRoadClient(`weather-station-${stationId}.json`);
    expect((await client.fetchStationNames(stationId)).en).toBe(expected);
  });

  test('station 1001 reports a dry road', async () => {
    const measurements = await (
      await createRoadClient('weather-station-1001-data.json')
    ).fetchMeasurements(1001);
    expect(summarizeRoadConditions(measurements, Date.parse('2026-09-19T16:00:00Z'))).toEqual({
      measuredAt: Date.parse('2026-09-19T15:55:54Z'),
      airTempC: 14.9,
      roadTempC: 14.7,
      friction: 0.82,
      surfaceState: 'dry',
      slipperiness: 'none',
    });
  });

  // Each element of the all-stations response has the shape of one station's response.
  test.each([
    [1030, { roadTempC: 8.7, surfaceState: 'wet', slipperiness: 'none' }],
    [1071, { measuredAt: null, slipperiness: null }],
    [1174, { airTempC: null, roadTempC: null, friction: 0.81, surfaceState: 'wet' }],
    [7037, { measuredAt: Date.parse('2026-10-14T15:07:26Z'), roadTempC: null, slipperiness: null }],
    [8003, { roadTempC: 5.8, surfaceState: 'wetSalted', slipperiness: 'none' }],
  ])('station %d of the all-stations response', async (stationId, expected) => {
    const { stations } = JSON.parse(readRecording('digitraffic/weather-stations-data.json').toString());
    const client = createRoadWeatherClient(await serveBody(stations.find(({ id }) => id === stationId)));
    const measurements = await client.fetchMeasurements(stationId);
    expect(summarizeRoadConditions(measurements, Date.parse('2026-10-14T23:25:00Z'))).toMatchObject(expected);
  });

  test.each([
    ['weathercam-stations.json', ['C0150301', 'C0163202']],
    ['weathercam-stations-lappeenranta.json', ['C0355801']],
  ])('%s gives one collected preset for each operating camera', async (fileName, expectedIds) => {
    const cameras = await (await createRoadClient(fileName)).fetchCameras();
    expect(cameras.map(({ presetId }) => presetId)).toEqual(expectedIds);
  });

  test('camera C01503 has the time of its own preset', async () => {
    const client = await createRoadClient('weathercam-C01503-data.json');
    const camera = { id: 'C01503', presetId: 'C0150301', name: 'kt51_Inkoo', lat: 60.0537, lon: 23.9962 };
    expect((await client.fetchCameraImage(camera)).capturedAt).toBe(Date.parse('2026-09-19T15:55:49Z'));
  });
});

test('the rain rate layer of FMI names its newest frame', async () => {
  // The recording is the layer element alone.
  const layer = readRecording('fmi-radar/capabilities-rate-layer-excerpt.xml');
  const http = await serveBody(
    `<WMS_Capabilities><Capability><Layer>${layer}</Layer></Capability></WMS_Capabilities>`,
  );
  expect(await createRadarClient(http).fetchNewestFrameTime()).toBe(Date.parse('2026-10-03T12:30:00Z'));
});
