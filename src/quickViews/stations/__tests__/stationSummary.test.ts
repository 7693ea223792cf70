import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildReading } from '../../../../test/support/observationBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { formatSource, formatSpokenSource } from '../stationSummary';

const localizer = createTestLocalizer();
const reading = { ...buildReading({}), distanceKm: 5 };

test('a source names the station, the distance and the time', () => {
  expect(formatSource(reading, localizer, TEST_TIME)).toBe('Kumpula · 5 km · 14:00');
});

test('a daily measurement has a date instead of a time', () => {
  expect(formatSource({ ...reading, isDaily: true }, localizer, TEST_TIME)).toBe('Kumpula · 5 km · 23 Sep');
});

test('a spoken source spells out the distance', () => {
  expect(formatSpokenSource(reading, localizer, TEST_TIME)).toBe(
    'Kumpula, 5 kilometres away, measured at 14:00',
  );
});

test('a spoken forecast is not called a measurement', () => {
  expect(formatSpokenSource({ ...reading, isForecast: true }, localizer, TEST_TIME)).toBe(
    'Kumpula, 5 kilometres away, at 14:00',
  );
});
