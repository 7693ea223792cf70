import fc from 'fast-check';

import {
  findHourRanges,
  getLocalDayNumber,
  getLocalTime,
  getTimeOnLocalDay,
  HOUR_MS,
  isValidTimeZone,
  resolveDeviceTimeZone,
} from '../time';

test('the local time equals that of Intl in zones with odd offsets and transitions', () => {
  const zoneArbitrary = fc.constantFrom(
    'Europe/Helsinki',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'America/Santiago',
  );
  const timeArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
  const property = fc.property(zoneArbitrary, timeArbitrary, (timeZone, time) => {
    const { dayOfMonth, hour, minute } = getLocalTime(time, timeZone);
    const expected = new Date(time)
      .toLocaleString('sv-SE', { timeZone })
      .match(/\d+/g)
      .slice(2, 5)
      .map(Number);
    expect([dayOfMonth, hour, minute]).toEqual(expected);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

test('noon on the day of a transition uses the new offset', () => {
  const dayNumber = getLocalDayNumber(Date.parse('2026-10-25T12:00:00Z'), 'Europe/Helsinki');
  expect(getTimeOnLocalDay(dayNumber, 12, 'Europe/Helsinki')).toBe(Date.parse('2026-10-25T10:00:00Z'));
});

test('an unknown zone is invalid', () => {
  expect(isValidTimeZone('Europe/Nowhere')).toBe(false);
});

test('consecutive hours join into one range', () => {
  const hours = [0, 1, 2, 3].map((index) => ({ time: index * HOUR_MS, isWet: index !== 2 }));
  expect(findHourRanges(hours, (hour) => hour.isWet)).toEqual([
    { start: 0, end: 2 * HOUR_MS },
    { start: 3 * HOUR_MS, end: 4 * HOUR_MS },
  ]);
});

test.each([
  ['Europe/Helsinki', 'Europe/Helsinki'],
  ['GMT+02:00', 'UTC'],
  [null, 'UTC'],
])('the device time zone %s resolves to %s', (timeZone, expected) => {
  expect(resolveDeviceTimeZone(timeZone)).toBe(expected);
});
