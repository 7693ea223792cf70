import { describeClientFaults } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer, type RecordedRequest } from '../../../../test/support/loopbackServer';
import { TEST_TIME } from '../../../../test/support/testTime';
import { createLakeTemperatureClient } from '../lakeTemperatureClient';

const SITES = [
  { Paikka_Id: 1, Nimi: 'Nuasjärvi,Vuokatti ', KoordLat: '640900', KoordLong: '281536' },
  { Paikka_Id: 2, Nimi: 'Without values', KoordLat: '610000', KoordLong: '250000' },
  { Paikka_Id: 3, Nimi: 'Without a position', KoordLat: null, KoordLong: null },
];

function buildRow(date: string, value: string | number | null, siteId = 1) {
  return { Paikka_Id: siteId, Aika: `${date}T00:00:00`, Arvo: value };
}

const ROWS = [
  buildRow('2026-09-22', '13.5'),
  buildRow('2026-09-21', '14.0'),
  buildRow('2026-09-22', '12', 3),
];

function getReply({ url }: RecordedRequest, rows = ROWS) {
  return { body: { value: url.pathname.endsWith('/Paikka') ? SITES : rows } };
}

async function fetchReadings(rows = ROWS) {
  const { http, requests } = await startLoopbackServer((request) => getReply(request, rows));
  return { readings: await createLakeTemperatureClient(http).fetchReadings(), requests };
}

afterEach(() => jest.restoreAllMocks());

test('returns the newest value of each located site, whatever the row order', async () => {
  const { readings } = await fetchReadings();
  expect(readings).toMatchObject([
    { name: 'Nuasjärvi, Vuokatti', value: 13.5, history: [{ value: 14 }, { value: 13.5 }] },
  ]);
});

test('converts DDMMSS coordinates to degrees', async () => {
  const { readings } = await fetchReadings();
  expect(readings[0]).toMatchObject({ lat: expect.closeTo(64.15), lon: expect.closeTo(28.26) });
});

test('reads the date label as 08:00 in Finland', async () => {
  const { readings } = await fetchReadings();
  expect(readings[0]).toMatchObject({ time: Date.parse('2026-09-22T05:00:00Z'), isDaily: true });
});

test.each([
  [2, [2]],
  [null, []],
  ['', []],
  ['-999', []],
])('decodes the value %j as %j', async (rawValue, expectedValues) => {
  const { readings } = await fetchReadings([buildRow('2026-09-22', rawValue)]);
  expect(readings.map(({ value }) => value)).toEqual(expectedValues);
});

test('requests the past week as JSON, with percent-encoded spaces', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(TEST_TIME);
  const [request] = (await fetchReadings()).requests;
  expect(request?.url.search).toBe('?$filter=Aika%20ge%20datetime%272026-09-16T00:00:00%27');
  expect(request?.headers.accept).toBe('application/json');
});

test('does not request the sites when no lake is measured', async () => {
  const { readings, requests } = await fetchReadings([]);
  expect(readings).toEqual([]);
  expect(requests).toHaveLength(1);
});

describeClientFaults('lake temperature fetchReadings', {
  hosts: ['rajapinnat.ymparisto.fi'],
  getValidReply: (request) => getReply(request),
  call: (http) => createLakeTemperatureClient(http).fetchReadings(),
});
