import { buildForecast, buildHourPoints } from '../../../../test/support/forecastBuilders';
import { TEST_TIME } from '../../../../test/support/testTime';
import { SOURCE_IDS } from '../../../domain/forecast';
import { HOUR_MS } from '../../../domain/time';
import { buildAmountSamples, buildInstantSamples, findSampleIndex } from '../curveSamples';

const TIME_ZONE = 'Europe/Helsinki';

function buildShower(wetHourIndex: number, hourCount = 16) {
  return buildHourPoints(hourCount, (hourIndex) => ({ precipMm: hourIndex === wetHourIndex ? 4 : 0 }));
}

test('a switched-off source keeps its value but does not count', () => {
  const { hours, enabledSourceIds } = buildForecast(
    { fmi: buildHourPoints(1, () => ({ windMs: 2 })), metno: buildHourPoints(1, () => ({ windMs: 20 })) },
    { enabledSourceIds: ['fmi'] },
  );
  expect(buildInstantSamples(hours, 'windMs', enabledSourceIds)).toMatchObject([
    { consensus: 2, values: { fmi: 2, metno: 20 }, enabledValues: [2] },
  ]);
});

describe('buildAmountSamples', () => {
  test('aligns 6-hour periods with local midnight', () => {
    const { hours } = buildForecast({ fmi: buildHourPoints(16) });
    const samples = buildAmountSamples(hours, 6, SOURCE_IDS, TIME_ZONE);
    expect(samples.map((sample) => sample.hours.length)).toEqual([4, 6, 6]);
  });

  test('keeps rain that the sources put in different hours of a period', () => {
    const { hours } = buildForecast({
      fmi: buildShower(4),
      metno: buildShower(5),
      openmeteo: buildShower(6),
    });
    const samples = buildAmountSamples(hours, 6, SOURCE_IDS, TIME_ZONE);
    expect(samples.map((sample) => sample.consensus)).toEqual([0, 4, 0]);
  });

  test('gives no total to a source that ends inside the period', () => {
    const { hours } = buildForecast({ fmi: buildShower(4, 6), metno: buildShower(4) });
    const samples = buildAmountSamples(hours, 6, SOURCE_IDS, TIME_ZONE);
    expect(samples.map((sample) => sample.values.fmi)).toEqual([0, undefined, undefined]);
  });

  test('keeps the repeated hour at the end of daylight saving time as its own bar', () => {
    const now = Date.parse('2026-10-24T23:00:00Z');
    const { hours } = buildForecast({ fmi: buildHourPoints(4, undefined, now) }, { now });
    expect(buildAmountSamples(hours, 1, SOURCE_IDS, TIME_ZONE)).toHaveLength(4);
  });
});

describe('findSampleIndex', () => {
  const samples = buildInstantSamples(
    buildForecast({ fmi: buildHourPoints(24) }).hours,
    'windMs',
    SOURCE_IDS,
  );

  test.each([
    ['the sample that holds the time', 5, 5],
    ['the first sample for a time that has passed', -2, 0],
    ['the last sample for a time beyond the range', 100, 23],
  ])('selects %s', (_description, offsetHours, expectedIndex) => {
    expect(findSampleIndex(samples, TEST_TIME + offsetHours * HOUR_MS)).toBe(expectedIndex);
  });
});
