import fc from 'fast-check';

import { buildHourPoint } from '../../../test/support/forecastBuilders';
import { computeConsensus, isDeviating } from '../consensus';
import { WEATHER_SYMBOLS } from '../weatherSymbol';

function computeConsensusOf(field, values) {
  return computeConsensus(values.map((value) => buildHourPoint({ [field]: value })));
}

describe('agreement', () => {
  test.each([
    [[10, 10.5, 11], 'high'],
    [[2.9, 3.5, 4.4], 'high'],
    [[2.9, 3.5, 4.5], 'moderate'],
    [[1.4, 3.0, 4.4], 'moderate'],
    [[1.4, 3.0, 4.5], 'low'],
    [[4, 6], 'moderate'],
    [[10], 'low'],
  ])('%j °C is %s', (temperatures, expected) => {
    expect(computeConsensusOf('tempC', temperatures).agreement).toBe(expected);
  });
});

describe('values', () => {
  test('there is no consensus without a source', () => {
    expect(computeConsensus([])).toBeNull();
  });

  test('temperature is the mean, and the spread is the range', () => {
    expect(computeConsensusOf('tempC', [5, 9, 10])).toMatchObject({
      tempC: 8,
      spreadTempC: 5,
      sourceCount: 3,
    });
  });

  test('precipitation is the median of three sources', () => {
    expect(computeConsensusOf('precipMm', [0, 0, 4]).precipMm).toBe(0);
  });

  test('precipitation is the mean of two sources', () => {
    expect(computeConsensusOf('precipMm', [0, 4]).precipMm).toBe(2);
  });

  test('an optional value is the mean of the sources that have it', () => {
    expect(computeConsensusOf('visibilityM', [1000, null, 3000]).visibilityM).toBe(2000);
  });

  test('wind from 350° and from 10° is wind from the north', () => {
    expect(computeConsensusOf('windDirectionDeg', [350, 10]).windDirectionDeg).toBe(0);
  });

  test('opposite winds have no direction', () => {
    expect(computeConsensusOf('windDirectionDeg', [90, 270]).windDirectionDeg).toBeNull();
  });
});

describe('symbol', () => {
  test('is the majority', () => {
    expect(computeConsensusOf('symbol', ['clear', 'cloudy', 'clear']).symbol).toBe('clear');
  });

  test('is the middle severity without a majority', () => {
    expect(computeConsensusOf('symbol', ['fog', 'clear', 'cloudy']).symbol).toBe('cloudy');
  });

  test('shows no precipitation under 0.1 mm', () => {
    const point = buildHourPoint({ symbol: 'rain', precipMm: 0.05, cloudPct: 100 });
    expect(computeConsensus([point, point]).symbol).toBe('cloudy');
  });
});

describe('deviation', () => {
  test.each([
    ['tempC', 12.1, 10.1, false],
    ['tempC', 12.2, 10.1, true],
    ['precipMm', 2.2, 1.2, false],
    ['precipMm', 4, 0, true],
    ['windMs', 1.4, 4.4, false],
    ['windMs', 1.3, 4.4, true],
  ])('%s of %d against a consensus of %d: %s', (field, value, consensusValue, expected) => {
    expect(
      isDeviating(buildHourPoint({ [field]: value }), computeConsensusOf(field, [consensusValue]), field),
    ).toBe(expected);
  });

  test('precipitation spread over a 6-hour step never deviates', () => {
    const point = buildHourPoint({ precipMm: 4, isInterpolated: true });
    expect(isDeviating(point, computeConsensusOf('precipMm', [0]), 'precipMm')).toBe(false);
  });
});

describe('properties', () => {
  const NUMERIC_FIELDS = ['tempC', 'precipMm', 'windMs', 'humidityPct', 'cloudPct'];
  const createTenthsArbitrary = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
  const pointArbitrary = fc
    .record({
      tempC: createTenthsArbitrary(-60, 55),
      precipMm: createTenthsArbitrary(0, 40),
      windMs: createTenthsArbitrary(0, 40),
      humidityPct: createTenthsArbitrary(0, 100),
      cloudPct: fc.integer({ min: 0, max: 100 }),
      symbol: fc.constantFrom(...WEATHER_SYMBOLS),
    })
    .map(buildHourPoint);
  const pointsArbitrary = fc.array(pointArbitrary, { minLength: 1, maxLength: 3 });
  const options = { seed: 3, numRuns: 500 };

  test('each value is within the range of the sources', () => {
    const property = fc.property(pointsArbitrary, (points) => {
      for (const field of NUMERIC_FIELDS) {
        const values = points.map((point) => point[field]);
        expect(computeConsensus(points)[field]).toBeGreaterThanOrEqual(Math.min(...values) - 1e-9);
        expect(computeConsensus(points)[field]).toBeLessThanOrEqual(Math.max(...values) + 1e-9);
      }
    });
    fc.assert(property, options);
  });

  test('the result is independent of the order of the sources', () => {
    const permutationsArbitrary = pointsArbitrary.chain((points) =>
      fc.tuple(fc.constant(points), fc.shuffledSubarray(points, { minLength: points.length })),
    );
    const property = fc.property(permutationsArbitrary, ([points, shuffledPoints]) => {
      const expected = computeConsensus(points);
      const approximateValues = Object.fromEntries(
        NUMERIC_FIELDS.map((field) => [field, expect.closeTo(expected[field], 9)]),
      );
      expect(computeConsensus(shuffledPoints)).toEqual({ ...expected, ...approximateValues });
    });
    fc.assert(property, options);
  });
});
