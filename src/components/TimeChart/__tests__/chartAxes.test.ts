import fc from 'fast-check';

import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { floorToHour, getLocalTime, HOUR_MS } from '../../../domain/time';
import { buildHourTicks, buildValueAxis } from '../chartAxes';

describe('buildValueAxis', () => {
  const buildAxis = (values: number[], minSpan = 1) =>
    buildValueAxis({ values, minSpan, tickCount: 4, formatTick: String });

  test('has round ticks', () => {
    expect(buildAxis([0, 13.7]).ticks.map(({ label }) => label)).toEqual(['0', '5', '10', '15']);
  });

  test('includes every value', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -5000, max: 5000 }), { minLength: 1 }), (values) => {
        const { minimum, maximum } = buildAxis(values);
        expect(values.filter((value) => value < minimum || value > maximum)).toEqual([]);
      }),
    );
  });

  test('centres flat data in at least minSpan', () => {
    expect(buildAxis([1010, 1010], 20)).toMatchObject({ minimum: 1000, maximum: 1020 });
  });

  test('does not go below zero for data that is never negative', () => {
    expect(buildAxis([0, 0])).toMatchObject({ minimum: 0, maximum: 1 });
  });

  test('has a span without values', () => {
    expect(buildAxis([])).toMatchObject({ minimum: 0, maximum: 1 });
  });
});

describe('buildHourTicks', () => {
  const start = floorToHour(TEST_TIME);
  const buildTicks = (hourCount: number, localizer = createTestLocalizer()) =>
    buildHourTicks({ start, end: start + hourCount * HOUR_MS }, localizer);

  test.each([
    [24, ['Now', '18', 'Thu', '06', '12']],
    [48, ['Now', 'Thu', '12', 'Fri', '12']],
    [120, ['Now', 'Thu', 'Fri', 'Sat', 'Sun', 'Mon']],
  ])('labels %i hours', (hourCount, expectedLabels) => {
    expect(buildTicks(hourCount).map(({ label }) => label)).toEqual(expectedLabels);
  });

  test('puts the weekdays of a long range under their noon', () => {
    const [, ...dayTicks] = buildTicks(120);
    expect(dayTicks.map(({ time }) => getLocalTime(time, 'Europe/Helsinki').hour)).toEqual([
      12, 12, 12, 12, 12,
    ]);
  });

  test('finds the days in a zone with a fractional offset', () => {
    const ticks = buildTicks(48, createTestLocalizer({ timeZone: 'Asia/Kolkata' }));
    expect(ticks.map(({ label }) => label)).toEqual(['Now', 'Thu', '12:30', 'Fri', '12:30']);
  });
});
