import { buildTestCurveContext, getSample } from '../../../../test/support/buildTestCurveContext';
import { buildHourPoints } from '../../../../test/support/forecastBuilders';
import type { SourceId } from '../../../domain/forecast';
import { cloudinessCurve } from '../../cloudiness/cloudinessCurve';
import { precipitationCurve } from '../../precipitation/precipitationCurve';
import { visibilityCurve } from '../../visibility/visibilityCurve';
import { windCurve } from '../../wind/windCurve';
import type { Curve, CurveContext } from '../Curve';
import { describeSampleAloud, describeSourceStatus, describeSpread, formatSampleTime } from '../curveTexts';

const buildWind = (windMs: number, hourCount = 240) => buildHourPoints(hourCount, () => ({ windMs }));

test.each([
  [windCurve, 'twoDays', 0, 'Now'],
  [windCurve, 'twoDays', 15, 'Thursday 05:00'],
  [windCurve, 'tenDays', 183, 'Thu 1 Oct 05:00'],
  [precipitationCurve, 'twoDays', 15, 'Thursday 05–06'],
  [precipitationCurve, 'tenDays', 3, 'Thu 24 Sep 06–12'],
] as const)('the time of sample %# is labelled', (curve, range, sampleIndex, expected) => {
  const context = buildTestCurveContext(curve, { fmi: buildWind(3) }, { range });
  expect(formatSampleTime(getSample(context, sampleIndex), context)).toBe(expected);
});

describe('describeSpread', () => {
  const describeNow = (curve: Curve, context: CurveContext) =>
    describeSpread(curve, getSample(context), context);

  test.each([
    [
      'The sources are within 2.6 m/s of each other at this time.',
      { fmi: buildWind(9.8), metno: buildWind(7.2) },
    ],
    ['The sources agree at this time.', { fmi: buildWind(3), metno: buildWind(3) }],
    ['Only one source counts at this time.', { fmi: buildWind(3) }],
    ['No source in use has a value for this time.', { fmi: buildWind(3).slice(1) }],
  ])('reads "%s"', (expected, sources) => {
    expect(describeNow(windCurve, buildTestCurveContext(windCurve, sources))).toBe(expected);
  });

  test('gives a difference of cloud cover in percentage points', () => {
    const sources = { fmi: buildHourPoints(1), metno: buildHourPoints(1, () => ({ cloudPct: 75 })) };
    expect(describeNow(cloudinessCurve, buildTestCurveContext(cloudinessCurve, sources))).toContain(
      'within 25 percentage points',
    );
  });
});

describe('describeSourceStatus', () => {
  function describeStatus(curve: Curve, context: CurveContext, sourceId: SourceId, sampleIndex = 0) {
    const source = context.forecast.sources.find(({ id }) => id === sourceId);
    return source && describeSourceStatus(curve, source, getSample(context, sampleIndex), context);
  }

  test('says that a source is switched off', () => {
    const context = buildTestCurveContext(
      windCurve,
      { fmi: buildWind(3), metno: buildWind(3) },
      { enabledSourceIds: ['fmi'] },
    );
    expect(describeStatus(windCurve, context, 'metno')).toBe('Switched off');
  });

  test('says that a source does not cover the place', () => {
    const context = buildTestCurveContext(windCurve, { metno: buildWind(3) });
    expect(describeStatus(windCurve, context, 'fmi')).toBe('Not available here');
  });

  test('says that a source has no value after its forecast ends', () => {
    const context = buildTestCurveContext(windCurve, { fmi: buildWind(3, 5), metno: buildWind(3) });
    expect(describeStatus(windCurve, context, 'fmi', 5)).toBe('No value for this time');
  });

  test('says that an hour is interpolated', () => {
    const context = buildTestCurveContext(windCurve, {
      metno: buildHourPoints(1, () => ({ isInterpolated: true })),
    });
    expect(describeStatus(windCurve, context, 'metno')).toBe('From 6-hour steps');
  });

  test('says that MET Norway has no visibility', () => {
    const context = buildTestCurveContext(visibilityCurve, { metno: buildHourPoints(1) });
    expect(describeStatus(visibilityCurve, context, 'metno')).toBe('Doesn’t forecast visibility');
  });
});

test('a sample is spoken with its time, the consensus and each enabled source', () => {
  const context = buildTestCurveContext(windCurve, { fmi: buildWind(2), metno: buildWind(4) });
  expect(describeSampleAloud(windCurve, getSample(context, 1), context)).toBe(
    'Wednesday 15:00: 3.0 metres per second. FMI 2.0 metres per second, MET Norway 4.0 metres per second, Open-Meteo no data',
  );
});
