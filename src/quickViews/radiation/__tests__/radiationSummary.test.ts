import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildReading, ORIGIN } from '../../../../test/support/observationBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import type { StationReading } from '../../../domain/stations';
import { HOUR_MS } from '../../../domain/time';
import { getRadiationLevel, summarizeRadiation } from '../radiationSummary';

const normalReading = buildReading({ value: 0.112 });

function summarize(readings: StationReading[], { isStale = false, now = TEST_TIME } = {}) {
  return summarizeRadiation(readings, { place: ORIGIN, localizer: createTestLocalizer(), now, isStale });
}

test.each([
  [0.304, 'normal'],
  [0.31, 'raised'],
  [0.4, 'raised'],
  [0.41, 'elevated'],
])('%f µSv/h is %s', (doseRate, expectedLevel) => {
  expect(getRadiationLevel(doseRate)).toBe(expectedLevel);
});

test.each([
  [0.112, '0.11 µSv/h', 'Within the normal background level'],
  [0.35, '0.35 µSv/h', 'Slightly above normal. Heavy rain can cause this.'],
  [12, '12.00 µSv/h', 'Above normal. See STUK for official information.'],
])('describes %f µSv/h', (value, headline, sentence) => {
  expect(summarize([buildReading({ value })])).toMatchObject({ headline, sentence });
});

test('names a nearby station at a higher level', () => {
  const readings = [normalReading, buildReading({ name: 'Loviisa', distanceKm: 40, value: 0.52 })];
  expect(summarize(readings)).toMatchObject({ sentence: 'Higher nearby: 0.52 µSv/h at Loviisa' });
});

test('skips a nearer station whose value is old', () => {
  const silentReading = buildReading({ name: 'Silent', distanceKm: 1, time: TEST_TIME - 3 * HOUR_MS });
  expect(summarize([silentReading, normalReading])).toMatchObject({ source: { name: 'Kumpula' } });
});

test.each([
  ['an old value', { now: TEST_TIME + 2 * HOUR_MS }],
  ['a value whose refresh failed', { isStale: true }],
])('%s never reads as normal', (_, options) => {
  expect(summarize([normalReading], options)).toEqual({
    emptyMessage: 'No current measurement. The last one was 0.11 µSv/h (Kumpula · 5 km · 14:00).',
  });
});
