import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildForecast, buildHourPoints } from '../../../../test/support/forecastBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { describeHour } from '../describeHour';

test('an hour is one spoken sentence with words for signs and units', () => {
  const { hours } = buildForecast({
    fmi: buildHourPoints(1, () => ({ tempC: -7 })),
    metno: buildHourPoints(1, () => ({ tempC: -3 })),
  });
  expect(describeHour(hours[0], TEST_TIME, false, createTestLocalizer())).toBe(
    '14:00, partly cloudy, minus 5 degrees, 3 metres per second, low agreement, FMI minus 7 degrees, MET Norway minus 3 degrees',
  );
});
