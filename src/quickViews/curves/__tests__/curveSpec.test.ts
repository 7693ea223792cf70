import { buildTestCurveContext } from '../../../../test/support/buildTestCurveContext';
import { buildHourPoints } from '../../../../test/support/forecastBuilders';
import { getLocalTime, HOUR_MS } from '../../../domain/time';
import { cloudinessCurve } from '../../cloudiness/cloudinessCurve';
import { precipitationCurve } from '../../precipitation/precipitationCurve';
import { pressureCurve } from '../../pressure/pressureCurve';
import { visibilityCurve } from '../../visibility/visibilityCurve';
import { windCurve } from '../../wind/windCurve';
import { buildCurveSpec } from '../curveSpec';

const CURVES = [windCurve, cloudinessCurve, precipitationCurve, pressureCurve, visibilityCurve];
const EXTREME_HOUR = {
  windMs: 70,
  gustMs: 95,
  precipMm: 120,
  pressureHpa: 890,
  cloudPct: 100,
  visibilityM: 74_000,
};

describe.each(CURVES)('$id', (curve) => {
  test('has an axis that holds the extreme value of one source', () => {
    const context = buildTestCurveContext(curve, {
      fmi: buildHourPoints(48, (hourIndex) => (hourIndex === 9 ? EXTREME_HOUR : {})),
      openmeteo: buildHourPoints(48),
    });
    const { minimum, maximum } = buildCurveSpec(curve, context, { isDetail: true }).valueAxis;
    expect(EXTREME_HOUR[curve.field]).toBeGreaterThanOrEqual(minimum);
    expect(EXTREME_HOUR[curve.field]).toBeLessThanOrEqual(maximum);
  });

  test('has a time range when only one hour is left', () => {
    const context = buildTestCurveContext(curve, { fmi: buildHourPoints(1) });
    const { start, end } = buildCurveSpec(curve, context, { isDetail: false }).timeRange;
    expect(end - start).toBe(HOUR_MS);
  });
});

test('the night is shaded from sunset to sunrise', () => {
  const context = buildTestCurveContext(windCurve, { fmi: buildHourPoints(24) });
  const { shadedRanges } = buildCurveSpec(windCurve, context, { isDetail: false });
  const getHour = (time: number) => getLocalTime(time, 'Europe/Helsinki').hour;
  expect(shadedRanges?.map(({ start, end }) => [getHour(start), getHour(end)])).toEqual([[19, 7]]);
});

test('ten days of precipitation are 6-hour bars', () => {
  const fmi = buildHourPoints(240, () => ({ precipMm: 0.5 }));
  const context = buildTestCurveContext(precipitationCurve, { fmi }, { range: 'tenDays' });
  const { layers } = buildCurveSpec(precipitationCurve, context, { isDetail: true });
  const bars = layers.flatMap((layer) => (layer.kind === 'bars' ? layer.bars : []));
  expect(bars.map(({ value }) => value)).toEqual([2, ...Array(37).fill(3)]);
});
