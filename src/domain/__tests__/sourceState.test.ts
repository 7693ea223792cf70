import { buildHourPoints } from '../../../test/support/forecastBuilders';
import { TEST_TIME } from '../../../test/support/testTime';
import { SOURCE_IDS } from '../forecast';
import { resolveSourceStates } from '../sourceState';
import { HOUR_MS } from '../time';

function buildResult(ageHours, hasFailed = false) {
  const fetchedAt = TEST_TIME - ageHours * HOUR_MS;
  return {
    forecast: { fetchedAt, isCovered: true, points: buildHourPoints(48, undefined, fetchedAt) },
    hasFailed,
  };
}

function resolveFmiState(fmi, other = buildResult(0)) {
  return resolveSourceStates({ fmi, metno: other, openmeteo: other }, SOURCE_IDS, TEST_TIME)[0];
}

test('a source without a result is loading', () => {
  expect(resolveFmiState({ forecast: undefined, hasFailed: false }).status).toBe('loading');
});

test('a failure without a cache is an error', () => {
  expect(resolveFmiState({ forecast: undefined, hasFailed: true }).status).toBe('error');
});

test('a failed refresh keeps the cache as stale, with its own time', () => {
  expect(resolveFmiState(buildResult(1, true))).toMatchObject({
    status: 'stale',
    fetchedAt: TEST_TIME - HOUR_MS,
  });
});

test('a forecast older than 6 hours is stale and keeps its points', () => {
  const { status, points } = resolveFmiState(buildResult(7));
  expect(status).toBe('stale');
  expect(points).toHaveLength(48);
});

test('an old forecast whose refresh failed loses its points when another source is fresh', () => {
  expect(resolveFmiState(buildResult(7, true))).toMatchObject({ status: 'error', points: [] });
});

test('an old forecast whose refresh failed stays when no source is fresh', () => {
  expect(resolveFmiState(buildResult(7, true), buildResult(7, true)).status).toBe('stale');
});

test('a forecast that holds only past hours is not shown', () => {
  expect(resolveFmiState(buildResult(60, true), buildResult(60, true)).status).toBe('error');
});
