import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildReading, ORIGIN, WINTER_TIME } from '../../../../test/support/observationBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { DAY_MS } from '../../../domain/time';
import { buildLakeChart, summarizeWater, type WaterData } from '../waterSummary';

const lake = buildReading({ name: 'Lake', distanceKm: 28, value: 15.2, isDaily: true });
const sea = buildReading({ name: 'Sea', distanceKm: 2, value: 13 });

function summarize(data: WaterData, now = TEST_TIME) {
  return summarizeWater(data, { place: ORIGIN, localizer: createTestLocalizer(), now });
}

test('leads with the nearest water of either kind', () => {
  expect(summarize([[lake], [sea]])).toMatchObject({
    headline: '13.0°',
    groups: [{ kind: 'sea' }, { kind: 'lake' }],
  });
});

test.each([
  [3.9, 'ice-cold'],
  [4, 'cold for swimming'],
  [12, 'cool for swimming'],
  [17, 'pleasant for swimming'],
  [21, 'warm for swimming'],
])('%f °C is %s', (value, feel) => {
  expect(summarize([[lake], [{ ...sea, value }]])).toMatchObject({ sentence: `The sea is ${feel}` });
});

test('lists the three nearest lakes at any distance', () => {
  const lakes = [400, 100, 300, 200].map((distanceKm) =>
    buildReading({ name: String(distanceKm), distanceKm }),
  );
  expect(summarize([lakes, []])).toMatchObject({
    readings: [{ name: '100' }, { name: '200' }, { name: '300' }],
  });
});

test('says which part failed', () => {
  expect(summarize([[lake], null])).toMatchObject({
    sentence: 'Inland water is cool for swimming. Sea temperatures didn’t load.',
  });
});

test('explains missing lakes by ice in winter', () => {
  expect(summarize([[], [{ ...sea, value: 0.2, time: WINTER_TIME }]], WINTER_TIME)).toMatchObject({
    sentence: 'The sea is ice-cold. Frozen lakes aren’t measured.',
  });
});

test('does not explain missing lakes by ice in September', () => {
  expect(summarize([[], [sea]])).toMatchObject({
    sentence: expect.stringContaining('No current lake measurements.'),
  });
});

test('no measurement at all in winter is an empty season', () => {
  expect(summarize([[], []], WINTER_TIME)).toEqual({ emptyMessage: expect.stringContaining('Frozen lakes') });
});

test('a two-day-old value is current for a lake but not for the sea', () => {
  expect(summarize([[lake], [sea]], TEST_TIME + 2 * DAY_MS)).toMatchObject({ readings: [{ name: 'Lake' }] });
});

test('an old temperature is described as a past measurement', () => {
  expect(summarize([[lake], []], TEST_TIME + 5 * DAY_MS)).toEqual({
    emptyMessage: 'No current measurement. The last one was 15.2° (Lake · 28 km · 23 Sep).',
  });
});

test('the chart is in the chosen unit', () => {
  const localizer = createTestLocalizer({ units: { temperature: 'fahrenheit', wind: 'ms' } });
  const { layers } = buildLakeChart([{ time: TEST_TIME, value: 10 }], localizer);
  expect(layers.at(-1)).toMatchObject({ points: [{ value: 50 }] });
});
