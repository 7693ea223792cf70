import { buildTestCurveContext, describeSampleAt } from '../../../../test/support/buildTestCurveContext';
import { buildHourPoints } from '../../../../test/support/forecastBuilders';
import { buildCurveSpec } from '../../curves/curveSpec';
import { pressureCurve } from '../pressureCurve';

function buildSlope(hpaPerHour: number, startHpa = 1010, hourCount = 48) {
  return buildHourPoints(hourCount, (hourIndex) => ({ pressureHpa: startHpa + hpaPerHour * hourIndex }));
}

test.each([
  [0.1, 'Steady for the next 3 hours'],
  [-0.4, 'Falling, 1.2 hPa in the next 3 hours'],
  [0.5, 'Rising, 1.5 hPa in the next 3 hours'],
  [-1.2, 'Falling quickly, 3.6 hPa in the next 3 hours'],
])('%d hPa an hour reads "%s"', (hpaPerHour, expected) => {
  const context = buildTestCurveContext(pressureCurve, { fmi: buildSlope(hpaPerHour) });
  expect(pressureCurve.describeRange(context)).toBe(expected);
});

test('a source whose forecast ends does not cause a trend', () => {
  const context = buildTestCurveContext(pressureCurve, { fmi: buildSlope(0, 1020, 2), metno: buildSlope(0) });
  expect(pressureCurve.describeRange(context)).toBe('Steady for the next 3 hours');
});

test('the hero gives the signed change from the selected hour', () => {
  const context = buildTestCurveContext(pressureCurve, { fmi: buildSlope(0.5) });
  expect(describeSampleAt(pressureCurve, context, 10)).toEqual(['Rising', '+1.5 hPa in 3 hours']);
});

test('the last hours of the forecast have no trend', () => {
  const context = buildTestCurveContext(pressureCurve, { fmi: buildSlope(0.5) });
  expect(describeSampleAt(pressureCurve, context, 46)).toEqual(['Trend not known', '']);
});

test('the summary gives the high and the low with their times', () => {
  const context = buildTestCurveContext(pressureCurve, { fmi: buildSlope(-0.5) }, { range: 'day' });
  expect(pressureCurve.listFacts(context)).toMatchObject([
    { title: 'Highest', subtitle: 'Now', quantity: { text: '1010.0 hPa' } },
    { title: 'Lowest', subtitle: 'Thursday 13:00', quantity: { text: '998.5 hPa' } },
  ]);
});

test('the axis does not magnify a flat day', () => {
  const context = buildTestCurveContext(pressureCurve, { fmi: buildSlope(0.01) });
  const { minimum, maximum } = buildCurveSpec(pressureCurve, context, { isDetail: true }).valueAxis;
  expect(maximum - minimum).toBeGreaterThanOrEqual(12);
});
