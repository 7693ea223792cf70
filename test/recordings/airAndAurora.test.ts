import { TAMPERE } from '../../dev/samplePlaces';
import { getHourlyValue } from '../../src/domain/airQuality';
import { createGeomagneticActivityClient } from '../../src/services/fmi/geomagneticActivityClient';
import { createKpForecastClient } from '../../src/services/noaa/kpForecastClient';
import { createAirQualityClient } from '../../src/services/openMeteo/airQualityClient';
import { createPollenClient } from '../../src/services/turkuUniversity/pollenClient';
import { NO_POLLEN } from '../support/airAndAuroraBuilders';
import { startLoopbackServer } from '../support/loopbackServer';
import { readRecording } from '../support/readRecording';

async function serveBody(body: Buffer | string | object) {
  const { http } = await startLoopbackServer(() => ({ body }));
  return http;
}

describe('air quality', () => {
  // No recording comes from the app's request. This one has every requested variable, but local ISO times.
  const recording = readRecording('openmeteo/air-quality-all-variables.json');

  test('rejects the recording as it is, because its times are not Unix times', async () => {
    const client = createAirQualityClient(await serveBody(recording));
    await expect(client.fetchAirQuality(TAMPERE)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('finds every requested variable once the times are converted', async () => {
    const body = JSON.parse(recording.toString());
    body.hourly.time = body.hourly.time.map((time: string) => Date.parse(`${time}:00+02:00`) / 1000);
    const forecast = await createAirQualityClient(await serveBody(body)).fetchAirQuality(TAMPERE);
    const time = Date.parse('2026-10-03T00:00:00Z');
    const variables = [
      'european_aqi',
      'pm2_5',
      'european_aqi_nitrogen_dioxide',
      'uv_index_clear_sky',
    ] as const;
    expect(variables.map((variable) => getHourlyValue(forecast, variable, time))).toEqual([42, 18.9, 32, 0]);
  });
});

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

  test('reads the last bulletin of the season, whose rows are empty', async () => {
    // The recording wraps the response body in its `text` field.
    const { text } = JSON.parse(readRecording('pollen/bulletin-2026-10-02-season-end.json').toString());
    const { sites } = await createPollenClient(await serveBody(text)).fetchBulletin();
    expect(sites.map((site) => site.observed)).toEqual(Array(8).fill(NO_POLLEN));
    expect(sites.filter((site) => site.forecast.ragweed === 'low').map((site) => site.name)).toEqual([
      'Turku',
      'Helsinki',
    ]);
  });
});
