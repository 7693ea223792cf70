import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { buildForecast, buildHourPoints } from '../../../../test/support/forecastBuilders';
import { describeAgreement } from '../describeAgreement';

function describeSources(pointsBySource, localizerOptions?) {
  return describeAgreement(buildForecast(pointsBySource), createTestLocalizer(localizerOptions));
}

const buildConstant = (tempC) => buildHourPoints(24, () => ({ tempC }));
const buildRain = (...wetIndexes) =>
  buildHourPoints(24, (index) => ({ precipMm: wetIndexes.includes(index) ? 4 : 0 }));

test('gives the spread and a dry outlook', () => {
  expect(
    describeSources({ fmi: buildConstant(10), metno: buildConstant(10.5), openmeteo: buildConstant(11) }),
  ).toBe('All three agree within 1.0°. They expect the next 24 hours to stay dry.');
});

test('promises no dry day when only one source has its end', () => {
  expect(describeSources({ fmi: buildHourPoints(6), metno: buildRain(20) })).not.toContain('dry');
});

test('two equal sources agree instead of being 0.0° apart', () => {
  expect(describeSources({ fmi: buildConstant(10), metno: buildConstant(10) })).toMatch(
    /^Two sources, in exact agreement/,
  );
});

test('names the type of the consensus, not that of the wettest source', () => {
  const sleet = buildHourPoints(24, () => ({ precipMm: 0.5, symbol: 'sleet' }));
  const snow = buildHourPoints(24, () => ({ precipMm: 2, symbol: 'snow' }));
  expect(describeSources({ fmi: sleet, metno: sleet, openmeteo: snow })).toContain('All expect sleet now.');
});

test('names the source that differs now', () => {
  expect(
    describeSources({ fmi: buildConstant(5), metno: buildConstant(9), openmeteo: buildConstant(10) }),
  ).toContain('The three are 5.0° apart: FMI is 4.5° colder than the others.');
});

test('gives the next split and the source that causes it', () => {
  const openmeteo = buildHourPoints(24, (index) => ({ tempC: index < 4 ? 10 : 14 }));
  expect(describeSources({ fmi: buildConstant(10), metno: buildConstant(10), openmeteo })).toContain(
    'They split at 18:00, when Open-Meteo is 4.0° warmer than the others.',
  );
});

test('blames neither of two sources', () => {
  expect(describeSources({ metno: buildConstant(4), openmeteo: buildConstant(9) })).toContain(
    'Two sources, 5.0° apart.',
  );
});

test('counts the sources that expect rain when they disagree', () => {
  expect(describeSources({ fmi: buildRain(), metno: buildRain(), openmeteo: buildRain(3) })).toContain(
    '1 of 3 expects rain at 17:00.',
  );
});

test('treats rain that starts an hour apart as agreed', () => {
  expect(
    describeSources({ fmi: buildRain(2, 3), metno: buildRain(3), openmeteo: buildRain(3, 4) }),
  ).toContain('All expect rain at 17:00.');
});

test('says that one source has nothing to be compared with', () => {
  expect(describeSources({ metno: buildConstant(4) })).toBe(
    'Only MET Norway counts right now, so there is nothing to compare it with.',
  );
});

test('converts the spread as a difference', () => {
  const sources = { fmi: buildConstant(5), metno: buildConstant(9), openmeteo: buildConstant(10) };
  expect(describeSources(sources, { units: { temperature: 'fahrenheit', wind: 'mph' } })).toContain(
    '9.0° apart',
  );
});
