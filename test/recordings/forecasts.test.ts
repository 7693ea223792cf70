import { TAMPERE } from '../../dev/samplePlaces';
import { computeSum } from '../../src/domain/numbers';
import { createGeocoder } from '../../src/services/openMeteo/geocoder';
import { fetchRecordedForecast } from '../support/fetchRecordedForecast';
import { buildForecast } from '../support/forecastBuilders';
import { startLoopbackServer } from '../support/loopbackServer';
import { readRecording } from '../support/readRecording';

describe('FMI', () => {
  const now = Date.parse('2026-10-24T00:10:00Z');
  const fetchRecording = (name: string) => fetchRecordedForecast('fmi', `fmi/${name}.xml`, now);

  test('the first hour in Tampere has the precipitation of the second row', async () => {
    expect((await fetchRecording('edited-tampere-10-days')).points[0]).toEqual({
      time: Date.parse('2026-10-24T00:00:00Z'),
      tempC: 9.8,
      precipMm: 0.179,
      windMs: 3.7,
      gustMs: 5.7,
      windDirectionDeg: 137,
      humidityPct: 96,
      pressureHpa: 1013.7,
      cloudPct: 95,
      visibilityM: null,
      dewPointC: 9.2,
      symbol: 'lightRain',
    });
  });

  test('the first hour in Helsinki has the gust and symbol of the second row', async () => {
    const { points } = await fetchRecording('edited-helsinki-10-days');
    expect(points[0]).toMatchObject({ tempC: 11.1, windMs: 5.2, gustMs: 8.2, symbol: 'lightRain' });
  });

  test('229 rows with values give 228 hours, and the NaN rows none', async () => {
    const { points } = await fetchRecording('edited-tampere-10-days');
    expect(points).toHaveLength(228);
    expect(points.at(-1)).toMatchObject({ time: Date.parse('2026-11-02T11:00:00Z'), tempC: 6, gustMs: 8.4 });
  });

  test('25 October, when daylight saving time ends, has 25 hours', async () => {
    const { points } = await fetchRecording('edited-tampere-10-days');
    const [, day] = buildForecast({ fmi: points }, { place: TAMPERE, now }).days;
    expect(day.hours).toHaveLength(25);
    expect(day.summaries.fmi).toEqual({ minC: 8.2, maxC: 9.9, precipMm: 0 });
  });

  test('Paris is not covered', async () => {
    expect(await fetchRecording('edited-outside-area-http-400')).toMatchObject({ isCovered: false });
  });

  test('HTTP 400 for invalid coordinates is an error', async () => {
    await expect(fetchRecording('invalid-coordinates-http-400')).rejects.toMatchObject({ status: 400 });
  });
});

describe('MET Norway', () => {
  const now = Date.parse('2026-10-12T15:10:00Z');
  const fetchRecording = (name: string) => fetchRecordedForecast('metno', `metno/complete-${name}.json`, now);

  test('the first hour in Oslo has the gust of the second entry', async () => {
    expect((await fetchRecording('oslo')).points[0]).toEqual({
      time: Date.parse('2026-10-12T15:00:00Z'),
      tempC: 9.4,
      precipMm: 0,
      windMs: 1.9,
      gustMs: 3.7,
      windDirectionDeg: 63,
      humidityPct: 62,
      pressureHpa: 1022.1,
      cloudPct: 9,
      visibilityM: null,
      dewPointC: 2.4,
      symbol: 'clear',
    });
  });

  test('the first 6-hour step in Oslo, from 9.9 to 9.1 °C, follows 51 hourly entries', async () => {
    const { points } = await fetchRecording('oslo');
    expect(points.findIndex(({ isInterpolated }) => isInterpolated)).toBe(51);
    expect(points[54]).toMatchObject({ tempC: 9.5, stepMinC: 9, stepMaxC: 10.2, symbol: 'partlyCloudy' });
  });

  test.each([
    ['oslo', 237, 16.1],
    ['toulouse-no-gust', 225, 9.5],
    ['longyearbyen', 237, 23.1],
  ])('%s has %d hours and %d mm in all', async (name, hourCount, totalMm) => {
    const { points } = await fetchRecording(name);
    expect(points).toHaveLength(hourCount);
    expect(computeSum(points.map(({ precipMm }) => precipMm))).toBeCloseTo(totalMm, 1);
  });

  test('Toulouse has no gusts', async () => {
    const { points } = await fetchRecording('toulouse-no-gust');
    expect(new Set(points.map(({ gustMs }) => gustMs))).toEqual(new Set([null]));
  });
});

describe('the geocoder', () => {
  async function searchRecording(name: string) {
    const body = readRecording(`openmeteo/geocoding-${name}.json`);
    const { http } = await startLoopbackServer(() => ({ body }));
    return createGeocoder(http).searchPlaces(name, 'en');
  }

  test('finds Enschede', async () => {
    expect((await searchRecording('enschede'))[0]).toEqual({
      name: 'Enschede',
      lat: 52.2183,
      lon: 6.8958,
      countryCode: 'NL',
      countryName: 'The Netherlands',
      adminArea: 'Overijssel',
      timeZone: 'Europe/Amsterdam',
    });
  });

  test('tells three towns named Frederick apart', async () => {
    const places = await searchRecording('same-name');
    expect(places.map(({ adminArea }) => adminArea)).toEqual(['Maryland', 'Oklahoma', 'Colorado']);
  });

  test('keeps results that omit fields', async () => {
    expect(await searchRecording('missing-fields')).toMatchObject([
      { name: 'Antarctica', countryCode: '', countryName: '' },
      { name: 'Île MacMurdo', countryCode: 'TF', countryName: '' },
      { name: 'Atlantic Point', adminArea: 'Maine' },
    ]);
  });

  test('returns no places without a match', async () => {
    expect(await searchRecording('no-match')).toEqual([]);
  });
});
