import { createTestLocalizer } from '../../../test/support/createTestLocalizer';
import { TEST_TIME } from '../../../test/support/testTime';
import { DAY_MS } from '../../domain/time';
import { resolveLanguage } from '../localizer';

const english = createTestLocalizer();
const finnish = createTestLocalizer({ language: 'fi' });
const imperial = createTestLocalizer({
  units: { temperature: 'fahrenheit', wind: 'mph' },
  uses24HourClock: false,
});

describe('quantities', () => {
  test('a value that rounds to zero has no sign', () => {
    expect([
      english.formatDegrees(-0.3),
      english.formatDegrees(-0.04, 1),
      imperial.formatDegrees(-17.9),
    ]).toEqual(['0°', '0.0°', '0°']);
  });

  test('a spoken value that rounds to zero has no sign', () => {
    expect(english.formatSpokenDegrees(-0.3)).toBe('0 degrees');
  });

  test('a negative value has a real minus sign', () => {
    expect(english.formatDegrees(-28)).toBe('\u221228°');
  });

  test('a spoken negative value has minus as a word', () => {
    expect(english.formatSpokenDegrees(-1)).toBe('minus 1 degree');
  });

  test('a difference in Fahrenheit has no offset', () => {
    expect(imperial.formatDegreeDifference(5)).toBe('9°');
  });

  test('wind is converted before it is rounded', () => {
    expect(imperial.formatWindSpeed(5.4)).toBe('12 mph');
  });

  test('Finnish has a decimal comma', () => {
    expect(finnish.formatPrecipitation(1.5)).toBe('1,5 mm');
  });

  test('350° is north', () => {
    expect(english.formatCompassPoint(350)).toBe('N');
  });
});

describe('times', () => {
  test('follow the clock format', () => {
    expect([english, finnish, imperial].map((localizer) => localizer.formatTime(TEST_TIME))).toEqual([
      '14:20',
      '14.20',
      '2:20 PM',
    ]);
  });

  test('midnight is 12 AM', () => {
    expect(imperial.formatHourLabel(Date.parse('2026-09-22T21:00:00Z'))).toBe('12 AM');
  });

  test('an hour label in a fractional zone keeps its minutes', () => {
    expect(
      createTestLocalizer({ timeZone: 'Asia/Kolkata' }).formatHourLabel(Date.parse('2026-09-23T10:00:00Z')),
    ).toBe('15:30');
  });

  test.each([
    [0, '14:20'],
    [-1, 'Tue 14:20'],
    [-7, '16 Sep 14:20'],
  ])('a time %d days away reads %s', (dayCount, expected) => {
    expect(english.formatDayTime(TEST_TIME + dayCount * DAY_MS, TEST_TIME)).toBe(expected);
  });

  test('Finnish dates are inflected', () => {
    expect(finnish.formatLongDate(TEST_TIME)).toBe('keskiviikko 23. syyskuuta');
    expect(finnish.formatMoment(TEST_TIME + 2 * DAY_MS, TEST_TIME)).toBe('perjantaina klo 14.20');
  });
});

describe('language', () => {
  test('is the first supported one of the phone', () => {
    expect(resolveLanguage('system', ['sv', 'fi', 'en'])).toBe('fi');
  });

  test('is English when the phone has no supported one', () => {
    expect(resolveLanguage('system', ['de'])).toBe('en');
  });
});
