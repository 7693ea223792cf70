import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { summarizeFrostNights } from '../../../domain/frost';
import { HOUR_MS } from '../../../domain/time';
import { describeFrost, describeNight } from '../frostText';

/** Wednesday 18:00 in Finland. */
const FIRST_EVENING = Date.parse('2026-09-23T18:00+03:00');
const THURSDAY_03_00 = FIRST_EVENING + 9 * HOUR_MS;
const localizer = createTestLocalizer();

/** Each night has its minimum at 05:00 and is otherwise 2 °C warmer. null omits that hour from a mild night. */
function buildNights(minimumsC: (number | null)[], now = TEST_TIME) {
  const temperatures = minimumsC.flatMap((minimumC, nightIndex) =>
    Array.from({ length: 24 }, (_, hourIndex) => ({
      time: FIRST_EVENING + (nightIndex * 24 + hourIndex) * HOUR_MS,
      tempC: (minimumC ?? 8) + (hourIndex === 11 ? 0 : 2),
    })).filter((_, hourIndex) => minimumC !== null || hourIndex !== 11),
  );
  return summarizeFrostNights(temperatures, localizer.timeZone, now, minimumsC.length);
}

test.each([
  [[-1, 5, -4], 'Likely tonight', 'The ground cools to −1.0° by about 05:00'],
  [[5, 1, 5], 'Possible Thu night', 'The ground cools to 1.0° by about 05:00'],
  [[5, 1, -2], 'Likely Fri night', 'Down to −2.0°. Possible as early as Thu night.'],
  [[-8, -14, -9], 'Likely every night', 'The ground freezes nightly, down to −14.0° Thu night'],
  [[6, 4, 5], 'Unlikely', 'The ground stays at 4.0° or more for 3 nights'],
  [[6, 2.3, 5], 'Unlikely', 'The ground stays at 2.3° or more for 3 nights'],
  [[6, null, 3], 'Unlikely', 'The ground stays at 6.0° or more for one night'],
  [[null, 6, 6], 'Unknown', 'The forecast doesn’t cover the whole night'],
])('minimums of %j read "%s"', (minimumsC, headline, sentence) => {
  expect(describeFrost(buildNights(minimumsC), TEST_TIME, localizer)).toMatchObject({ headline, sentence });
});

test.each([
  [[-1, 5], 'Likely this morning'],
  [[5, -1], 'Likely tonight'],
])('at 03:00, minimums of %j read "%s"', (minimumsC, expectedHeadline) => {
  const nights = buildNights(minimumsC, THURSDAY_03_00);

  expect(describeFrost(nights, THURSDAY_03_00, localizer).headline).toBe(expectedHeadline);
});

test('Finnish names a night by both of its days', () => {
  const finnish = createTestLocalizer({ language: 'fi' });

  expect(describeFrost(buildNights([5, 5, -2]), TEST_TIME, finnish).headline).toBe('Hallaa pe–la');
});

test('a partly covered night shows no minimum', () => {
  const values = buildNights([3, null]).map((night) => describeNight(night, TEST_TIME, localizer).value);

  expect(values).toEqual(['3.0°', '—']);
});
