import { HELSINKI } from '../../dev/samplePlaces';
import { isIceSeason } from '../../src/domain/stations';
import { createProviderClients } from '../../src/services/createProviderClients';
import { createHttpClient } from '../../src/services/http/createHttpClient';
import { TEST_USER_AGENT } from '../support/loopbackServer';

const clients = createProviderClients(createHttpClient({ userAgent: TEST_USER_AGENT }));
const testInOpenWaterSeason = isIceSeason(Date.now()) ? test.skip : test;

test('every warning document loads', async () => {
  expect((await clients.warnings.fetchWarnings(HELSINKI)).isComplete).toBe(true);
});

test('the nearest snow station has a month of history', async () => {
  const [nearest] = await clients.snowDepth.fetchReadings(HELSINKI);
  expect(nearest?.history?.length).toBeGreaterThan(20);
});

test('the nearest radiation station has an hourly history', async () => {
  const [nearest] = await clients.radiation.fetchReadings(HELSINKI);
  expect(nearest?.history?.length).toBeGreaterThan(48);
});

test('a mareograph reports the sea temperature', async () => {
  const readings = await clients.seaTemperature.fetchReadings();
  expect(readings.map(({ name }) => name)).toContain('Helsinki Kaivopuisto');
});

testInOpenWaterSeason('the wave forecast covers two days', async () => {
  expect((await clients.waves.fetchForecast(HELSINKI)).hours.length).toBeGreaterThan(48);
});

testInOpenWaterSeason('a buoy reports waves', async () => {
  expect(await clients.waves.fetchBuoys()).not.toHaveLength(0);
});

testInOpenWaterSeason('a lake reports its temperature', async () => {
  expect(await clients.lakeTemperature.fetchReadings()).not.toHaveLength(0);
});
