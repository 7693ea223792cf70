import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildWarning } from '../../../../test/support/observationBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { WeatherWarning } from '../../../domain/warnings';
import {
  buildTimeline,
  resolveWarningData,
  selectActiveWarnings,
  summarizeWarnings,
} from '../warningSummary';

const TIME_ZONE = 'Europe/Helsinki';
const inForce = buildWarning();
const upcoming = buildWarning({ id: 'upcoming', start: TEST_TIME + DAY_MS, end: TEST_TIME + 2 * DAY_MS });
const expired = buildWarning({ id: 'expired', end: TEST_TIME });

function resolveStatus(
  warnings: WeatherWarning[],
  { isComplete = true, isStale = false, ageMs = 0, isFetching = false },
) {
  const data = { warnings, isComplete };
  const fetchedAt = TEST_TIME - ageMs;
  return resolveWarningData(
    { status: 'ready', data, fetchedAt, isStale, retry: jest.fn() },
    isFetching,
    TEST_TIME,
  ).status;
}

function summarize(warnings: WeatherWarning[], isComplete = true) {
  return summarizeWarnings({ warnings, isComplete }, createTestLocalizer(), TEST_TIME);
}

test('orders active warnings by level, then by onset', () => {
  const warnings = [upcoming, expired, inForce, { ...upcoming, id: 'red', level: 'red' as const }];
  expect(selectActiveWarnings(warnings, TEST_TIME).map(({ id }) => id)).toEqual(['red', 'wind', 'upcoming']);
});

test.each([
  ['recent and complete', { ageMs: 30 * MINUTE_MS }, 'ready'],
  ['incomplete', { isComplete: false }, 'failed'],
  ['stale', { isStale: true }, 'failed'],
  ['due for a refresh', { ageMs: 31 * MINUTE_MS }, 'loading'],
  ['stale and being refreshed', { isStale: true, isFetching: true }, 'loading'],
])('a report without active warnings that is %s', (_, options, expectedStatus) => {
  expect(resolveStatus([expired], options)).toBe(expectedStatus);
});

test('a stale report still shows its active warnings', () => {
  expect(resolveStatus([inForce], { isStale: true })).toBe('ready');
});

test.each([
  [[], 'No warnings', 'Nothing in force or issued for the next five days'],
  [[inForce], '1 in force', 'Wind warning until 16:20'],
  [[upcoming], '1 upcoming', 'Wind warning from Thu 14:20'],
  [[upcoming, inForce], '1 in force', 'Wind warning until 16:20'],
])('summary %# has the expected headline and sentence', (warnings, headline, sentence) => {
  expect(summarize(warnings)).toMatchObject({ headline, sentence });
});

test('names an upcoming warning that is more severe than those in force', () => {
  expect(summarize([{ ...upcoming, level: 'red' }, inForce]).sentence).toBe(
    'Wind warning until 16:20. Red warning from Thu 14:20.',
  );
});

test('an incomplete report says so', () => {
  expect(summarize([inForce], false).sentence).toBe(
    'Wind warning until 16:20. Some warnings may be missing.',
  );
});

test('the sentence uses the warning text of the chosen language', () => {
  const report = { warnings: [inForce], isComplete: true };
  const { sentence } = summarizeWarnings(report, createTestLocalizer({ language: 'fi' }), TEST_TIME);
  expect(sentence).toBe('Tuulivaroitus 16.20 asti');
});

test('warnings of one type and level share a lane', () => {
  const orange = buildWarning({ level: 'orange' });
  expect(buildTimeline([orange, inForce, upcoming], TIME_ZONE, TEST_TIME).lanes).toEqual([
    [orange],
    [inForce, upcoming],
  ]);
});

test.each([
  ['2026-09-20T00:00:00+03:00', 0],
  ['2026-09-24T12:00:00+03:00', 30],
  ['2026-10-01T00:00:00+03:00', 100],
])('%s is at %i percent of the five local days', (time, expectedPercentage) => {
  expect(buildTimeline([], TIME_ZONE, TEST_TIME).getPercentage(Date.parse(time))).toBeCloseTo(
    expectedPercentage,
  );
});

test('the timeline grows to include a warning that starts on the sixth day', () => {
  const start = TEST_TIME + 5 * DAY_MS;
  expect(
    buildTimeline([buildWarning({ start, end: start + HOUR_MS })], TIME_ZONE, TEST_TIME).dayStarts,
  ).toHaveLength(6);
});
