import { createGeomagneticActivityClient } from '../../src/services/fmi/geomagneticActivityClient';
import { createKpForecastClient } from '../../src/services/noaa/kpForecastClient';
import { createPollenClient } from '../../src/services/turkuUniversity/pollenClient';
import { NO_POLLEN } from '../support/airAndAuroraBuilders';
import { startLoopbackServer } from '../support/loopbackServer';
import { readRecording } from '../support/readRecording';

async function serveBody(body: Buffer) {
  const { http } = await startLoopbackServer(() => ({ body }));
  return http;
}

describe('R-index', () => {
  async function fetchMagnetometers() {
    const http = await serveBody(readRecording('aurora/fmi-r-index.json'));
    return createGeomagneticActivityClient(http).fetchMagnetometers();
  }

  test('reads Nurmijärvi', async () => {
    expect(await fetchMagnetometers()).toContainEqual({
      name: 'Nurmijärvi',
      lat: 60.5,
      lon: 24.65,
      measuredAt: Date.parse('2026-09-07T11:55:00Z'),
      rIndex: 94,
      lowerLimit: 60,
      upperLimit: 120,
    });
  });

  test('omits only Pello, whose value is null', async () => {
    const names = (await fetchMagnetometers()).map((station) => station.name);
    expect(names).toHaveLength(10);
    expect(names).not.toContain('Pello');
  });
});

test.each([
  ['kp-forecast-objects.json', '2026-10-21T06:00:00Z', 4.67],
  ['kp-forecast-objects-storm.json', '2026-09-09T21:00:00Z', 5.67],
  ['kp-forecast-legacy-rows.json', '2026-02-05T03:00:00Z', 5.33],
])('%s has 81 Kp intervals, among them %s', async (fileName, time, kp) => {
  const http = await serveBody(readRecording(`aurora/${fileName}`));
  const intervals = await createKpForecastClient(http).fetchKpIntervals();
  expect(intervals).toHaveLength(81);
  expect(intervals).toContainEqual({ time: Date.parse(time), kp });
});

describe('pollen', () => {
  test('reads the June bulletin', async () => {
    const http = await serveBody(readRecording('pollen/bulletin-2026-06-10-latin1.txt'));
    const { sites, ...dates } = await createPollenClient(http).fetchBulletin();
    expect(dates).toEqual({
      observedDate: Date.parse('2026-06-10T12:00:00Z'),
      forecastStartDate: Date.parse('2026-06-11T12:00:00Z'),
      forecastEndDate: Date.parse('2026-06-13T12:00:00Z'),
    });
    expect(Object.fromEntries(sites.map((site) => [site.name, site.observed]))).toMatchObject({
      Helsinki: { ...NO_POLLEN, grasses: 'moderate' },
      Rovaniemi: { ...NO_POLLEN, birch: 'low', grasses: 'low' },
      Utsjoki: { ...NO_POLLEN, birch: 'low' },
    });
  });
});
