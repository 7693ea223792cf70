import { TAMPERE } from '../../../../dev/samplePlaces';
import { buildBulletin, NO_POLLEN } from '../../../../test/support/airAndAuroraBuilders';
import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { buildPollenReport, describeMissingReport, describeSource, summarizeLevels } from '../pollenReport';

const english = createTestLocalizer();
const bulletin = buildBulletin(NO_POLLEN);

function buildReportAt(finnishTime: string) {
  return buildPollenReport(bulletin, TAMPERE, Date.parse(`${finnishTime}:00+03:00`));
}

describe('buildPollenReport', () => {
  test.each([
    ['2026-09-23T23:59', 'observed', ['observed', 'forecast']],
    ['2026-09-24T00:00', 'forecast', ['observed', 'forecast']],
    ['2026-09-26T23:59', 'forecast', ['observed', 'forecast']],
    ['2026-09-27T00:00', 'observed', ['observed']],
    ['2026-10-03T23:59', 'observed', ['observed']],
  ])('at %s in Finland the current period is %s', (finnishTime, period, shownPeriods) => {
    expect(buildReportAt(finnishTime)).toMatchObject({ period, shownPeriods });
  });

  test('gives nothing for a bulletin that is over 10 days old', () => {
    expect(buildReportAt('2026-10-04T00:00')).toBeUndefined();
  });

  test('skips a nearer site without levels', () => {
    expect(buildPollenReport(buildBulletin({}), TAMPERE, TEST_TIME)?.site.name).toBe('Helsinki');
  });
});

describe('summarizeLevels', () => {
  test('lists the species of the worst level', () => {
    expect(
      summarizeLevels({ ...NO_POLLEN, alder: 'high', birch: 'high', grasses: 'low' }, english),
    ).toMatchObject({ label: 'High', speciesList: 'Alder, birch' });
  });

  test('reports no pollen when every species is absent', () => {
    expect(summarizeLevels(NO_POLLEN, english).label).toBe('None reported');
  });

  test('does not read a missing level as none', () => {
    expect(summarizeLevels({ ...NO_POLLEN, birch: undefined }, english).label).toBe('No data');
  });
});

test.each([
  ['2026-09-23T12:00', 'en', 'Observed 23 Sep in Turku, 142 km away.'],
  ['2026-09-25T12:00', 'en', 'Forecast for 24 Sep–26 Sep in Turku, 142 km away.'],
  ['2026-09-25T12:00', 'fi', 'Ennuste 24.9.–26.9., Turku, 142 km:n päässä.'],
] as const)(
  'describeSource at %s in %s names the dates, site and distance',
  (finnishTime, language, expectedSentence) => {
    const report = buildReportAt(finnishTime);
    expect(report && describeSource(report, createTestLocalizer({ language }))).toBe(expectedSentence);
  },
);

describe('describeMissingReport', () => {
  test('calls January the off season', () => {
    expect(describeMissingReport(bulletin, Date.parse('2027-01-12T10:00:00Z'), english)).toEqual({
      headline: 'Off season',
      sentence: 'Last bulletin 23 Sep. They usually resume in March.',
    });
  });

  test('does not call May the off season', () => {
    expect(describeMissingReport(bulletin, Date.parse('2027-05-12T10:00:00Z'), english).headline).toBe(
      'No bulletin',
    );
  });
});
