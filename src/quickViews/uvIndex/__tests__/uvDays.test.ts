import { buildAirQualityForecast } from '../../../../test/support/airAndAuroraBuilders';
import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { HOUR_MS } from '../../../domain/time';
import { buildUvOutlook, describeUvOutlook, getUvCategory } from '../uvDays';

const HELSINKI_ZONE = 'Europe/Helsinki';

/** Each day peaks at 10:00 UTC, which is 13:00 in Finland, and falls by 1 an hour on both sides. */
function buildForecast(peakUvIndex: number) {
  return buildAirQualityForecast({
    uv_index: (time) => Math.max(0, peakUvIndex - Math.abs(((time / HOUR_MS) % 24) - 10)),
  });
}

function describeAt(finnishTime: string, peakUvIndex: number, localizer = createTestLocalizer()) {
  const now = Date.parse(`2026-09-23T${finnishTime}:00+03:00`);
  const outlook = buildUvOutlook(buildForecast(peakUvIndex), now, HELSINKI_ZONE);
  return outlook && describeUvOutlook(outlook, localizer);
}

test.each([
  [0, 'low'],
  [2.4, 'low'],
  [2.5, 'moderate'],
  [5.4, 'moderate'],
  [6, 'high'],
  [8, 'veryHigh'],
  [10.4, 'veryHigh'],
  [11, 'extreme'],
])('UV index %d is %s', (uvIndex, expectedCategory) => {
  expect(getUvCategory(uvIndex).id).toBe(expectedCategory);
});

describe('buildUvOutlook', () => {
  test('interpolates the current index at the quarter hour', () => {
    expect(buildUvOutlook(buildForecast(5), TEST_TIME, HELSINKI_ZONE)?.current.uvIndex).toBe(3.75);
  });

  test.each([
    ['Asia/Kathmandu', '2026-09-22T18:15:00Z'],
    ['Pacific/Kiritimati', '2026-09-23T10:00:00Z'],
    ['Pacific/Honolulu', '2026-09-23T10:00:00Z'],
    ['America/Toronto', '2026-09-23T04:00:00Z'],
  ])('today in %s starts at %s', (timeZone, expectedStart) => {
    expect(buildUvOutlook(buildForecast(5), TEST_TIME, timeZone)?.today.start).toBe(
      Date.parse(expectedStart),
    );
  });

  test('omits a day that the forecast covers only in part', () => {
    const endTime = Date.parse('2026-09-25T06:00:00Z');
    const forecast = buildAirQualityForecast({ uv_index: (time) => (time < endTime ? 0 : null) });
    expect(buildUvOutlook(forecast, TEST_TIME, HELSINKI_ZONE)?.days).toHaveLength(2);
  });

  test('gives nothing after the end of the forecast', () => {
    expect(
      buildUvOutlook(buildForecast(5), Date.parse('2026-09-29T10:00:00Z'), HELSINKI_ZONE),
    ).toBeUndefined();
  });
});

describe('describeUvOutlook', () => {
  test.each([
    ['before dawn', '02:00', 5, 'Peak of 5 at 13:00. Protect skin 10:30–15:45.'],
    ['while protection is needed', '11:00', 5, 'Peak of 5 at 13:00. Protect skin until 15:45.'],
    ['after the strong hours', '16:00', 5, 'The peak was 5, at 13:00. No more protection needed.'],
    ['in the evening', '20:00', 5, 'Peak of 5 tomorrow at 13:00. Protect skin 10:30–15:45.'],
    ['on a weak day', '11:00', 2, 'Peak of 2 at 13:00. No protection needed.'],
    ['in winter', '20:00', 0.3, 'Hardly any UV today. No protection needed.'],
  ])('%s', (_, finnishTime, peakUvIndex, expectedSentence) => {
    expect(describeAt(finnishTime, peakUvIndex)).toBe(expectedSentence);
  });

  test('in Finnish', () => {
    expect(describeAt('11:00', 5, createTestLocalizer({ language: 'fi' }))).toBe(
      'Korkeimmillaan 5 klo 13.00. Suojaudu klo 15.45 asti.',
    );
  });
});
