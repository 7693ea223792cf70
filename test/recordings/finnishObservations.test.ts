import { HELSINKI } from '../../dev/samplePlaces';
import { createRadiationClient } from '../../src/services/fmi/radiationClient';
import { createSeaTemperatureClient } from '../../src/services/fmi/seaTemperatureClient';
import { createSnowDepthClient } from '../../src/services/fmi/snowDepthClient';
import { createWavesClient } from '../../src/services/fmi/wavesClient';
import { createLakeTemperatureClient } from '../../src/services/syke/lakeTemperatureClient';
import { startLoopbackServer } from '../support/loopbackServer';
import { readRecording } from '../support/readRecording';

const WAVES = 'fmi-observations/wave-multipointcoverage.xml';
const EMPTY_COLLECTION = 'fmi-observations/empty-feature-collection.xml';

async function serveRecording(selectPath: (href: string) => string, status = 200) {
  const { http } = await startLoopbackServer(({ url }) => ({
    status,
    body: readRecording(selectPath(url.href)),
  }));
  return http;
}

test('six of the eight buoy stations measure waves', async () => {
  expect(await createWavesClient(await serveRecording(() => WAVES)).fetchBuoys()).toHaveLength(6);
});

test('a buoy reading is its newest wave row', async () => {
  const buoys = await createWavesClient(await serveRecording(() => WAVES)).fetchBuoys();
  expect(buoys.find(({ name }) => name === 'Helsinki Suomenlinna')).toMatchObject({
    time: Date.parse('2026-11-11T04:00:00Z'),
    value: 0.4,
    periodS: 3.2,
    directionDeg: 187,
  });
});

test('a sea temperature is the newest temperature row of a buoy', async () => {
  const http = await serveRecording((href) => (href.includes('mareograph') ? EMPTY_COLLECTION : WAVES));
  const readings = await createSeaTemperatureClient(http).fetchReadings();
  expect(readings.find(({ name }) => name === 'Helsinki Suomenlinna')).toMatchObject({
    time: Date.parse('2026-11-11T04:55:00Z'),
    value: 9.3,
  });
});

test('an empty collection has no buoys', async () => {
  expect(await createWavesClient(await serveRecording(() => EMPTY_COLLECTION)).fetchBuoys()).toEqual([]);
});

test('an empty collection has no snow stations', async () => {
  const client = createSnowDepthClient(await serveRecording(() => EMPTY_COLLECTION));
  expect(await client.fetchReadings(HELSINKI)).toEqual([]);
});

test('"No data available" for every point fails the wave forecast', async () => {
  const http = await serveRecording(() => 'fmi-observations/exception-no-data-http-400.xml', 400);
  await expect(createWavesClient(http).fetchForecast(HELSINKI)).rejects.toMatchObject({ kind: 'noData' });
});

test('radiation stations come nearest first, the nearest with its history', async () => {
  const http = await serveRecording(() => 'fmi-observations/radiation-multipointcoverage.xml');
  expect(await createRadiationClient(http).fetchReadings(HELSINKI)).toMatchObject([
    {
      name: 'Helsinki Suomenlinna',
      value: 0.174,
      history: [{ value: 0.173 }, { value: 0.169 }, { value: 0.174 }],
    },
    { name: 'Helsinki Vuosaaren Satama', value: 0.105, time: Date.parse('2026-09-08T11:00:00Z') },
  ]);
});

test('a lake reading joins its site and its newest value', async () => {
  const http = await serveRecording((href) =>
    href.includes('/Paikka') ? 'syke/sites-sample.json' : 'syke/surface-temperature-3094.json',
  );
  expect(await createLakeTemperatureClient(http).fetchReadings()).toMatchObject([
    {
      name: 'Päijänne, Päijätsalo',
      lat: expect.closeTo(61.4675, 4),
      lon: expect.closeTo(25.59, 4),
      time: Date.parse('2026-01-01T06:00:00Z'),
      value: 0.2,
    },
  ]);
});

test('an empty Syke response has no lakes', async () => {
  const client = createLakeTemperatureClient(await serveRecording(() => 'syke/empty-response.json'));
  expect(await client.fetchReadings()).toEqual([]);
});
