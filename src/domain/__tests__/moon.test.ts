import { computeMoonDay, computeMoonPhase, findNextPhases, PRINCIPAL_PHASES } from '../moon';
import { DAY_MS, MINUTE_MS } from '../time';

const TROMSO = { lat: 69.6489, lon: 18.95508, timeZone: 'UTC' };
const STOCKHOLM = { lat: 59.32938, lon: 18.06871, timeZone: 'UTC' };
const TOLERANCE_MS = 2 * MINUTE_MS;

/** 2026 from the U.S. Naval Observatory and 2027 from Fred Espenak's table, in UTC. */
const PUBLISHED_PHASES = [
  ['new', 2026, '01-18T19:52 02-17T12:01 03-19T01:23 04-17T11:52 05-16T20:01 06-15T02:54'],
  ['new', 2027, '07-04T03:02 08-02T10:05 08-31T17:41 09-30T02:36 10-29T13:36 11-28T03:24 12-27T20:12'],
  ['full', 2026, '07-29T14:36 08-28T04:18 09-26T16:49 10-26T04:12 11-24T14:53 12-24T01:28'],
  ['full', 2027, '01-22T12:17 02-20T23:23 03-22T10:44 04-20T22:27 05-20T10:59 06-19T00:44'],
] as const;

describe.each([
  ['10 minutes', 10 * MINUTE_MS],
  ['29 days', 29 * DAY_MS],
])('searching from %s before', (_, leadMs) => {
  test.each(PUBLISHED_PHASES)('finds each %s moon of %d within 2 min', (phase, year, times) => {
    const errorsMs = times.split(' ').map((time) => {
      const expectedTime = Date.parse(`${year}-${time}Z`);
      return Math.abs(Number(findNextPhases([phase], expectedTime - leadMs)[0]?.time) - expectedTime);
    });

    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(TOLERANCE_MS);
  });
});

test('the next phases are in the order of their occurrence', () => {
  const phases = findNextPhases(PRINCIPAL_PHASES, Date.parse('2026-09-23T12:00Z'));

  expect(phases.map(({ phase }) => phase)).toEqual(['full', 'lastQuarter', 'new', 'firstQuarter']);
});

test.each([
  ['2026-09-10T20:00Z', 'new'],
  ['2026-09-11T12:00Z', 'new'],
  ['2026-09-14T12:00Z', 'waxingCrescent'],
  ['2026-09-18T20:00Z', 'firstQuarter'],
  ['2026-09-23T12:00Z', 'waxingGibbous'],
  ['2026-09-26T16:49Z', 'full'],
  ['2026-09-30T12:00Z', 'waningGibbous'],
  ['2026-10-03T12:00Z', 'lastQuarter'],
  ['2026-10-07T12:00Z', 'waningCrescent'],
])('the phase at %s is %s', (time, expectedName) => {
  expect(computeMoonPhase(Date.parse(time)).name).toBe(expectedName);
});

test.each([
  ['Tromsø', '2026-03-20', 'moonrise', '04:09', TROMSO],
  ['Tromsø', '2026-03-20', 'moonset', '20:43', TROMSO],
  ['Tromsø', '2026-06-21', 'moonrise', '10:18', TROMSO],
  ['Tromsø', '2026-06-21', 'moonset', '22:14', TROMSO],
  ['Stockholm', '2026-03-20', 'moonrise', '04:48', STOCKHOLM],
  ['Stockholm', '2026-03-20', 'moonset', '19:42', STOCKHOLM],
  ['Stockholm', '2026-12-21', 'moonset', '04:44', STOCKHOLM],
  ['Stockholm', '2026-12-21', 'moonrise', '10:58', STOCKHOLM],
])('%s on %s has its %s within 2 min of %s UTC', (_, date, kind, time, observer) => {
  const event = computeMoonDay(observer, Date.parse(date) / DAY_MS).events.find(
    (candidate) => candidate.kind === kind,
  );

  expect(Math.abs(Number(event?.time) - Date.parse(`${date}T${time}Z`))).toBeLessThanOrEqual(TOLERANCE_MS);
});

test.each([
  ['2026-01-03', true],
  ['2026-01-18', false],
])('in Tromsø on %s the moon neither rises nor sets, and isAlwaysUp is %s', (date, isAlwaysUp) => {
  expect(computeMoonDay(TROMSO, Date.parse(date) / DAY_MS)).toEqual({ events: [], isAlwaysUp });
});
