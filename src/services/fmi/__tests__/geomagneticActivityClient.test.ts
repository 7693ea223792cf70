import { describeClientFaults } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { createGeomagneticActivityClient } from '../geomagneticActivityClient';

function buildBody(values: object = {}) {
  const station = {
    Station: 'Kevo',
    Time: '2027-01-10 21:35:00+00:00',
    'R-index': 80,
    'Geographic latitude': 69.76,
    'Geographic longitude': 27.01,
    'Limit value lower': 55,
    'Limit value higher': 165,
  };
  return { data: { KEV: { ...station, ...values } } };
}

async function fetchMagnetometers(values?: object) {
  const { http } = await startLoopbackServer(() => ({ body: buildBody(values) }));
  return createGeomagneticActivityClient(http).fetchMagnetometers();
}

test('maps a station with its own time and limits', async () => {
  expect(await fetchMagnetometers()).toEqual([
    {
      name: 'Kevo',
      lat: 69.76,
      lon: 27.01,
      measuredAt: Date.parse('2027-01-10T21:35:00Z'),
      rIndex: 80,
      lowerLimit: 55,
      upperLimit: 165,
    },
  ]);
});

test('omits a station whose R-index is null', async () => {
  expect(await fetchMagnetometers({ 'R-index': null })).toEqual([]);
});

test('keeps an R-index of 0', async () => {
  expect(await fetchMagnetometers({ 'R-index': 0 })).toMatchObject([{ rIndex: 0 }]);
});

test('rejects a time without a UTC offset', async () => {
  await expect(fetchMagnetometers({ Time: '2027-01-10 21:35:00' })).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

describeClientFaults('fetchMagnetometers', {
  hosts: ['space.fmi.fi'],
  getValidReply: () => ({ body: buildBody() }),
  call: (http) => createGeomagneticActivityClient(http).fetchMagnetometers(),
});
