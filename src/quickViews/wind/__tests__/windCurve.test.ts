import { buildTestCurveContext, describeSampleAt } from '../../../../test/support/buildTestCurveContext';
import { buildHourPoints } from '../../../../test/support/forecastBuilders';
import { buildCurveSpec } from '../../curves/curveSpec';
import { windCurve } from '../windCurve';

const PEAK_AT_FIVE = buildHourPoints(60, (hourIndex) =>
  hourIndex === 15 ? { windMs: 9, gustMs: 14 } : { windMs: hourIndex === 55 ? 20 : 3, windDirectionDeg: 225 },
);

describe('sentence', () => {
  test('gives the peak of the range with its time and gusts', () => {
    const context = buildTestCurveContext(windCurve, { fmi: PEAK_AT_FIVE });
    expect(windCurve.describeRange(context)).toBe('Strongest tomorrow at 05:00, 9 m/s (gusts 14)');
  });

  test('follows the language and the unit', () => {
    const context = buildTestCurveContext(
      windCurve,
      { fmi: PEAK_AT_FIVE },
      { language: 'fi', units: { temperature: 'celsius', wind: 'kmh' } },
    );
    expect(windCurve.describeRange(context)).toBe('Voimakkain huomenna klo 05.00: 32 km/h, puuskissa 50');
  });

  test.each([
    ['Strongest now, 8 m/s', (hourIndex: number) => (hourIndex === 0 ? 8 : 2)],
    ['Steady at 3 m/s', () => 3],
    ['Calm for the whole period', () => 0.2],
  ])('reads "%s"', (expected, getWindMs) => {
    const fmi = buildHourPoints(48, (hourIndex) => ({ windMs: getWindMs(hourIndex) }));
    expect(windCurve.describeRange(buildTestCurveContext(windCurve, { fmi }))).toBe(expected);
  });
});

test('the headline has the current speed and direction', () => {
  expect(windCurve.getHeadline(buildTestCurveContext(windCurve, { fmi: PEAK_AT_FIVE }))).toEqual({
    text: '3 m/s SW',
    spokenText: '3 metres per second from the southwest',
  });
});

test.each([
  [0.4, 'Calm'],
  [3.4, 'Light northerly'],
  [3.5, 'Moderate northerly'],
  [8, 'Fresh northerly'],
  [14, 'Gale-force northerly'],
  [35, 'Storm-force northerly'],
])('%d m/s from 350° is "%s"', (windMs, expected) => {
  const fmi = buildHourPoints(1, () => ({ windMs, windDirectionDeg: 350 }));
  expect(describeSampleAt(windCurve, buildTestCurveContext(windCurve, { fmi }))[0]).toBe(expected);
});

test('the gust is never below the wind, when only a calmer source has gusts', () => {
  const context = buildTestCurveContext(windCurve, {
    fmi: buildHourPoints(1, () => ({ windMs: 2, gustMs: 4 })),
    metno: buildHourPoints(1, () => ({ windMs: 10, gustMs: null })),
  });
  expect(describeSampleAt(windCurve, context)[1]).toBe('Gusts 6.0 m/s');
});

test('the ticks are round in the unit of the user', () => {
  const context = buildTestCurveContext(
    windCurve,
    { fmi: PEAK_AT_FIVE },
    { units: { temperature: 'celsius', wind: 'mph' } },
  );
  const { ticks } = buildCurveSpec(windCurve, context, { isDetail: true }).valueAxis;
  expect(ticks.map(({ label }) => label)).toEqual(['0', '10', '20', '30', '40']);
  expect(ticks[1]?.value).toBeCloseTo(4.47);
});

test('twelve arrows turn with the wind', () => {
  const fmi = buildHourPoints(48, (hourIndex) => ({ windDirectionDeg: hourIndex < 24 ? 90 : 270 }));
  const arrows = windCurve.buildGlyphs?.(buildTestCurveContext(windCurve, { fmi }));
  expect(arrows?.map(({ rotationDeg }) => rotationDeg)).toEqual([
    ...Array(6).fill(90),
    ...Array(6).fill(270),
  ]);
});
