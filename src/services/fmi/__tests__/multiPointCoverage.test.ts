import { buildCoverageXml, type CoverageStation } from '../../../../test/support/buildCoverageXml';
import { parseMultiPointCoverage } from '../multiPointCoverage';

const FIRST_TIME = Date.parse('2026-10-14T09:00:00Z');
const SECOND_TIME = Date.parse('2026-10-14T10:00:00Z');
const FIELDS = ['t2m', 'ws_10min'];

const HARMAJA: CoverageStation = {
  name: 'Helsinki Harmaja',
  lat: 60.10512,
  lon: 24.97539,
  rows: [
    { time: FIRST_TIME, values: [-1.5, 7] },
    { time: SECOND_TIME, values: [0, null] },
  ],
};
const UTO: CoverageStation = {
  name: 'Parainen Utö',
  lat: 59.779,
  lon: 21.37,
  rows: [{ time: SECOND_TIME, values: [3.2, 11.4] }],
};
const BODY = buildCoverageXml({ fields: FIELDS, stations: [HARMAJA, UTO] });

test('returns one series for each station, with columns by field name', () => {
  expect(parseMultiPointCoverage(BODY)).toEqual([
    {
      name: 'Helsinki Harmaja',
      lat: 60.10512,
      lon: 24.97539,
      times: [FIRST_TIME, SECOND_TIME],
      columns: { t2m: [-1.5, 0], ws_10min: [7, null] },
    },
    {
      name: 'Parainen Utö',
      lat: 59.779,
      lon: 21.37,
      times: [SECOND_TIME],
      columns: { t2m: [3.2], ws_10min: [11.4] },
    },
  ]);
});

test('reads the point names of a forecast', () => {
  const body = buildCoverageXml({ fields: FIELDS, stations: [HARMAJA, UTO], kind: 'forecast' });
  expect(parseMultiPointCoverage(body).map(({ name }) => name)).toEqual(['Helsinki Harmaja', 'Parainen Utö']);
});

test('joins the rows of a station that are not adjacent', () => {
  const laterRows = [{ time: SECOND_TIME + 60_000, values: [1, 2] }];
  const body = buildCoverageXml({
    fields: FIELDS,
    stations: [HARMAJA, UTO, { ...HARMAJA, rows: laterRows }],
  });
  expect(parseMultiPointCoverage(body).map(({ columns }) => columns.t2m)).toEqual([[-1.5, 0, 1], [3.2]]);
});

test('returns no series for an empty collection', () => {
  expect(parseMultiPointCoverage(buildCoverageXml({ fields: FIELDS, stations: [] }))).toEqual([]);
});

test.each([
  ['a missing value', BODY.replace('-1.5 ', '')],
  ['an incomplete position', BODY.replace(`${FIRST_TIME / 1000}`, '')],
  ['a time that is not a number', BODY.replace(`${FIRST_TIME / 1000}`, 'NaN')],
  ['a collection that ends before its member', BODY.slice(0, BODY.indexOf('<wfs:member>'))],
])('rejects %s', (_, body) => {
  expect(() => parseMultiPointCoverage(body)).toThrow(expect.objectContaining({ kind: 'invalidResponse' }));
});
