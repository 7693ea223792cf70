import { DELHI, HELSINKI, UTSJOKI } from '../../../dev/samplePlaces';
import { buildForecast, buildHourPoints } from '../../../test/support/forecastBuilders';
import { TEST_TIME } from '../../../test/support/testTime';
import { floorToHour, getLocalTime, HOUR_MS } from '../time';

const MIDNIGHT = Date.parse('2026-09-22T21:00:00Z');

function buildDay(getValues) {
  return buildHourPoints(24, getValues, MIDNIGHT);
}

describe('hours', () => {
  test('start at the current hour', () => {
    const { hours } = buildForecast({ fmi: buildHourPoints(30, undefined, TEST_TIME - 5 * HOUR_MS) });
    expect(hours[0].time).toBe(floorToHour(TEST_TIME));
  });

  test('an hour that one source lacks uses the other two', () => {
    const { hours } = buildForecast({
      fmi: buildHourPoints(47),
      metno: buildHourPoints(48, () => ({ tempC: 4 })),
      openmeteo: buildHourPoints(48, () => ({ tempC: 6 })),
    });
    expect(hours[47].points.fmi).toBeUndefined();
    expect(hours[47].consensus).toMatchObject({ tempC: 5, agreement: 'moderate', sourceCount: 2 });
  });

  test('a source that is switched off stays visible and counts nowhere', () => {
    const { hours, days } = buildForecast(
      { fmi: buildHourPoints(3, () => ({ tempC: 30 })), metno: buildHourPoints(3) },
      { enabledSourceIds: ['metno'] },
    );
    expect(hours[0]).toMatchObject({
      points: { fmi: { tempC: 30 } },
      consensus: { tempC: 10, sourceCount: 1 },
    });
    expect(days[0]).toMatchObject({ summaries: { fmi: { maxC: 30 } }, consensus: { maxC: 10 } });
  });

  test('a place that no enabled source covers is uncovered', () => {
    expect(buildForecast({ metno: buildHourPoints(3) }, { enabledSourceIds: ['fmi'] }).status).toBe(
      'uncovered',
    );
  });

  test.each([
    ['2027-06-20T21:00:00Z', true],
    ['2026-12-20T22:00:00Z', false],
  ])('in Utsjoki from %s, daylight is %s all day', (time, expected) => {
    const now = Date.parse(time);
    const { hours } = buildForecast({ fmi: buildHourPoints(24, undefined, now) }, { place: UTSJOKI, now });
    expect(new Set(hours.map((hour) => hour.isDaylight))).toEqual(new Set([expected]));
  });
});

describe('days', () => {
  test('there are at most ten', () => {
    expect(buildForecast({ openmeteo: buildHourPoints(300) }).days).toHaveLength(10);
  });

  test('today is its remaining hours', () => {
    const { days } = buildForecast({ fmi: buildDay((hour) => ({ tempC: hour })) });
    expect(days[0].consensus).toMatchObject({ minC: 14, maxC: 23 });
  });

  test('rain that each source puts in a different hour stays in the total', () => {
    const buildRain = (wetHour) => buildDay((hour) => ({ precipMm: hour === wetHour ? 4 : 0 }));
    const { days } = buildForecast(
      { fmi: buildRain(3), metno: buildRain(9), openmeteo: buildRain(15) },
      { now: MIDNIGHT },
    );
    expect(days[0].consensus.precipMm).toBe(4);
  });

  test('afternoon rain after a clear midnight gives a rain symbol', () => {
    const points = buildDay((hour) =>
      hour >= 12 && hour < 16 ? { precipMm: 1.5, symbol: 'rain' } : { symbol: 'clear', cloudPct: 0 },
    );
    expect(buildForecast({ fmi: points }, { now: MIDNIGHT }).days[0].consensus).toMatchObject({
      precipMm: 6,
      symbol: 'rain',
    });
  });

  test.each([
    { cloudPct: 0, hourSymbol: 'lightRain', tempC: 10, expected: 'rainShowers' },
    { cloudPct: 0, hourSymbol: 'clear', tempC: -5, expected: 'snowShowers' },
    { cloudPct: 100, hourSymbol: 'snow', tempC: -5, expected: 'lightSnow' },
    { cloudPct: 100, hourSymbol: 'freezingRain', tempC: -1, expected: 'freezingRain' },
  ])(
    '0.3 mm as $hourSymbol under $cloudPct % cloud gives $expected',
    ({ hourSymbol, expected, ...weather }) => {
      const points = buildDay((hour) =>
        hour === 3 ? { ...weather, precipMm: 0.3, symbol: hourSymbol } : weather,
      );
      expect(buildForecast({ fmi: points }, { now: MIDNIGHT }).days[0].consensus.symbol).toBe(expected);
    },
  );

  test('agreement uses the larger of the spreads of minimums and maximums', () => {
    const { days } = buildForecast(
      { fmi: buildDay(), metno: buildDay((hour) => ({ tempC: hour === 4 ? 6 : 10 })) },
      { now: MIDNIGHT },
    );
    expect(days[0].consensus.agreement).toBe('low');
  });

  test.each([
    [17, false],
    [18, true],
  ])('a source with %d hours of a later day has a summary: %s', (hourCount, expected) => {
    const { days } = buildForecast(
      { fmi: buildHourPoints(24 + hourCount, undefined, MIDNIGHT) },
      { now: MIDNIGHT },
    );
    expect('fmi' in days[1].summaries).toBe(expected);
  });

  test('follow a zone with a fractional offset', () => {
    const { days } = buildForecast({ metno: buildHourPoints(48) }, { place: DELHI });
    expect(new Date(days[1].time).toISOString()).toBe('2026-09-23T19:00:00.000Z');
  });
});

describe('the day on which daylight saving time ends in Helsinki', () => {
  const now = Date.parse('2026-10-24T21:00:00Z');
  const { days } = buildForecast(
    { fmi: buildHourPoints(72, () => ({ precipMm: 1 }), now) },
    { place: HELSINKI, now },
  );
  const getHelsinkiTime = ({ time }) => getLocalTime(time, HELSINKI.timeZone);

  test('has 25 hours and 25 mm', () => {
    expect(days[0].hours).toHaveLength(25);
    expect(days[0].consensus.precipMm).toBe(25);
  });

  test('has the hour 03 twice', () => {
    expect(days[0].hours.slice(2, 6).map((hour) => getHelsinkiTime(hour).hour)).toEqual([2, 3, 3, 4]);
  });

  test('is not repeated', () => {
    expect(days.map((day) => getHelsinkiTime(day).dayOfMonth)).toEqual([25, 26, 27]);
  });
});
