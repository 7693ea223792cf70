import { UTSJOKI } from '../../../dev/samplePlaces';
import { isDaylightHour } from '../daylight';
import { computeCurrentSunDay, computeSunDay, findNextSunEvent, getLightDurationMs } from '../sun';
import { DAY_MS, getLocalDayNumber, HOUR_MS, MINUTE_MS } from '../time';

const TROMSO = { lat: 69.6489, lon: 18.95508, timeZone: 'Europe/Oslo' };
const STOCKHOLM = { lat: 59.32938, lon: 18.06871, timeZone: 'Europe/Stockholm' };
const OULU = { lat: 65.0124, lon: 25.4682, timeZone: 'Europe/Helsinki' };

const parseDayNumber = (date: string) => Date.parse(date) / DAY_MS;

describe('against the U.S. Naval Observatory times in UTC', () => {
  test.each([
    ['Tromsø', '2026-01-03', 'civil', '08:24', '13:14', TROMSO],
    ['Tromsø', '2026-01-18', 'civil', '07:48', '14:02', TROMSO],
    ['Tromsø', '2026-01-18', 'daylight', '09:52', '11:58', TROMSO],
    ['Tromsø', '2026-03-20', 'civil', '03:44', '18:02', TROMSO],
    ['Tromsø', '2026-03-20', 'daylight', '04:44', '17:02', TROMSO],
    ['Tromsø', '2026-12-21', 'civil', '08:31', '12:53', TROMSO],
    ['Stockholm', '2026-03-20', 'civil', '04:09', '17:43', STOCKHOLM],
    ['Stockholm', '2026-03-20', 'daylight', '04:50', '17:02', STOCKHOLM],
    ['Stockholm', '2026-12-21', 'civil', '06:48', '14:44', STOCKHOLM],
    ['Stockholm', '2026-12-21', 'daylight', '07:43', '13:48', STOCKHOLM],
  ] as const)('%s on %s has %s light from %s to %s, within 2 min', (_, date, level, start, end, observer) => {
    const period = computeSunDay(observer, parseDayNumber(date)).periods[level];

    expect(Math.abs(Number(period?.start) - Date.parse(`${date}T${start}Z`))).toBeLessThanOrEqual(
      2 * MINUTE_MS,
    );
    expect(Math.abs(Number(period?.end) - Date.parse(`${date}T${end}Z`))).toBeLessThanOrEqual(2 * MINUTE_MS);
  });
});

test('midnight sun is 24 hours of daylight without a sunrise or sunset', () => {
  const day = computeSunDay(UTSJOKI, parseDayNumber('2027-06-21'));

  expect(day.periods.daylight).toEqual({ start: null, end: null });
  expect(getLightDurationMs(day)).toBe(DAY_MS);
});

test('every hour of midnight sun gets a day symbol', () => {
  const hourStarts = Array.from(
    { length: 24 },
    (_, hour) => Date.parse('2027-06-21T00:00+03:00') + hour * HOUR_MS,
  );

  expect(hourStarts.filter((time) => !isDaylightHour(time, UTSJOKI))).toEqual([]);
});

test('polar night has civil twilight but no daylight', () => {
  const day = computeSunDay(UTSJOKI, parseDayNumber('2026-12-21'));

  expect(day.periods.daylight).toBeNull();
  expect(getLightDurationMs(day, 'civil') / HOUR_MS).toBeCloseTo(4.2, 0);
});

test('the first sunrise after the polar night of Utsjoki is on 17 January', () => {
  const event = findNextSunEvent(UTSJOKI, Date.parse('2026-12-21T10:00Z'));

  expect(event).toMatchObject({ kind: 'sunrise', day: { dayNumber: parseDayNumber('2027-01-17') } });
});

test('the first sunset after the midnight sun of Utsjoki is on 28 July', () => {
  const event = findNextSunEvent(UTSJOKI, Date.parse('2027-06-21T10:00Z'));

  expect(event?.kind).toBe('sunset');
  expect(getLocalDayNumber(Number(event?.time), UTSJOKI.timeZone)).toBe(parseDayNumber('2027-07-28'));
});

test('a sunset after midnight belongs to the day that it ends', () => {
  const day = computeSunDay(OULU, parseDayNumber('2027-06-21'));

  expect(getLightDurationMs(day) / HOUR_MS).toBeCloseTo(22, 0);
});

test.each([
  ['2027-06-22T00:10+03:00', '2027-06-21'],
  ['2027-06-22T00:30+03:00', '2027-06-22'],
])('with a sunset at 00:21, the current day at %s is %s', (now, expectedDate) => {
  expect(computeCurrentSunDay(OULU, Date.parse(now)).dayNumber).toBe(parseDayNumber(expectedDate));
});

test('a place whose zone is a day ahead of its longitude gets its own calendar day', () => {
  const kiritimati = { lat: 1.87, lon: -157.43, timeZone: 'Pacific/Kiritimati' };
  const { solarNoon } = computeSunDay(kiritimati, parseDayNumber('2027-03-01'));

  expect(getLocalDayNumber(solarNoon, kiritimati.timeZone)).toBe(parseDayNumber('2027-03-01'));
});
