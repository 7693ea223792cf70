import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildReading, ORIGIN } from '../../../../test/support/observationBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import type { StationReading } from '../../../domain/stations';
import { DAY_MS } from '../../../domain/time';
import { summarizeSnow } from '../snowSummary';

const WEEK_AGO = Date.parse('2026-09-16T00:00:00Z');

function summarize(readings: StationReading[], now = TEST_TIME) {
  return summarizeSnow(readings, { place: ORIGIN, localizer: createTestLocalizer(), now });
}

test.each([
  [14, '6 cm more than a week ago'],
  [24, '4 cm less than a week ago'],
  [19, 'About the same as a week ago'],
])('compares 20 cm with %i cm a week ago', (pastDepth, sentence) => {
  const reading = buildReading({ value: 20, history: [{ time: WEEK_AGO, value: pastDepth }] });
  expect(summarize([reading])).toMatchObject({ headline: '20 cm', sentence });
});

test('makes no comparison without a history', () => {
  expect(summarize([buildReading({ value: 20 })])).toMatchObject({
    sentence: 'The ground is covered in snow',
  });
});

test('a month without snow has no chart', () => {
  expect(summarize([buildReading({ value: 0, history: [{ time: WEEK_AGO, value: 0 }] })])).toMatchObject({
    headline: 'No snow',
    sentence: 'The ground is bare at the nearest stations',
    snowHistory: null,
  });
});

test('bare ground names the last day with snow', () => {
  expect(summarize([buildReading({ value: 0, history: [{ time: WEEK_AGO, value: 3 }] })])).toMatchObject({
    sentence: 'Bare ground. Snow was last measured on 16 Sep',
  });
});

test('bare ground names the nearest station with snow', () => {
  const readings = [buildReading({ value: 0 }), buildReading({ name: 'Nuuksio', distanceKm: 25, value: 4 })];
  expect(summarize(readings)).toMatchObject({ sentence: 'Bare ground here, but 4 cm at Nuuksio' });
});

test('an old depth is described as a past measurement', () => {
  expect(summarize([buildReading({ value: 20 })], TEST_TIME + DAY_MS)).toEqual({
    emptyMessage: 'No current measurement. The last one was 20 cm (Kumpula · 5 km · Wed 14:00).',
  });
});

test('no station does not read as no snow', () => {
  expect(summarize([])).toEqual({ emptyMessage: 'No station nearby is reporting right now.' });
});
