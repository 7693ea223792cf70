import { HELSINKI, TAMPERE, UTSJOKI } from '../../../../dev/samplePlaces';
import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { computeCurrentSunDay, type Observer } from '../../../domain/sun';
import { buildMoonPath } from '../moonPath';
import {
  buildDayLengthStat,
  buildNextMoonEventStat,
  describeDayLengthChange,
  describeNextSunEvent,
  describeTwilight,
} from '../sunMoonText';

const STOCKHOLM = { lat: 59.32938, lon: 18.06871, timeZone: 'Europe/Stockholm' };
const TROMSO = { lat: 69.6489, lon: 18.95508, timeZone: 'Europe/Oslo' };
const OULU = { lat: 65.0124, lon: 25.4682, timeZone: 'Europe/Helsinki' };
const SVALBARD = { lat: 78.22, lon: 15.65, timeZone: 'Europe/Oslo' };

const createLocalizer = ({ timeZone }: Observer) => createTestLocalizer({ timeZone });
const computeDay = (observer: Observer, date: string) =>
  computeCurrentSunDay(observer, Date.parse(`${date}T10:00Z`));

test.each([
  ['before dawn', STOCKHOLM, '2026-12-21T03:00Z', 'Sunrise at 08:43, first light at 07:48'],
  ['after dawn', STOCKHOLM, '2026-12-21T07:00Z', 'Sunrise at 08:43'],
  ['by day', STOCKHOLM, '2026-12-21T10:00Z', 'Sunset at 14:48, twilight until 15:44'],
  ['after sunset', STOCKHOLM, '2026-12-20T18:00Z', 'Sunrise tomorrow at 08:43, first light at 07:48'],
  [
    'before a sunset after midnight',
    OULU,
    '2027-06-20T18:00Z',
    'Sunset after midnight at 00:21, light all night',
  ],
  [
    'between midnight and that sunset',
    OULU,
    '2027-06-20T21:10Z',
    'Sunset after midnight at 00:21, light all night',
  ],
  ['in midnight sun', UTSJOKI, '2027-06-21T21:30Z', 'The sun stays up until 28 Jul'],
  ['in polar night', UTSJOKI, '2026-12-21T10:00Z', 'The sun stays down until 17 Jan'],
])('the sentence %s', (_, observer, now, expectedSentence) => {
  expect(describeNextSunEvent(observer, Date.parse(now), createLocalizer(observer))).toBe(expectedSentence);
});

test('the sentence in Finnish', () => {
  const localizer = createTestLocalizer({ language: 'fi' });

  expect(describeNextSunEvent(UTSJOKI, Date.parse('2026-12-21T10:00Z'), localizer)).toBe(
    'Aurinko nousee seuraavan kerran 17.1.',
  );
});

test.each([
  ['2026-12-21', '6 h 5 min', STOCKHOLM],
  ['2026-12-21', 'Polar night', UTSJOKI],
  ['2027-06-21', 'Midnight sun', UTSJOKI],
])('the day length on %s reads "%s"', (date, expectedValue, observer) => {
  expect(buildDayLengthStat(computeDay(observer, date), createLocalizer(observer)).value).toBe(expectedValue);
});

test.each([
  ['2026-09-23', '6 minutes less daylight than yesterday', TAMPERE],
  ['2027-03-20', '6 minutes more daylight than yesterday', TAMPERE],
  ['2026-12-22', 'As much daylight as yesterday', TAMPERE],
  ['2026-12-21', null, UTSJOKI],
])('the change in day length on %s is %s', (date, expectedText, observer) => {
  expect(describeDayLengthChange(observer, computeDay(observer, date), createLocalizer(observer))).toBe(
    expectedText,
  );
});

test.each([
  ['has a morning and an evening range', STOCKHOLM, '2026-12-21', 'civil', ['07:48–08:43', '14:48–15:44']],
  ['is one range around noon in polar night', TROMSO, '2026-12-21', 'civil', ['09:31–13:53']],
  ['is one range around midnight in a white night', OULU, '2027-06-20', 'civil', ['00:21–02:18']],
  ['is absent when the sun stays above it', HELSINKI, '2027-06-21', 'astronomical', ['Too light']],
  ['is absent when the sun stays below it', SVALBARD, '2026-12-21', 'civil', ['Too dark']],
] as const)('a twilight level %s', (_, observer, date, level, expectedRanges) => {
  expect(describeTwilight(computeDay(observer, date), level, createLocalizer(observer))).toEqual(
    expectedRanges,
  );
});

test.each([
  ['2026-03-20T02:00Z', 'Moonrise', '05:48', STOCKHOLM],
  ['2026-03-20T12:00Z', 'Moonset', '20:42', STOCKHOLM],
  ['2026-01-02T12:00Z', 'Moon', 'Up', TROMSO],
  ['2026-01-17T12:00Z', 'Moon', 'Down', TROMSO],
])('the moon at %s reads "%s %s"', (now, label, value, observer) => {
  expect(buildNextMoonEventStat(observer, Date.parse(now), createLocalizer(observer))).toEqual({
    label,
    value,
  });
});

describe('the drawn moon', () => {
  const waxingCrescent = { name: 'waxingCrescent', illuminatedFraction: 0.2, isWaxing: true } as const;

  test('is lit on the right while waxing in the northern hemisphere', () => {
    expect(buildMoonPath(waxingCrescent, 60)).toBe('M0 -1A1 1 0 0 1 0 1A0.600 1 0 0 0 0 -1Z');
  });

  test('is mirrored in the southern hemisphere', () => {
    expect(buildMoonPath(waxingCrescent, -34)).toBe('M0 -1A1 1 0 0 0 0 1A0.600 1 0 0 1 0 -1Z');
  });

  test('bulges past the middle when more than half is lit', () => {
    expect(buildMoonPath({ ...waxingCrescent, illuminatedFraction: 0.8 }, 60)).toBe(
      'M0 -1A1 1 0 0 1 0 1A0.600 1 0 0 1 0 -1Z',
    );
  });
});
