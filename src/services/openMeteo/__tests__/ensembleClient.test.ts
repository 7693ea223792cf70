import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { DAY_MS } from '../../../domain/time';
import { createEnsembleClient } from '../ensembleClient';

const FIRST_DAY_NUMBER = Date.parse('2026-09-23') / DAY_MS;

/** 35 days of the control member, at index 0, and 30 others. */
function buildBody(
  getValue: (memberIndex: number, dayIndex: number) => unknown = (memberIndex) => memberIndex,
  unit = '°C',
) {
  const dayIndexes = [...Array(35).keys()];
  const keys = [...Array(31).keys()].map((memberIndex) =>
    memberIndex === 0
      ? 'temperature_2m_mean'
      : `temperature_2m_mean_member${String(memberIndex).padStart(2, '0')}`,
  );
  return {
    timezone: 'Europe/Helsinki',
    daily_units: { time: 'iso8601', ...Object.fromEntries(keys.map((key) => [key, unit])) },
    daily: {
      time: dayIndexes.map((dayIndex) =>
        new Date((FIRST_DAY_NUMBER + dayIndex) * DAY_MS).toISOString().slice(0, 10),
      ),
      ...Object.fromEntries(
        keys.map((key, memberIndex) => [key, dayIndexes.map((dayIndex) => getValue(memberIndex, dayIndex))]),
      ),
    },
  };
}

async function fetchDays(body: object) {
  const { http } = await startLoopbackServer(() => ({ body }));
  return createEnsembleClient(http).fetchDays(PRECISE_COORDINATES);
}

test('requests 35 local days of the GEFS daily mean', async () => {
  const { http, requests } = await startLoopbackServer(() => ({ body: buildBody() }));

  await createEnsembleClient(http).fetchDays(PRECISE_COORDINATES);

  expect(requests.map(({ url }) => url.pathname + url.search)).toEqual([
    '/v1/ensemble?latitude=61.4978&longitude=23.761&models=ncep_gefs05&daily=temperature_2m_mean&forecast_days=35&timezone=auto',
  ]);
});

test('computes the percentiles over all 31 members, the control included', async () => {
  const [firstDay] = await fetchDays(buildBody((memberIndex) => 20 - memberIndex));

  expect(firstDay).toEqual({ dayNumber: FIRST_DAY_NUMBER, lowC: -7, medianC: 5, highC: 17, freezingPct: 32 });
});

test('leaves null members out', async () => {
  const [firstDay] = await fetchDays(buildBody((memberIndex) => (memberIndex < 20 ? null : memberIndex)));

  expect(firstDay).toMatchObject({ lowC: 21, medianC: 25, highC: 29 });
});

test('omits days without members', async () => {
  const days = await fetchDays(buildBody((_, dayIndex) => (dayIndex < 33 ? 5 : null)));

  expect(days).toHaveLength(33);
});

test('rejects a response without any value', async () => {
  await expect(fetchDays(buildBody(() => null))).rejects.toMatchObject({ kind: 'noData' });
});

test('rejects another unit', async () => {
  await expect(fetchDays(buildBody(() => 50, '°F'))).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('rejects a member that is not numeric', async () => {
  const body = buildBody((memberIndex) => (memberIndex === 7 ? '5' : 5));

  await expect(fetchDays(body)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

describeClientFaults('fetchDays', {
  hosts: ['ensemble-api.open-meteo.com'],
  getValidReply: () => ({ body: buildBody() }),
  call: (http) => createEnsembleClient(http).fetchDays(PRECISE_COORDINATES),
});
