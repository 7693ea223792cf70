import { buildAirQualityForecast } from '../../../../test/support/airAndAuroraBuilders';
import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { DAY_MS, floorToHour, HOUR_MS } from '../../../domain/time';
import { buildAirQualityChart } from '../airQualityChart';
import {
  describeTrend,
  findMainPollutant,
  formatConcentration,
  getAirQualityLevel,
  getPollutantReadings,
  getUpcomingHours,
} from '../airQualityHours';

const CURRENT_HOUR = floorToHour(TEST_TIME);
const english = createTestLocalizer();

/** `getIndex` takes the hours since the current one, which starts at 14:00. */
function buildHours(getIndex: (hourOffset: number) => number | null, now = TEST_TIME) {
  const forecast = buildAirQualityForecast({
    european_aqi: (time) => getIndex((time - CURRENT_HOUR) / HOUR_MS),
  });
  return getUpcomingHours(forecast, now);
}

function describeIndices(getIndex: (hourOffset: number) => number | null, localizer = english) {
  const hours = buildHours(getIndex);
  return hours[0] && describeTrend(hours[0], hours, localizer);
}

test.each([
  [0, 'good'],
  [20, 'good'],
  [21, 'fair'],
  [41, 'moderate'],
  [61, 'poor'],
  [100, 'veryPoor'],
  [101, 'extremelyPoor'],
  [400, 'extremelyPoor'],
])('index %d is %s', (index, expectedLevel) => {
  expect(getAirQualityLevel(index)).toBe(expectedLevel);
});

describe('getUpcomingHours', () => {
  test('starts at the hour of the clock, however old the forecast is', () => {
    const [current] = buildHours((hourOffset) => hourOffset, TEST_TIME + DAY_MS);
    expect(current).toEqual({ time: CURRENT_HOUR + DAY_MS, index: 24, level: 'fair' });
  });

  test('ends at the first missing hour', () => {
    expect(buildHours((hourOffset) => (hourOffset === 5 ? null : 10))).toHaveLength(5);
  });

  test('is empty after the end of the forecast', () => {
    expect(buildHours(() => 10, TEST_TIME + 6 * DAY_MS)).toEqual([]);
  });
});

describe('describeTrend', () => {
  test('reports a steady level for 24 hours', () => {
    expect(describeIndices((hourOffset) => (hourOffset < 24 ? 10 : 70))).toBe(
      'Stays good for the next 24 hours',
    );
  });

  test('promises no more hours than the forecast has', () => {
    expect(describeIndices((hourOffset) => (hourOffset < 5 ? 10 : null))).toBe(
      'Stays good for the next 5 hours',
    );
  });

  test('names the worst level, even when an improvement comes first', () => {
    expect(describeIndices((hourOffset) => [30, 10, 45, 65][hourOffset] ?? 30)).toBe(
      'Worsens to poor at 17:00',
    );
  });

  test('names the first improvement', () => {
    expect(describeIndices((hourOffset) => (hourOffset < 15 ? 50 : 30))).toBe(
      'Improves to fair tomorrow at 05:00',
    );
  });

  test('does not name a level that is still poor as an improvement', () => {
    expect(describeIndices((hourOffset) => (hourOffset < 3 ? 130 : 90))).toBe('Improves a little at 17:00');
  });

  test('inflects the level in Finnish', () => {
    const finnish = createTestLocalizer({ language: 'fi' });
    expect(describeIndices((hourOffset) => (hourOffset < 3 ? 10 : 50), finnish)).toBe(
      'Heikkenee välttäväksi klo 17.00',
    );
  });
});

describe('findMainPollutant', () => {
  test('compares indices, not concentrations', () => {
    const forecast = buildAirQualityForecast({
      ozone: () => 60,
      european_aqi_ozone: () => 20,
      pm10: () => 40,
      european_aqi_pm10: () => 37,
    });
    expect(findMainPollutant(getPollutantReadings(forecast, CURRENT_HOUR))).toBe('pm10');
  });

  test('finds none without indices', () => {
    expect(
      findMainPollutant(getPollutantReadings(buildAirQualityForecast({}), CURRENT_HOUR)),
    ).toBeUndefined();
  });
});

test('a missing concentration is a dash, not 0', () => {
  expect(formatConcentration(null, english)).toEqual({ value: '—', spokenValue: 'no data' });
});

test.each([
  [15, [0, 20, 40, 60]],
  [190, [0, 40, 80, 120, 160, 200]],
])('the axis for index %d has ticks at level boundaries', (index, expectedTicks) => {
  const { valueAxis } = buildAirQualityChart(
    buildHours(() => index),
    CURRENT_HOUR,
    english,
  );
  expect(valueAxis.ticks.map((tick) => tick.value)).toEqual(expectedTicks);
});
