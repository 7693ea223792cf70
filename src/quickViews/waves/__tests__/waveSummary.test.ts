import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import {
  buildReading,
  getPointNorthOfOrigin,
  ORIGIN,
  WINTER_TIME,
} from '../../../../test/support/observationBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { floorToHour, HOUR_MS } from '../../../domain/time';
import { summarizeWaves, type WaveData } from '../waveSummary';
import { describeWaves, describeWaveTrend } from '../waveText';

const localizer = createTestLocalizer();
const buoy = { ...buildReading({ name: 'Suomenlinna', value: 0.8 }), periodS: 4.2, directionDeg: 225 };

function buildForecast(heights = [1.1, 1.2], startTime = TEST_TIME) {
  const hours = heights.map((value, hourIndex) => ({
    time: floorToHour(startTime) + hourIndex * HOUR_MS,
    value,
    periodS: 5,
    directionDeg: 180,
  }));
  return { ...getPointNorthOfOrigin(-10), hours };
}

function summarize(data: WaveData, { now = TEST_TIME, place = ORIGIN } = {}) {
  return summarizeWaves(data, { place, localizer, now });
}

test('leads with the nearest buoy', () => {
  expect(summarize([[buoy], buildForecast()])).toMatchObject({
    headline: '0.8 m',
    sentence: 'Slight sea from the southwest, period 4 s',
    source: { name: 'Suomenlinna', distanceKm: expect.closeTo(5), time: buoy.time },
  });
});

test('shows the forecast while the buoys are lifted', () => {
  expect(summarize([[], buildForecast([1.1, 1.2], WINTER_TIME)], { now: WINTER_TIME })).toMatchObject({
    headline: '1.1 m',
    sentence: 'Slight sea from the south, period 5 s (forecast)',
    source: { name: 'Forecast at sea', distanceKm: expect.closeTo(10), time: floorToHour(WINTER_TIME) },
    missingBuoyReason: 'lifted',
  });
});

test.each([
  ['is old', [{ ...buoy, time: TEST_TIME - 5 * HOUR_MS }], 'silent'],
  ['is in another sea area', [{ ...buoy, lat: 61.8, lon: 20.2 }], 'silent'],
  ['did not load', null, 'failed'],
])('shows the forecast when the buoy reading %s', (_, buoys, missingBuoyReason) => {
  expect(summarize([buoys, buildForecast()])).toMatchObject({
    headline: '1.1 m',
    source: { isForecast: true },
    missingBuoyReason,
  });
});

test('prefers a local forecast to a distant buoy', () => {
  const hanko = { lat: 59.83, lon: 22.95 };
  expect(summarize([[buoy], { ...buildForecast(), ...hanko }], { place: hanko })).toMatchObject({
    headline: '1.1 m',
  });
});

test('tells an inland place that the waves are at sea', () => {
  expect(summarize([[buoy], buildForecast()], { place: getPointNorthOfOrigin(100) })).toMatchObject({
    headline: '0.8 m at sea',
    spokenHeadline: '0.8 metres at sea',
  });
});

test('shows the buoy when the forecast did not load', () => {
  expect(summarize([[buoy], null])).toMatchObject({ headline: '0.8 m', hasForecastFailed: true });
});

test('drops the past hours of a cached forecast', () => {
  const forecast = buildForecast([3, 1.1, 1.2], TEST_TIME - HOUR_MS);
  expect(summarize([[], forecast])).toMatchObject({ forecast: { hours: [{ value: 1.1 }, { value: 1.2 }] } });
});

test('no buoy and no forecast in winter is an empty season', () => {
  expect(summarize([[], buildForecast([])], { now: WINTER_TIME })).toEqual({
    emptyMessage: expect.stringContaining('The sea may be frozen.'),
  });
});

test('an expired forecast in winter is not blamed on ice', () => {
  expect(summarize([[], buildForecast()], { now: WINTER_TIME })).toEqual({
    emptyMessage: 'No current buoy reading or wave forecast for this sea area.',
  });
});

test('an old buoy reading without a forecast is described as a past measurement', () => {
  expect(summarize([[buoy], null], { now: TEST_TIME + 5 * HOUR_MS })).toEqual({
    emptyMessage: expect.stringContaining('The last one was 0.8 m'),
  });
});

test.each([
  [0.4, 'Smooth sea'],
  [0.47, 'Slight sea'],
  [1.25, 'Moderate sea'],
  [2.5, 'Rough sea'],
  [4, 'Very rough sea'],
])('%f m without a period or a direction is "%s"', (value, expected) => {
  expect(describeWaves({ time: TEST_TIME, value, periodS: null, directionDeg: null }, localizer)).toBe(
    expected,
  );
});

test.each([
  [[1, 0.2, 1.9], 'Rising to 1.9 m at 16:00.'],
  [[1, 0.4, 1.1], 'Easing to 0.4 m at 15:00.'],
  [[1, 1.2, 0.8], 'Little change ahead.'],
])('describes the trend of %j', (heights, expected) => {
  expect(describeWaveTrend(buildForecast(heights).hours, localizer, TEST_TIME)).toBe(expected);
});
