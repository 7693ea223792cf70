import { describeClientFaults } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { createKpForecastClient } from '../kpForecastClient';

const OBJECT_ROWS = [
  { time_tag: '2027-01-10T18:00:00', kp: 0, observed: 'observed', noaa_scale: null },
  { time_tag: '2027-01-10T21:00:00', kp: 4.67, observed: 'estimated', noaa_scale: 'G1' },
];
const TABLE_ROWS = [
  ['time_tag', 'kp', 'observed', 'noaa_scale'],
  ['2027-01-10 18:00:00', '0.00', 'observed', null],
  ['2027-01-10 21:00:00', '4.67', 'estimated', 'G1'],
];

async function fetchKpIntervals(body: object) {
  const { http } = await startLoopbackServer(() => ({ body }));
  return createKpForecastClient(http).fetchKpIntervals();
}

describe.each([
  ['object rows', OBJECT_ROWS],
  ['a table of strings', TABLE_ROWS],
])('%s', (_, body) => {
  test('gives every interval in UTC, whatever its status', async () => {
    expect(await fetchKpIntervals(body)).toEqual([
      { time: Date.parse('2027-01-10T18:00:00Z'), kp: 0 },
      { time: Date.parse('2027-01-10T21:00:00Z'), kp: 4.67 },
    ]);
  });

  describeClientFaults('fetchKpIntervals', {
    hosts: ['services.swpc.noaa.gov'],
    getValidReply: () => ({ body }),
    call: (http) => createKpForecastClient(http).fetchKpIntervals(),
  });
});

test('omits an interval whose Kp is null', async () => {
  expect(
    await fetchKpIntervals([...OBJECT_ROWS, { time_tag: '2027-01-11T00:00:00', kp: null }]),
  ).toHaveLength(2);
});

test.each([
  ['an empty list', []],
  ['a Kp above 9', [{ time_tag: '2027-01-10T18:00:00', kp: 12 }]],
  [
    'an empty Kp string',
    [
      ['time_tag', 'kp'],
      ['2027-01-10 18:00:00', ''],
    ],
  ],
])('rejects %s', async (_, body) => {
  await expect(fetchKpIntervals(body)).rejects.toMatchObject({ kind: 'invalidResponse' });
});
