import { classifyFrostRisk, summarizeFrostNights } from '../frost';
import { HOUR_MS } from '../time';

const parseTime = (localTime: string) => Date.parse(`2026-09-${localTime}+03:00`);

/** Four days of 8 °C from 23 September, except `overrides`; null omits the hour. */
function summarizeNights(
  now: string,
  overrides: Record<string, number | null> = {},
  timeZone = 'Europe/Helsinki',
) {
  const overridesByTime = new Map(Object.entries(overrides).map(([time, tempC]) => [parseTime(time), tempC]));
  const temperatures = Array.from(
    { length: 96 },
    (_, hourIndex) => parseTime('23T00:00') + hourIndex * HOUR_MS,
  )
    .filter((time) => overridesByTime.get(time) !== null)
    .map((time) => ({ time, tempC: overridesByTime.get(time) ?? 8 }));
  return summarizeFrostNights(temperatures, timeZone, parseTime(now), 2);
}

const getRisks = (...parameters: Parameters<typeof summarizeNights>) =>
  summarizeNights(...parameters).map((night) => night.risk);

test.each([
  [-0.1, 'likely'],
  [0, 'likely'],
  [0.1, 'possible'],
  [2, 'possible'],
  [2.1, 'unlikely'],
])('frost at %d °C is %s', (lowestC, expectedRisk) => {
  expect(classifyFrostRisk(lowestC)).toBe(expectedRisk);
});

test('a night is not split at midnight', () => {
  const nights = summarizeNights('23T14:20', { '23T23:00': -1, '24T05:00': -3 });

  expect(nights.map((night) => night.lowest?.tempC)).toEqual([-3, 8]);
});

test('at 03:00 the night in progress is the first one', () => {
  expect(getRisks('24T03:00', { '24T05:00': -1 })).toEqual(['likely', 'unlikely']);
});

test('from 09:00 the coming night is the first one', () => {
  expect(getRisks('24T09:00', { '25T05:00': -1 })).toEqual(['likely', 'unlikely']);
});

test('a past hour of the night in progress does not count', () => {
  expect(getRisks('24T07:10', { '24T05:00': -1 })).toEqual(['unlikely', 'unlikely']);
});

test('a daytime hour does not count', () => {
  expect(getRisks('23T10:00', { '23T12:00': -1, '24T12:00': -1 })).toEqual(['unlikely', 'unlikely']);
});

test('a mild night with a missing hour is unknown', () => {
  expect(getRisks('23T14:20', { '24T05:00': null })).toEqual(['unknown', 'unlikely']);
});

test('a night with a missing hour still reports the frost that it has', () => {
  expect(getRisks('23T14:20', { '24T04:00': -1, '24T05:00': null })).toEqual(['likely', 'unlikely']);
});

test('a night beyond the data has no minimum', () => {
  expect(summarizeNights('28T12:00')[0]).toMatchObject({ lowest: null, risk: 'unknown' });
});

test('a night is complete in a zone with a half-hour offset', () => {
  expect(getRisks('23T12:00', {}, 'Asia/Kolkata')).toEqual(['unlikely', 'unlikely']);
});
