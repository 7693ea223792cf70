import { buildHourPoint, buildHourPoints } from '../../../test/support/forecastBuilders';
import { TEST_TIME } from '../../../test/support/testTime';
import { HOUR_MS } from '../../domain/time';
import { createHourPoint, createSourceForecast } from '../forecastPoints';

const createPointWith = (values: object) => createHourPoint({ ...buildHourPoint(), ...values });

describe('createHourPoint', () => {
  test('rounds each value', () => {
    const values = { tempC: 9.86, precipMm: 0.16667, windMs: 3.74, humidityPct: 95.8, visibilityM: 8340.4 };
    expect(createPointWith(values)).toMatchObject({
      tempC: 9.9,
      precipMm: 0.167,
      windMs: 3.7,
      humidityPct: 96,
      visibilityM: 8340,
    });
  });

  test('rounds -0.04 °C to a positive zero', () => {
    expect(createPointWith({ tempC: -0.04 })?.tempC).toBe(0);
  });

  test('clamps a value that is just outside its range', () => {
    expect(createPointWith({ precipMm: -0.1, humidityPct: 100.4 })).toMatchObject({
      precipMm: 0,
      humidityPct: 100,
    });
  });

  test.each([
    { tempC: null },
    { tempC: NaN },
    { tempC: '10' },
    { tempC: 283.15 },
    { precipMm: undefined },
    { precipMm: -1 },
    { windMs: Infinity },
    { humidityPct: 140 },
    { symbol: undefined },
  ])('drops an hour with %p', (values) => {
    expect(createPointWith(values)).toBeNull();
  });

  test('keeps an hour whose optional values are impossible, without them', () => {
    expect(createPointWith({ pressureHpa: 101_300, visibilityM: -9999 })).toMatchObject({
      tempC: 10,
      pressureHpa: null,
      visibilityM: null,
    });
  });
});

describe('createSourceForecast', () => {
  test('keeps 241 hours from the current one', () => {
    const points = buildHourPoints(300, undefined, TEST_TIME - 5 * HOUR_MS);
    expect(createSourceForecast(points, TEST_TIME).points).toEqual(points.slice(5, 246));
  });

  test('sorts the hours', () => {
    const [first, second] = buildHourPoints(2);
    expect(createSourceForecast([second, first], TEST_TIME).points).toEqual([first, second]);
  });

  test('drops a time that is not a whole hour', () => {
    const points = [buildHourPoint({ time: TEST_TIME }), buildHourPoint()];
    expect(createSourceForecast(points, TEST_TIME).points).toEqual([buildHourPoint()]);
  });

  test('throws when every hour is in the past', () => {
    expect(() => createSourceForecast(buildHourPoints(3), TEST_TIME + 3 * HOUR_MS)).toThrow(
      expect.objectContaining({ kind: 'noData' }),
    );
  });
});
