import { describeClientFaults } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import type { RoadWeatherClient } from '../../interfaces/RoadWeatherClient';
import { createRoadWeatherClient } from '../roadWeatherClient';

const MEASURED_TIME = '2026-09-23T11:15:00Z';
const CAMERA = {
  id: 'C04507',
  presetId: 'C0450702',
  name: 'vt3_Tampere_Lakalaiva',
  lat: 61.4635,
  lon: 23.769,
};

function buildFeature(id: number | string, properties: object = {}) {
  return {
    id,
    geometry: { coordinates: [23.769012, 61.463489, 0] },
    properties: { name: 'vt3_Tampere_Lakalaiva', collectionStatus: 'GATHERING', ...properties },
  };
}

function buildCamera(presets: [suffix: string, inCollection: boolean][], id = CAMERA.id) {
  return buildFeature(id, {
    presets: presets.map(([suffix, inCollection]) => ({ id: id + suffix, inCollection })),
  });
}

function buildSensorValue(id: number, value: number, reliability?: string) {
  return { id, value, measuredTime: MEASURED_TIME, reliability };
}

async function createClient(body: object) {
  const { http, requests } = await startLoopbackServer(() => ({ body }));
  return { client: createRoadWeatherClient(http), requests };
}

describe('fetchStations', () => {
  test('keeps the operating stations that have a position', async () => {
    const { client } = await createClient({
      features: [
        buildFeature(1),
        buildFeature(2, { collectionStatus: 'REMOVED_TEMPORARILY' }),
        { ...buildFeature(3), geometry: null },
      ],
    });
    expect(await client.fetchStations()).toEqual([
      { id: 1, name: 'vt3_Tampere_Lakalaiva', lat: 61.4635, lon: 23.769 },
    ]);
  });

  test('treats an empty list as an outage', async () => {
    const { client } = await createClient({ features: [] });
    await expect(client.fetchStations()).rejects.toMatchObject({ kind: 'noData' });
  });

  test('identifies the app to weather v2', async () => {
    const { client, requests } = await createClient({ features: [buildFeature(1)] });
    await client.fetchStations();
    expect(requests[0].url.pathname).toBe('/api/weather/v2/stations');
    expect(requests[0].headers['digitraffic-user']).toMatch(/^Kolme\/\d+\.\d+\.\d+$/);
  });
});

test.each([
  ['fetchStations', (index: number) => buildFeature(10_000 + index)],
  ['fetchCameras', (index: number) => buildCamera([['01', true]], `C${10_000 + index}`)],
] as const)('%s gives under 200 kB to store for 1,500 sites', async (method, buildSite) => {
  const { client } = await createClient({
    features: Array.from({ length: 1500 }, (_, index) => buildSite(index)),
  });
  expect(JSON.stringify(await client[method]()).length).toBeLessThan(200_000);
});

test('fetchStationNames accepts a station that lacks a language', async () => {
  const { client } = await createClient({ properties: { names: { fi: 'Tie 3 Tampere' } } });
  expect(await client.fetchStationNames(1)).toEqual({ fi: 'Tie 3 Tampere' });
});

describe('fetchMeasurements', () => {
  test('maps sensors by id and drops faulty and unused ones', async () => {
    const { client } = await createClient({
      sensorValues: [
        buildSensorValue(16, 4),
        buildSensorValue(3, -40, 'FAULTY'),
        buildSensorValue(176, 0.4, 'OK'),
      ],
    });
    expect(await client.fetchMeasurements(1)).toEqual([
      { quantity: 'friction', value: 0.4, time: Date.parse(MEASURED_TIME) },
    ]);
  });

  test('sends at most three requests at a time', async () => {
    let activeCount = 0;
    let peakCount = 0;
    const client = createRoadWeatherClient({
      async get() {
        activeCount += 1;
        peakCount = Math.max(peakCount, activeCount);
        await new Promise(setImmediate);
        activeCount -= 1;
        return { status: 200, headers: {}, body: '{"sensorValues":[]}' };
      },
    });
    await Promise.all([1, 2, 3, 4, 5, 6].map((stationId) => client.fetchMeasurements(stationId)));
    expect(peakCount).toBe(3);
  });
});

describe('fetchCameras', () => {
  test('prefers a collected view of the road to the close-up', async () => {
    const { client } = await createClient({
      features: [
        buildCamera([
          ['09', true],
          ['01', false],
          ['02', true],
        ]),
      ],
    });
    expect(await client.fetchCameras()).toEqual([CAMERA]);
  });

  test('drops a camera without a collected preset', async () => {
    const { client } = await createClient({
      features: [buildCamera([['01', false]], 'C00001'), buildCamera([['09', true]])],
    });
    expect((await client.fetchCameras()).map(({ presetId }) => presetId)).toEqual(['C0450709']);
  });

  test('a list of 1000 cameras fits one stored value', async () => {
    const { client } = await createClient({ features: Array(1000).fill(buildCamera([['01', true]])) });
    expect(JSON.stringify(await client.fetchCameras()).length).toBeLessThan(200_000);
  });
});

test('fetchCameraImage accepts a preset without a time', async () => {
  const { client } = await createClient({ presets: [{ id: CAMERA.presetId, measuredTime: null }] });
  expect(await client.fetchCameraImage(CAMERA)).toMatchObject({
    uri: 'https://weathercam.digitraffic.fi/C0450702.jpg',
    capturedAt: null,
  });
});

const VALID_BODIES: [keyof RoadWeatherClient, unknown, object][] = [
  ['fetchStations', undefined, { features: [buildFeature(1), buildFeature(2)] }],
  ['fetchStationNames', 1, { properties: { names: { en: 'Road 3', fi: 'Tie 3' } } }],
  ['fetchMeasurements', 1, { sensorValues: [buildSensorValue(1, 2.5), buildSensorValue(27, 1)] }],
  ['fetchCameras', undefined, { features: [buildCamera([['01', true]])] }],
  ['fetchCameraImage', CAMERA, { presets: [{ id: CAMERA.presetId, measuredTime: MEASURED_TIME }] }],
];

for (const [methodName, argument, body] of VALID_BODIES) {
  describeClientFaults(methodName, {
    hosts: ['tie.digitraffic.fi'],
    getValidReply: () => ({ body }),
    call: (http) => createRoadWeatherClient(http)[methodName](argument),
  });
}
