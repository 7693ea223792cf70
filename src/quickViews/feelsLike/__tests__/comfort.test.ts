import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildHourPoint } from '../../../../test/support/forecastBuilders';
import { buildEffectStat, classifyComfort, describeCause, describeDewPoint } from '../comfort';

const localizer = createTestLocalizer();

test.each([
  [-12, 6, 85, 'A wind of 6 m/s makes −12° feel colder'],
  [30, 1, 80, 'Humidity of 80 % makes 30° feel warmer'],
  [32, 1, 15, 'Dry air makes 32° feel cooler'],
  [44, 9, 50, 'A hot wind of 9 m/s makes 44° feel hotter'],
  [10, 0.2, 70, 'Feels the same as the air temperature'],
  [22, 3, 68, 'Feels the same as the air temperature'],
])('%d °C, %d m/s and %d %% read "%s"', (tempC, windMs, humidityPct, expectedSentence) => {
  expect(describeCause(buildHourPoint({ tempC, windMs, humidityPct }), localizer)).toBe(expectedSentence);
});

test.each([
  [-30, 'crisp'],
  [9.9, 'crisp'],
  [10, 'pleasant'],
  [16, 'humid'],
  [18, 'muggy'],
  [21, 'oppressive'],
  [30, 'oppressive'],
])('a dew point of %d °C is %s', (dewPointC, expectedLevel) => {
  expect(classifyComfort(dewPointC)).toBe(expectedLevel);
});

test('the dew point is explained as the temperature at which moisture condenses', () => {
  expect(describeDewPoint(buildHourPoint({ tempC: 10, dewPointC: 5 }), localizer)).toMatch(
    /^Moisture condenses when the air cools to 5°\./,
  );
});

test('air within a degree of its dew point is described as prone to fog', () => {
  expect(describeDewPoint(buildHourPoint({ tempC: 10, dewPointC: 9 }), localizer)).toMatch(
    /close to its dew point/,
  );
});

test.each([
  [1.24, '+1.2°'],
  [-2.3, '−2.3°'],
  [-0.04, 'No effect'],
])('an effect of %d °C reads "%s"', (effectC, expectedValue) => {
  expect(buildEffectStat('Wind', effectC, localizer).value).toBe(expectedValue);
});

test('an effect in Fahrenheit has no 32° offset', () => {
  const fahrenheit = createTestLocalizer({ units: { temperature: 'fahrenheit', wind: 'mph' } });

  expect(buildEffectStat('Wind', -5, fahrenheit)).toMatchObject({
    value: '−9.0°',
    spokenValue: 'minus 9.0 degrees',
  });
});
