import { describeClientFaults } from '../../../../test/support/describeClientFaults';
import {
  startLoopbackServer,
  type RecordedRequest,
  type Reply,
} from '../../../../test/support/loopbackServer';
import { buildStationsReply } from '../../../../test/support/observationBuilders';
import { createSeaTemperatureClient } from '../seaTemperatureClient';

const VALID_REPLIES: Record<'mareographs' | 'buoys', Reply> = {
  mareographs: buildStationsReply(['TW_PT1H_AVG'], [{ name: 'Kaivopuisto', rows: [[12.4], [-99], [null]] }]),
  buoys: buildStationsReply(['WaveHs', 'TWATER'], [{ name: 'Selkämeri aaltopoiju', rows: [[null, 11]] }]),
};

function selectReply({ url }: RecordedRequest, replies = VALID_REPLIES): Reply {
  return url.search.includes('mareograph') ? replies.mareographs : replies.buoys;
}

async function fetchReadings(replies: Partial<typeof VALID_REPLIES> = {}) {
  const { http } = await startLoopbackServer((request) =>
    selectReply(request, { ...VALID_REPLIES, ...replies }),
  );
  return createSeaTemperatureClient(http).fetchReadings();
}

test('merges the newest plausible value of mareographs and buoys', async () => {
  expect(await fetchReadings()).toMatchObject([
    { name: 'Kaivopuisto', value: 12.4 },
    { name: 'Selkämeri', value: 11 },
  ]);
});

test('returns the buoys when the mareographs fail', async () => {
  expect(await fetchReadings({ mareographs: { status: 500 } })).toMatchObject([{ name: 'Selkämeri' }]);
});

test('rejects when the mareographs fail while the buoys are lifted', async () => {
  const replies = { mareographs: { status: 500 }, buoys: buildStationsReply([], []) };
  await expect(fetchReadings(replies)).rejects.toMatchObject({ status: 500 });
});

describeClientFaults('sea temperature fetchReadings', {
  hosts: ['opendata.fmi.fi'],
  getValidReply: (request) => selectReply(request),
  call: (http) => createSeaTemperatureClient(http).fetchReadings(),
});
