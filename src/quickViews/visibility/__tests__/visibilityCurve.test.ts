import { buildTestCurveContext, describeSampleAt } from '../../../../test/support/buildTestCurveContext';
import { buildHourPoints } from '../../../../test/support/forecastBuilders';
import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { createChartScales } from '../../../components/TimeChart/chartGeometry';
import { buildCurveSpec } from '../../curves/curveSpec';
import { visibilityCurve } from '../visibilityCurve';

/** 30 km, except for `lowestM` on Thursday from 04:00 to 07:00. */
function buildMorning(lowestM: number) {
  return buildHourPoints(48, (hourIndex) => ({
    visibilityM: hourIndex >= 14 && hourIndex < 17 ? lowestM : 30_000,
  }));
}

const FOG_BY_FMI = { fmi: buildMorning(300), openmeteo: buildMorning(20_000) };

describe('sentence', () => {
  test('names the source that expects fog, although the mean hides it', () => {
    expect(visibilityCurve.describeRange(buildTestCurveContext(visibilityCurve, FOG_BY_FMI))).toBe(
      'FMI expects fog from Thu 04:00 to 07:00',
    );
  });

  test('names both sources when both expect fog', () => {
    const context = buildTestCurveContext(visibilityCurve, {
      fmi: buildMorning(300),
      openmeteo: buildMorning(999),
    });
    expect(visibilityCurve.describeRange(context)).toBe(
      'FMI and Open-Meteo expect fog from Thu 04:00 to 07:00',
    );
  });

  test('ignores fog from a switched-off source', () => {
    const context = buildTestCurveContext(visibilityCurve, FOG_BY_FMI, { enabledSourceIds: ['openmeteo'] });
    expect(visibilityCurve.describeRange(context)).toBe(
      'Down to 20 km around Thu 04:00. No MET Norway data.',
    );
  });

  test('does not call exactly 1 km fog', () => {
    const context = buildTestCurveContext(visibilityCurve, { fmi: buildMorning(1000) });
    expect(visibilityCurve.describeRange(context)).toMatch(/^Down to 1.0 km/);
  });
});

test('the hero names the fog beside the consensus', () => {
  expect(describeSampleAt(visibilityCurve, buildTestCurveContext(visibilityCurve, FOG_BY_FMI), 14)).toEqual([
    'Good visibility',
    'Fog: FMI',
  ]);
});

test('the summary gives the lowest value of a fog spell', () => {
  const [fact] = visibilityCurve.listFacts(buildTestCurveContext(visibilityCurve, FOG_BY_FMI));
  expect(fact).toMatchObject({
    title: 'Fog: FMI',
    subtitle: 'From Thu 04:00 to 07:00',
    quantity: { text: '300 m' },
  });
});

test.each([
  [999, '990 m'],
  [2450, '2.5 km'],
  [9960, '10 km'],
])('%i metres reads "%s"', (visibilityM, expected) => {
  expect(visibilityCurve.formatValue(visibilityM, createTestLocalizer()).text).toBe(expected);
});

test('the first kilometre takes about a fifth of the plot', () => {
  const context = buildTestCurveContext(visibilityCurve, FOG_BY_FMI);
  const { getY } = createChartScales(buildCurveSpec(visibilityCurve, context, { isDetail: true }), 300, 108);
  expect(getY(0) - getY(1000)).toBeCloseTo(21, 0);
});
