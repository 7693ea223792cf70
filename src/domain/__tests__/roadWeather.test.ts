import { TEST_TIME } from '../../../test/support/testTime';
import { findNearby, summarizeRoadConditions, type RoadQuantity } from '../roadWeather';
import { MINUTE_MS } from '../time';

function buildMeasurements(values: Partial<Record<RoadQuantity, number[]>>, ageMinutes = 0) {
  return Object.entries(values).flatMap(([quantity, quantityValues]) =>
    quantityValues.map((value) => ({ quantity, value, time: TEST_TIME - ageMinutes * MINUTE_MS })),
  );
}

function summarizeValues(values: Partial<Record<RoadQuantity, number[]>>, ageMinutes = 0) {
  return summarizeRoadConditions(buildMeasurements(values, ageMinutes), TEST_TIME);
}

describe('slipperiness', () => {
  test.each([
    ['station 6021', [1, 7], [2, 3], [0.11], [-0.3], 'verySlippery'],
    ['station 2014', [4, 9], [1, 4], [0.54], [-0.5], 'slippery'],
    ['station 2052', [7], [2], [], [-1.3], 'slippery'],
    ['station 1070', [3], [0], [0.81], [0], 'possible'],
    ['station 1002', [3], [0], [0.78], [2.6], 'none'],
    ['station 1195', [], [], [], [], null],
    ['friction 0.30', [1], [], [0.3], [], 'slippery'],
    ['friction 0.60', [1], [], [0.6], [], 'none'],
    ['the lower of two frictions', [1], [], [0.82, 0.29], [], 'verySlippery'],
    ['friction 0, which is a fault', [1], [], [0], [], 'none'],
    ['an alarm without friction', [1], [2], [], [], 'slippery'],
    ['a film of ice with good friction', [7], [0], [0.8], [], 'possible'],
    ['frost without friction', [5], [0], [], [], 'possible'],
    ['a rain warning', [3], [4], [0.8], [5], 'possible'],
    ['a salted road below freezing', [4], [0], [0.8], [-2], 'none'],
    ['a faulty sensor with warning 0', [0], [0], [], [-3], null],
    ['undocumented surface codes', [13, 21], [], [], [], null],
  ])('%s', (_name, surfaceCode, warningCode, friction, roadTemperature, expected) => {
    expect(summarizeValues({ surfaceCode, warningCode, friction, roadTemperature }).slipperiness).toBe(
      expected,
    );
  });
});

describe('surface state', () => {
  test.each([
    ['the most severe code', [1, 9, 6], [], 'snow'],
    ['a detailed code before a coarse one', [1], [11], 'dry'],
    ['coarse code 11 when the detailed sensor is faulty', [0], [1, 11], 'ice'],
    ['coarse code 10', [], [10], 'wet'],
  ])('takes %s', (_name, surfaceCode, coarseSurfaceCode, expected) => {
    expect(summarizeValues({ surfaceCode, coarseSurfaceCode }).surfaceState).toBe(expected);
  });
});

describe('road temperature', () => {
  test('is the lowest of the embedded sensors', () => {
    expect(summarizeValues({ roadTemperature: [2, 1.4], opticalRoadTemperature: [0] }).roadTempC).toBe(1.4);
  });

  test('falls back to the optical sensor', () => {
    expect(summarizeValues({ opticalRoadTemperature: [0.5] }).roadTempC).toBe(0.5);
  });
});

describe('measurement age', () => {
  test('a value of 60 minutes counts', () => {
    expect(summarizeValues({ surfaceCode: [1] }, 60).slipperiness).toBe('none');
  });

  test('an older value leaves only its time', () => {
    expect(summarizeValues({ surfaceCode: [1], roadTemperature: [4], airTemperature: [5] }, 61)).toEqual({
      measuredAt: TEST_TIME - 61 * MINUTE_MS,
      airTempC: null,
      roadTempC: null,
      friction: null,
      surfaceState: null,
      slipperiness: null,
    });
  });
});

test('findNearby keeps the items within the radius, nearest first', () => {
  const items = [60.26, 60.28, 60.1].map((lat) => ({ lat, lon: 25 }));
  expect(findNearby(items, { lat: 60, lon: 25 }, 30).map(({ lat }) => lat)).toEqual([60.1, 60.26]);
});
