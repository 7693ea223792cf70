import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import type { EnsembleDay } from '../../../domain/ensemble';
import { DAY_MS } from '../../../domain/time';
import { buildOutlook, describeOutlook } from '../outlook';
import { buildOutlookSpec } from '../outlookChart';

const TODAY_NUMBER = Date.parse('2026-09-23') / DAY_MS;
const TIME_ZONE = 'Europe/Helsinki';
const localizer = createTestLocalizer();

/** 34 days: 17 with the median `firstC`, then 17 with `lastC`. */
function buildDays(firstC: number, lastC = firstC): EnsembleDay[] {
  return Array.from({ length: 34 }, (_, dayIndex) => {
    const medianC = dayIndex < 17 ? firstC : lastC;
    return {
      dayNumber: TODAY_NUMBER + dayIndex,
      lowC: medianC - 2,
      medianC,
      highC: medianC + 2,
      freezingPct: 0,
    };
  });
}

function buildTestOutlook(days: EnsembleDay[], todayNumber = TODAY_NUMBER) {
  const outlook = buildOutlook(days, todayNumber, TIME_ZONE);
  if (!outlook) throw new Error('days has fewer than 2 entries from todayNumber on.');
  return outlook;
}

test.each([
  [10, 8, 'Cooling', 'About 10° this week, 8° by 26 Oct'],
  [-5, -3, 'Warming', 'About −5° this week, −3° by 26 Oct'],
  [10, 8.1, 'Little change', 'About 10° this week, 8° by 26 Oct'],
  [10, 10, 'Little change', 'About 10° this week, and the same by 26 Oct'],
])('a median from %d to %d °C reads "%s"', (firstC, lastC, headline, sentence) => {
  expect(describeOutlook(buildTestOutlook(buildDays(firstC, lastC)), localizer)).toMatchObject({
    headline,
    sentence,
  });
});

test('past days of a cached forecast are dropped', () => {
  expect(buildTestOutlook(buildDays(10), TODAY_NUMBER + 4).days[0]?.dayNumber).toBe(TODAY_NUMBER + 4);
});

test('a forecast with one day left has no outlook', () => {
  expect(buildOutlook(buildDays(10), TODAY_NUMBER + 33, TIME_ZONE)).toBeNull();
});

test('each week averages its own days', () => {
  expect(buildTestOutlook(buildDays(14, 7)).weeks.map((week) => week.medianC)).toEqual([14, 14, 10, 7, 7]);
});

test('a day without members is a gap in the band', () => {
  const days = buildDays(10).filter((day) => day.dayNumber !== TODAY_NUMBER + 5);

  const [band] = buildOutlookSpec(buildTestOutlook(days), 3, localizer).layers;

  expect(band).toHaveProperty('points.5', expect.objectContaining({ low: null, high: null }));
});

test('the freezing line is drawn when the band comes near it', () => {
  const { layers } = buildOutlookSpec(buildTestOutlook(buildDays(12, 6)), 3, localizer);

  expect(layers).toContainEqual(expect.objectContaining({ kind: 'rule', value: 0 }));
});

test('a warm forecast has no freezing line', () => {
  const { layers } = buildOutlookSpec(buildTestOutlook(buildDays(25)), 3, localizer);

  expect(layers.map((layer) => layer.kind)).toEqual(['band', 'line']);
});

test('in Fahrenheit the axis, the median and the freezing line are converted', () => {
  const fahrenheit = createTestLocalizer({ units: { temperature: 'fahrenheit', wind: 'mph' } });

  const { valueAxis, layers } = buildOutlookSpec(buildTestOutlook(buildDays(10, 0)), 3, fahrenheit);

  expect(valueAxis.ticks.map((tick) => tick.label)).toEqual(['20°', '30°', '40°', '50°', '60°']);
  expect(layers[1]).toHaveProperty('value', 32);
  expect(layers[2]).toHaveProperty('points.0.value', 50);
});
