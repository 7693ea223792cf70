import { buildTestCurveContext, describeSampleAt } from '../../../../test/support/buildTestCurveContext';
import { buildHourPoints } from '../../../../test/support/forecastBuilders';
import type { HourPoint } from '../../../domain/forecast';
import { colors } from '../../../styles/tokens';
import { precipitationCurve } from '../precipitationCurve';

const { describeRange, getHeadline, getDryNotice, listFacts } = precipitationCurve;

function buildPoints(wetHourIndices: number[], values: Partial<HourPoint> = {}) {
  return buildHourPoints(120, (hourIndex) =>
    wetHourIndices.includes(hourIndex) ? { precipMm: 1, symbol: 'rain', ...values } : {},
  );
}

function buildContext(fmi: HourPoint[], metno = fmi, openmeteo = metno) {
  return buildTestCurveContext(precipitationCurve, { fmi, metno, openmeteo });
}

const DRY = buildPoints([]);
const EVENING_RAIN = buildPoints([3, 4, 5]);

describe('sentence', () => {
  test.each([
    ['All three expect rain from 17:00 to 20:00', buildContext(EVENING_RAIN)],
    ['2 of 3 expect rain from 17:00 to 20:00', buildContext(DRY, EVENING_RAIN)],
    ['1 of 3 expects rain from 17:00 to 20:00', buildContext(EVENING_RAIN, DRY)],
    ['All three expect rain until 16:00', buildContext(buildPoints([0, 1]))],
    ['All three expect snow from 23:00 to Thu 01:00', buildContext(buildPoints([9, 10], { symbol: 'snow' }))],
    ['All three expect sleet from Fri 13:00 on', buildContext(buildPoints([47, 48], { symbol: 'sleet' }))],
    ['No rain or snow expected before Fri 14:00', buildContext(DRY)],
  ])('reads "%s"', (expected, context) => {
    expect(describeRange(context)).toBe(expected);
  });

  test('counts only the enabled sources', () => {
    const sources = { fmi: DRY, metno: EVENING_RAIN, openmeteo: EVENING_RAIN };
    const context = buildTestCurveContext(precipitationCurve, sources, {
      enabledSourceIds: ['metno', 'openmeteo'],
    });
    expect(describeRange(context)).toBe('Both sources expect rain from 17:00 to 20:00');
  });

  test('continues a spell across one dry hour', () => {
    expect(describeRange(buildContext(buildPoints([3, 5])))).toBe(
      'All three expect rain from 17:00 to 20:00',
    );
  });

  test('prefers the rain of the consensus to an earlier shower of one source', () => {
    const context = buildContext(buildPoints([1, 20]), buildPoints([20]));
    expect(describeRange(context)).toBe('All three expect rain from Thu 10:00 to 11:00');
  });

  test('does not call an hour without data dry', () => {
    const context = buildContext(DRY.filter((_, hourIndex) => hourIndex !== 6));
    expect(describeRange(context)).toBe('No rain or snow expected before 20:00');
  });
});

describe('headline', () => {
  test('keeps the rain that the sources put in different hours', () => {
    const context = buildContext(buildPoints([1]), buildPoints([4]), buildPoints([7]));
    expect(getHeadline(context)?.text).toBe('1.0 mm today');
  });

  test('is dry when no source expects any today', () => {
    expect(getHeadline(buildContext(buildPoints([12])))?.text).toBe('Dry today');
  });

  test('is not dry when one source expects some today', () => {
    expect(getHeadline(buildContext(EVENING_RAIN, DRY))?.text).toBe('0.0 mm today');
  });
});

describe('dry notice', () => {
  test('points to the first precipitation beyond the range', () => {
    expect(getDryNotice?.(buildContext(buildPoints([72])))).toBe('Next chance of rain on Saturday at 14:00');
  });

  test('says when the whole forecast is dry', () => {
    expect(getDryNotice?.(buildContext(DRY))).toBe('Dry as far as the forecast goes');
  });

  test('is absent when one source expects precipitation', () => {
    expect(getDryNotice?.(buildContext(EVENING_RAIN, DRY))).toBeUndefined();
  });
});

test('the hero counts the sources of a minority', () => {
  expect(describeSampleAt(precipitationCurve, buildContext(EVENING_RAIN, DRY), 3)).toEqual([
    'Probably dry',
    '1 of 3 sources expects it',
  ]);
});

test('the summary lists each spell with its total', () => {
  expect(listFacts(buildContext(buildPoints([3, 4, 20])))).toMatchObject([
    { title: 'Rain', subtitle: 'From 17:00 to 19:00', quantity: { text: '2.0 mm' } },
    { title: 'Rain', subtitle: 'From Thu 10:00 to 11:00', quantity: { text: '1.0 mm' } },
  ]);
});

test('the glyphs follow the type as rain turns to snow', () => {
  const points = buildHourPoints(48, (hourIndex) =>
    hourIndex < 6 ? { precipMm: 1, symbol: hourIndex < 3 ? 'rain' : 'snow' } : {},
  );
  const glyphs = precipitationCurve.buildGlyphs?.(buildContext(points));
  expect(glyphs?.map(({ color }) => color)).toEqual([colors.precipitation, colors.consensus]);
});
