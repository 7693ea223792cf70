import { buildTestCurveContext, describeSampleAt } from '../../../../test/support/buildTestCurveContext';
import { buildHourPoints } from '../../../../test/support/forecastBuilders';
import { cloudinessCurve } from '../cloudinessCurve';

function buildContext(getCloudPct: (hourIndex: number) => number | null) {
  const fmi = buildHourPoints(48, (hourIndex) => ({ cloudPct: getCloudPct(hourIndex) }));
  return buildTestCurveContext(cloudinessCurve, { fmi });
}

test.each<[string, (hourIndex: number) => number | null]>([
  ['Mostly clear for the whole period', () => 10],
  ['Mostly clear until Thu 06:00', (hourIndex) => (hourIndex < 16 ? 10 : 60)],
  ['Mostly clear now, overcast at 20:00', (hourIndex) => (hourIndex < 6 ? 10 : 95)],
  ['Overcast now, clearing tomorrow at 09:00', (hourIndex) => (hourIndex < 19 ? 95 : 10)],
  ['Overcast until 18:00', (hourIndex) => (hourIndex < 4 ? 95 : hourIndex < 30 ? 60 : 10)],
  ['Overcast from 18:00 to 22:00', (hourIndex) => (hourIndex >= 4 && hourIndex < 8 ? 90 : 60)],
  ['Mostly clear from Fri 00:00 on', (hourIndex) => (hourIndex < 34 ? 60 : 20)],
])('the sentence reads "%s"', (expected, getCloudPct) => {
  expect(cloudinessCurve.describeRange(buildContext(getCloudPct))).toBe(expected);
});

test('one clear hour is not a spell', () => {
  const context = buildContext((hourIndex) => (hourIndex === 5 ? 0 : 60));
  expect(cloudinessCurve.describeRange(context)).toBe('Partly cloudy, with no long clear or overcast spell');
});

test('an hour without a value ends a spell', () => {
  const context = buildContext((hourIndex) => (hourIndex < 3 ? 0 : null));
  expect(cloudinessCurve.describeRange(context)).toBe('Mostly clear until 17:00');
});

test('the hero gives the cover in words and in eighths', () => {
  expect(
    describeSampleAt(
      cloudinessCurve,
      buildContext(() => 50),
    ),
  ).toEqual(['Partly cloudy', '4/8 of the sky covered']);
});

test('the summary says when a kind of spell is absent', () => {
  expect(cloudinessCurve.listFacts(buildContext(() => 100))).toMatchObject([
    { title: 'Clear spell', subtitle: 'None in this period' },
    { title: 'Overcast spell', subtitle: 'For the whole period' },
    { title: 'Average', quantity: { text: '100 %' } },
  ]);
});
