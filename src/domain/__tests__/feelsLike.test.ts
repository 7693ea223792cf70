import { computeFeelsLikeC, computeHumidityEffectC, resolveDewPointC } from '../feelsLike';

test.each([-25, 0, 14, 30])('calm air at 50 %% humidity feels like its temperature of %d °C', (tempC) => {
  expect(computeFeelsLikeC({ tempC, windMs: 0, humidityPct: 50 })).toBeCloseTo(tempC);
});

test.each([
  [0, 5, -5.0],
  [-20, 5, -27.7],
  [-10, 15, -20.6],
])('%d °C in a wind of %d m/s feels like %d °C', (tempC, windMs, expectedC) => {
  expect(computeFeelsLikeC({ tempC, windMs, humidityPct: 85 })).toBeCloseTo(expectedC, 1);
});

test.each([
  [80, 36.0],
  [20, 28.0],
])('32 °C in calm air at %d %% humidity feels like %d °C', (humidityPct, expectedC) => {
  expect(computeFeelsLikeC({ tempC: 32, windMs: 0, humidityPct })).toBeCloseTo(expectedC, 1);
});

test('humidity has no effect in cool air', () => {
  expect(computeHumidityEffectC({ tempC: 14.5, windMs: 0, humidityPct: 100 })).toBe(0);
});

test('a reported dew point is used as it is', () => {
  expect(resolveDewPointC({ tempC: 20, humidityPct: 50, dewPointC: 8 })).toBe(8);
});

test('a missing dew point is computed from the humidity', () => {
  expect(resolveDewPointC({ tempC: 20, humidityPct: 50, dewPointC: null })).toBeCloseTo(9.3, 1);
});

test('the dew point never exceeds the air temperature', () => {
  expect(resolveDewPointC({ tempC: 5, humidityPct: 100, dewPointC: 5.4 })).toBe(5);
});
