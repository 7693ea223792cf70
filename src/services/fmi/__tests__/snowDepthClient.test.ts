import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer, type Reply } from '../../../../test/support/loopbackServer';
import { buildStationsReply, ORIGIN } from '../../../../test/support/observationBuilders';
import { createSnowDepthClient } from '../snowDepthClient';

const latestReply = buildStationsReply(
  ['snow_aws'],
  [
    { name: 'Far', lat: 60.5, rows: [[20]] },
    { name: 'Near', lat: 60.2, rows: [[11], [12], [null]] },
    { name: 'No sensor', rows: [[null]] },
  ],
);
const historyReply = buildStationsReply(
  ['snow'],
  [
    { lat: 60.208, rows: [[30]] },
    { lat: 60.2, rows: [[-1], [null], [8]] },
  ],
);
const emptyReply = buildStationsReply([], []);

async function fetchReadings(...replies: Reply[]) {
  const { http, requests } = await startLoopbackServer(() => replies.shift() ?? emptyReply);
  return { readings: await createSnowDepthClient(http).fetchReadings(ORIGIN), requests };
}

test('returns the newest depth of the stations that have one, nearest first', async () => {
  const { readings } = await fetchReadings(latestReply);
  expect(readings).toMatchObject([
    { name: 'Near', value: 12 },
    { name: 'Far', value: 20 },
  ]);
});

test.each([
  [-1, [0]],
  [0, [0]],
  [-3, []],
  [null, []],
])('decodes the value %s as %j', async (rawValue, expectedDepths) => {
  const { readings } = await fetchReadings(buildStationsReply(['snow_aws'], [{ rows: [[rawValue]] }]));
  expect(readings.map(({ value }) => value)).toEqual(expectedDepths);
});

test('attaches the daily history of the nearest station', async () => {
  const { readings } = await fetchReadings(latestReply, historyReply);
  expect(readings[0]?.history?.map(({ value }) => value)).toEqual([0, 8]);
});

test('keeps the depth when the history fails', async () => {
  const { readings } = await fetchReadings(latestReply, { status: 500 });
  expect(readings[0]).toMatchObject({ value: 12, history: undefined });
});

test('doubles the search box once when it has no station', async () => {
  const { requests } = await fetchReadings();
  expect(requests.map(({ url }) => url.searchParams.get('bbox'))).toEqual([
    '23.94,59.67,25.94,60.67',
    '22.94,59.17,26.94,61.17',
  ]);
});

test('rejects a response without the requested column', async () => {
  const reply = buildStationsReply(['t2m'], [{ rows: [[5]] }]);
  await expect(fetchReadings(reply)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

describeClientFaults('snow depth fetchReadings', {
  hosts: ['opendata.fmi.fi'],
  getValidReply: ({ url }) => (url.search.includes('daily') ? historyReply : latestReply),
  call: (http) => createSnowDepthClient(http).fetchReadings(PRECISE_COORDINATES),
});
