import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { summarizeRoadConditions } from '../../../domain/roadWeather';
import { MINUTE_MS } from '../../../domain/time';
import { describeConditions, formatTechnicalName, shortenStationName } from '../describeStation';

const localizer = createTestLocalizer();

function buildWetRoad(ageMinutes: number) {
  const time = TEST_TIME - ageMinutes * MINUTE_MS;
  return summarizeRoadConditions(
    [
      { quantity: 'surfaceCode', value: 3, time },
      { quantity: 'roadTemperature', value: -2, time },
    ],
    TEST_TIME,
  );
}

test.each([
  ['vt1_Espoo_Nupuri', 'en', 'Road 1 Espoo, Nupuri'],
  ['st110_Lohja_Hyrsylän_mutka', 'fi', 'Tie 110 Lohja, Hyrsylän mutka'],
  ['kt51_Inkoo', 'en', 'Road 51 Inkoo'],
  ['VUO_SAT', 'en', 'VUO SAT'],
] as const)('formats the technical name %s in %s', (name, language, expected) => {
  expect(formatTechnicalName(name, createTestLocalizer({ language }))).toBe(expected);
});

test.each([
  ['Road 3 Tampere, Lakalaiva', 'Road 3, Lakalaiva'],
  ['Road 51 Inkoo', 'Road 51 Inkoo'],
])('shortens %s to %s', (name, expected) => {
  expect(shortenStationName(name)).toBe(expected);
});

describe('describeConditions', () => {
  test.each([
    [5, ['Wet', 'Road\u00A0−2°']],
    [40, ['Wet', 'Road\u00A0−2°', '13:40']],
    [180, ['Last reading 11:20']],
  ])('describes a measurement of %d minutes ago', (ageMinutes, expected) => {
    expect(describeConditions(buildWetRoad(ageMinutes), TEST_TIME, localizer)).toEqual(expected);
  });

  test('spells out the temperature for a screen reader', () => {
    expect(describeConditions(buildWetRoad(5), TEST_TIME, localizer, true)).toContain(
      'road temperature minus 2 degrees',
    );
  });

  test('says so when a station has no measurements', () => {
    const conditions = summarizeRoadConditions([], TEST_TIME);
    expect(describeConditions(conditions, TEST_TIME, localizer)).toEqual(['No readings']);
  });
});
