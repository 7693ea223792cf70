import { SAMPLE_PLACES } from '../../../../dev/samplePlaces';
import { buildForecast } from '../../../../test/support/forecastBuilders';
import { buildMetResponse } from '../../../../test/support/forecastResponses';
import { freezeClock } from '../../../../test/support/freezeClock';
import { TEST_TIME } from '../../../../test/support/testTime';
import { isPresent } from '../../../domain/numbers';
import { floorToHour, HOUR_MS } from '../../../domain/time';
import { mapTimeseries } from '../forecastMapping';
import { mapSymbolCode } from '../forecastSymbols';

const FIRST_TIME = floorToHour(TEST_TIME);
/** A midnight in the range of 6-hour steps. */
const STEP_TIME = Date.parse('2026-09-28T00:00:00Z');

/** `valuesByHour` holds the values of the entries by their offset in hours from `originTime`. */
function mapHoursFrom(originTime: number, valuesByHour: Record<number, object> = {}) {
  const { properties } = buildMetResponse((time) => valuesByHour[(time - originTime) / HOUR_MS] ?? {});
  return mapTimeseries(properties.timeseries)
    .filter(isPresent)
    .filter(({ time }) => time >= originTime);
}

beforeEach(() => freezeClock());

test('maps every variable of an hourly entry', () => {
  expect(mapHoursFrom(FIRST_TIME)[0]).toEqual({
    time: FIRST_TIME,
    tempC: 10,
    precipMm: 0,
    windMs: 3,
    gustMs: 6,
    windDirectionDeg: 180,
    humidityPct: 70,
    pressureHpa: 1013,
    cloudPct: 50,
    visibilityM: null,
    dewPointC: 5,
    symbol: 'partlyCloudy',
  });
});

test('takes only the gust from the next entry', () => {
  const storm = {
    instant: { wind_speed_of_gust: 19 },
    period: { precipitation_amount: 2 },
    symbolCode: 'rain',
  };
  expect(mapHoursFrom(FIRST_TIME, { 1: storm }).slice(0, 2)).toMatchObject([
    { gustMs: 19, precipMm: 0, symbol: 'partlyCloudy' },
    { gustMs: 6, precipMm: 2, symbol: 'rain' },
  ]);
});

test('has every hour once, up to the entry without a period', () => {
  const hourIndexes = mapHoursFrom(FIRST_TIME).map(({ time }) => (time - FIRST_TIME) / HOUR_MS);
  expect(hourIndexes).toEqual([...Array(235).keys()]);
});

test('drops an hour without a precipitation amount', () => {
  const [firstPoint] = mapHoursFrom(FIRST_TIME, { 0: { period: { precipitation_amount: undefined } } });
  expect(firstPoint.time).toBe(FIRST_TIME + HOUR_MS);
});

describe('a 6-hour step', () => {
  test('interpolates instant values linearly', () => {
    const points = mapHoursFrom(STEP_TIME, { 6: { instant: { air_temperature: 13 } } });
    expect(points.slice(0, 7).map(({ tempC }) => tempC)).toEqual([10, 10.5, 11, 11.5, 12, 12.5, 13]);
  });

  test('turns the wind through the smaller angle', () => {
    const points = mapHoursFrom(STEP_TIME, {
      0: { instant: { wind_from_direction: 340 } },
      6: { instant: { wind_from_direction: 40 } },
    });
    expect(points.slice(0, 6).map((point) => point.windDirectionDeg)).toEqual([340, 350, 0, 10, 20, 30]);
  });

  test('spreads precipitation evenly', () => {
    const points = mapHoursFrom(STEP_TIME, { 0: { period: { precipitation_amount: 3 } } });
    expect(points.slice(0, 6)).toMatchObject(Array(6).fill({ precipMm: 0.5, isInterpolated: true }));
  });

  test('has its extremes on the middle hour only', () => {
    const points = mapHoursFrom(STEP_TIME, {
      0: { period: { air_temperature_min: 6, air_temperature_max: 15 } },
    });
    expect(points.filter(({ stepMinC }) => stepMinC !== undefined)).toMatchObject([
      { time: STEP_TIME + 3 * HOUR_MS, stepMinC: 6, stepMaxC: 15 },
    ]);
  });

  test('is not interpolated towards an impossible value', () => {
    const [firstPoint] = mapHoursFrom(STEP_TIME, { 6: { instant: { air_temperature: 80 } } });
    expect(firstPoint.time).toBe(STEP_TIME + 12 * HOUR_MS);
  });
});

test('a day of 6-hour steps in Reykjavík has the extremes and the total of its steps', () => {
  const buildStep = (tempC: number, minC: number, maxC: number, precipMm: number) => ({
    instant: { air_temperature: tempC },
    period: { air_temperature_min: minC, air_temperature_max: maxC, precipitation_amount: precipMm },
  });
  const metno = mapHoursFrom(STEP_TIME, {
    0: buildStep(8, 6, 8, 0),
    6: buildStep(7, 7, 12, 0),
    12: buildStep(12, 11, 15, 3),
    18: buildStep(11, 10, 11, 1.2),
  });
  const place = SAMPLE_PLACES.find(({ name }) => name === 'Reykjavík');
  const day = buildForecast({ metno }, { place }).days.find(({ time }) => time === STEP_TIME);
  expect(day?.summaries.metno).toEqual({ minC: 6, maxC: 15, precipMm: 4.2 });
});

describe('symbol codes', () => {
  test.each([
    ['clearsky_polartwilight', 'clear'],
    ['fair_night', 'mostlyClear'],
    ['lightsnowshowers_day', 'snowShowers'],
    ['lightssleetshowersandthunder_day', 'thunder'],
    ['constructor', undefined],
  ])('%s is %s', (symbolCode, expected) => {
    expect(mapSymbolCode(symbolCode)).toBe(expected);
  });

  test('every combination of intensity, type and showers has a symbol', () => {
    const codes = ['light', '', 'heavy'].flatMap((intensity) =>
      ['rain', 'sleet', 'snow'].flatMap((type) => [`${intensity}${type}`, `${intensity}${type}showers_day`]),
    );
    expect(codes.filter((code) => !mapSymbolCode(code))).toEqual([]);
  });
});
