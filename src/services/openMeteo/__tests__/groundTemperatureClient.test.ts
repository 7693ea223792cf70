import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { HOUR_MS } from '../../../domain/time';
import { createGroundTemperatureClient } from '../groundTemperatureClient';

const START_TIME = Date.parse('2026-09-23T00:00Z');
const ICON = 'surface_temperature_icon_seamless';
const GFS = 'surface_temperature_gfs_seamless';

/** Three hours of each of `columns`. */
function buildBody(
  columns: Record<string, (number | null)[]> = { [ICON]: [1, 2, 3], [GFS]: [4, 5, 6] },
  unit = '°C',
) {
  return {
    timezone: 'GMT',
    hourly_units: { time: 'unixtime', ...Object.fromEntries(Object.keys(columns).map((key) => [key, unit])) },
    hourly: { time: [0, 1, 2].map((hourIndex) => (START_TIME + hourIndex * HOUR_MS) / 1000), ...columns },
  };
}

async function fetchHours(body: object) {
  const { http } = await startLoopbackServer(() => ({ body }));
  return createGroundTemperatureClient(http).fetchHours(PRECISE_COORDINATES);
}

test('requests only the surface temperature of ICON and GFS, in UTC', async () => {
  const { http, requests } = await startLoopbackServer(() => ({ body: buildBody() }));

  await createGroundTemperatureClient(http).fetchHours(PRECISE_COORDINATES);

  expect(requests.map(({ url }) => Object.fromEntries(url.searchParams))).toEqual([
    {
      latitude: '61.4978',
      longitude: '23.761',
      hourly: 'surface_temperature',
      models: 'icon_seamless,gfs_seamless',
      timeformat: 'unixtime',
      timezone: 'GMT',
      forecast_days: '8',
    },
  ]);
});

test('reads ICON, and GFS where ICON is null', async () => {
  const hours = await fetchHours(buildBody({ [ICON]: [0, -2, null], [GFS]: [4, 5, 6] }));

  expect(hours.map((hour) => hour.tempC)).toEqual([0, -2, 6]);
});

test('reads the key without a suffix when one model answers', async () => {
  const hours = await fetchHours(buildBody({ surface_temperature: [1, 2, 3] }));

  expect(hours.map((hour) => hour.tempC)).toEqual([1, 2, 3]);
});

test('omits an hour that neither model has', async () => {
  const hours = await fetchHours(buildBody({ [ICON]: [null, 2, null], [GFS]: [null, 5, null] }));

  expect(hours).toEqual([{ time: START_TIME + HOUR_MS, tempC: 2 }]);
});

test('rejects a response without any value', async () => {
  await expect(fetchHours(buildBody({ [ICON]: [null, null, null] }))).rejects.toMatchObject({
    kind: 'noData',
  });
});

test('rejects another unit', async () => {
  await expect(fetchHours(buildBody({ [ICON]: [40, 41, 42] }, '°F'))).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

describeClientFaults('fetchHours', {
  hosts: ['api.open-meteo.com'],
  getValidReply: () => ({ body: buildBody() }),
  call: (http) => createGroundTemperatureClient(http).fetchHours(PRECISE_COORDINATES),
});
