import { HELSINKI, TAMPERE, UTSJOKI } from '../../../../dev/samplePlaces';
import { buildKpIntervals, buildMagnetometer } from '../../../../test/support/airAndAuroraBuilders';
import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildForecast, buildHourPoints } from '../../../../test/support/forecastBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { buildKpColumns, CHANCE_COLORS } from '../auroraCharts';
import {
  buildAuroraOutlook,
  getChance,
  getKpThresholds,
  getMeasuredActivity,
  type AuroraInputs,
} from '../auroraOutlook';
import { describeTonight, formatAuroraHeadline } from '../auroraText';

/** The Kp interval from 00:00 to 03:00 in Finland. */
const MIDNIGHT = Date.parse('2026-09-23T21:00:00Z');
const NOON_INTERVAL = Date.parse('2026-09-23T09:00:00Z');
const MIDSUMMER = Date.parse('2026-06-21T00:00:00Z');
const english = createTestLocalizer();

type Options = Partial<AuroraInputs> & { cloudPct?: number | null };

function buildPeak(kp: number, peakTime = MIDNIGHT) {
  return buildKpIntervals((time) => (time === peakTime ? kp : 0));
}

/** Tampere under a clear sky at TEST_TIME, without Kp or magnetometers, unless `options` says otherwise. */
function buildOutlook({ cloudPct = 10, now = TEST_TIME, ...inputs }: Options) {
  const forecast = buildForecast({ fmi: buildHourPoints(72, () => ({ cloudPct }), now) }, { now });
  return buildAuroraOutlook({
    place: TAMPERE,
    kpIntervals: [],
    magnetometers: [],
    forecastHours: forecast.hours,
    now,
    ...inputs,
  });
}

function describeOutlook(options: Options, localizer = english) {
  const { tonight } = buildOutlook(options);
  const { now = TEST_TIME } = options;
  return [formatAuroraHeadline(tonight, now, localizer), describeTonight(tonight, TAMPERE, now, localizer)];
}

test.each([
  ['Helsinki', HELSINKI, { moderate: 3, high: 5 }],
  ['Copenhagen', { lat: 55.68, countryCode: 'DK' }, { moderate: 5, high: 7 }],
  ['Reykjavík', { lat: 64.14, countryCode: 'IS' }, { moderate: 1, high: 2 }],
  ['Utsjoki', UTSJOKI, { moderate: 1, high: 2 }],
])('the Kp thresholds of %s', (_, place, expectedThresholds) => {
  expect(getKpThresholds(place)).toEqual(expectedThresholds);
});

test.each([
  [59, 'low'],
  [60, 'moderate'],
  [120, 'high'],
])('R-index %d between the limits 60 and 120 is %s', (rIndex, expectedActivity) => {
  expect(getMeasuredActivity(buildMagnetometer({ rIndex }))).toBe(expectedActivity);
});

test.each([
  ['high', 50, 'likely'],
  ['high', 51, 'possible'],
  ['high', 90, 'unlikely'],
  ['high', null, 'possible'],
  ['moderate', 50, 'possible'],
  ['moderate', 51, 'unlikely'],
  ['low', 0, 'unlikely'],
  [null, 0, 'unknown'],
  [null, 100, 'unlikely'],
] as const)('activity %s with cloud cover %s is %s', (activity, cloudPct, expectedChance) => {
  expect(getChance(activity, cloudPct)).toBe(expectedChance);
});

describe('the magnetometer', () => {
  test('is the nearest one with a value from the last 30 minutes', () => {
    const magnetometers = [
      buildMagnetometer({ measuredAt: TEST_TIME - 31 * MINUTE_MS }),
      buildMagnetometer({ name: 'Tartu', lat: 58.26, lon: 26.46 }),
      buildMagnetometer({ name: 'Hankasalmi', lat: 62.25, lon: 26.6 }),
    ];
    expect(buildOutlook({ magnetometers }).magnetometer?.name).toBe('Hankasalmi');
  });

  test('is ignored beyond 400 km', () => {
    expect(
      buildOutlook({ place: UTSJOKI, magnetometers: [buildMagnetometer()] }).magnetometer,
    ).toBeUndefined();
  });

  test('replaces Kp for the current hour only', () => {
    const magnetometers = [buildMagnetometer({ rIndex: 150, measuredAt: MIDNIGHT })];
    const { hours } = buildOutlook({ now: MIDNIGHT, kpIntervals: buildPeak(0), magnetometers });
    expect(hours.slice(0, 2).map((hour) => hour.chance)).toEqual(['likely', 'unlikely']);
  });
});

