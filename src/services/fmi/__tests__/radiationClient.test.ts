import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer, type RecordedRequest } from '../../../../test/support/loopbackServer';
import { buildStationsReply, ORIGIN } from '../../../../test/support/observationBuilders';
import { createRadiationClient } from '../radiationClient';

const FIELDS = ['DRS1_PT10M_avg', 'DR_PT10M_avg'];

const latestReply = buildStationsReply(FIELDS, [
  { name: 'Faulty', rows: [[0, 0]] },
  { name: 'Working', lat: 60.2, rows: [[0.008, 0.121]] },
]);
const historyReply = buildStationsReply(FIELDS, [{ lat: 60.2, rows: [[0.007, 0.118]] }]);

function getValidReply({ url }: RecordedRequest) {
  return url.search.includes('latest') ? latestReply : historyReply;
}

async function fetchReadings() {
  const { http } = await startLoopbackServer(getValidReply);
  return createRadiationClient(http).fetchReadings(ORIGIN);
}

test('reads the dose rate by its column name and ignores a zero', async () => {
  expect(await fetchReadings()).toMatchObject([{ name: 'Working', value: 0.121 }]);
});

test('attaches the hourly history of the nearest station', async () => {
  expect((await fetchReadings())[0]?.history).toMatchObject([{ value: 0.118 }]);
});

describeClientFaults('radiation fetchReadings', {
  hosts: ['opendata.fmi.fi'],
  getValidReply,
  call: (http) => createRadiationClient(http).fetchReadings(PRECISE_COORDINATES),
});