describe('tonight', () => {
  test('is not split at midnight', () => {
    const times = buildOutlook({}).tonight?.hours.map((hour) => english.formatHourLabel(hour.time));
    expect(times?.join(' ')).toBe('21 22 23 00 01 02 03 04 05');
  });

  test.each<[string, Options, string, string]>([
    [
      'a storm under a clear sky',
      { kpIntervals: buildPeak(4.67) },
      'Likely tonight',
      'Best 00:00–03:00. Kp 5 and 10 % cloud cover.',
    ],
    [
      'a storm in progress',
      { kpIntervals: buildPeak(5), now: MIDNIGHT },
      'Likely now',
      'Best 00:00–03:00. Kp 5 and 10 % cloud cover.',
    ],
    [
      'a storm behind broken cloud',
      { kpIntervals: buildPeak(5), cloudPct: 80 },
      'Possible tonight',
      'Best 00:00–03:00. Kp 5, but 80 % cloud cover.',
    ],
    [
      'a storm behind overcast',
      { kpIntervals: buildPeak(5), cloudPct: 100 },
      'Unlikely tonight',
      'Kp 5 after dark, but clouds will hide the sky.',
    ],
    [
      'a storm with unknown cloud',
      { kpIntervals: buildPeak(5), cloudPct: null },
      'Possible tonight',
      'Best 00:00–03:00. Kp 5. Cloud cover is unknown.',
    ],
    [
      'moderate activity',
      { kpIntervals: buildPeak(3) },
      'Possible tonight',
      'Look north 00:00–03:00. Kp 3 and 10 % cloud cover.',
    ],
    [
      'a storm only in daylight',
      { kpIntervals: buildPeak(9, NOON_INTERVAL), magnetometers: [buildMagnetometer({ rIndex: 300 })] },
      'Unlikely tonight',
      'Kp 0 after dark is too low for auroras here.',
    ],
    [
      'a quiet dawn before a stormy night',
      { kpIntervals: buildPeak(5, MIDNIGHT + DAY_MS), now: MIDNIGHT + 5 * HOUR_MS },
      'Likely tonight',
      'Best 00:00–03:00. Kp 5 and 10 % cloud cover.',
    ],
    [
      'a quiet midnight before a stormy night',
      { kpIntervals: buildPeak(5, MIDNIGHT + DAY_MS), now: MIDNIGHT },
      'Unlikely tonight',
      'Kp 0 after dark is too low for auroras here.',
    ],
    [
      'a storm at midsummer',
      { kpIntervals: buildKpIntervals(() => 9, MIDSUMMER), now: MIDSUMMER },
      'Too bright',
      'The nights are dark enough again from around 9 Aug.',
    ],
    [
      'an expired Kp forecast',
      { kpIntervals: buildPeak(5), now: TEST_TIME + 7 * DAY_MS },
      'No forecast',
      'There is no Kp forecast for tonight.',
    ],
    [
      'strong measured activity without Kp',
      { now: MIDNIGHT, magnetometers: [buildMagnetometer({ rIndex: 150, measuredAt: MIDNIGHT })] },
      'Likely now',
      'Activity measured nearby and 10 % cloud cover.',
    ],
    [
      'a quiet measurement without Kp',
      { now: MIDNIGHT, magnetometers: [buildMagnetometer({ measuredAt: MIDNIGHT })] },
      'No forecast',
      'There is no Kp forecast for tonight.',
    ],
  ])('with %s', (_, options, expectedHeadline, expectedSentence) => {
    expect(describeOutlook(options)).toEqual([expectedHeadline, expectedSentence]);
  });

  test('in Finnish', () => {
    expect(describeOutlook({ kpIntervals: buildPeak(5) }, createTestLocalizer({ language: 'fi' }))).toEqual([
      'Luultavasti tänä yönä',
      'Paras aika klo 00.00–03.00. Kp 5 ja pilvisyys 10 %.',
    ]);
  });
});

test('only the Kp columns with a dark hour have the color of a chance', () => {
  const columns = buildKpColumns(buildOutlook({ kpIntervals: buildKpIntervals(() => 6) }).hours, english);
  const likelyColumns = columns.filter((column) => column.color === CHANCE_COLORS.likely);
  expect(likelyColumns.map((column) => column.label)).toEqual(['21', '00', '03']);
});
