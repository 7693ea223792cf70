import type { Coordinates } from '../../src/domain/coordinates';
import { DAY_MS, floorToHour } from '../../src/domain/time';
import type { SnowDepthClient } from '../../src/services/interfaces/SnowDepthClient';
import type { Scenario } from '../scenarios';
import { buildNearbyReadings, listPastTimes } from './finnishStations';
import { simulateProviderRequest } from './simulateRequest';
import { getClimateTempC, hashToUnit, sampleNoise } from './weatherModel';

const HISTORY_DAY_COUNT = 31;
/** Snow is deepest about six weeks after the coldest day. */
const SNOW_LAG_MS = 40 * DAY_MS;

export function createFakeSnowDepthClient(scenario: Scenario): SnowDepthClient {
  function sampleDepthCm(site: Coordinates, time: number): number {
    const meanDepthCm =
      scenario === 'inSeason'
        ? 34 - (1.2 * (Date.now() - time)) / DAY_MS
        : -5.5 * (getClimateTempC(site, time - SNOW_LAG_MS) - 1);
    const exposureFactor = 1 + 0.25 * hashToUnit(site.lat * site.lon);
    return Math.max(0, Math.round((meanDepthCm + 5 * sampleNoise(time, 80, 11)) * exposureFactor));
  }

  return {
    fetchReadings: (coordinates) =>
      simulateProviderRequest(scenario, () => {
        const days = listPastTimes(Math.floor(Date.now() / DAY_MS) * DAY_MS, DAY_MS, HISTORY_DAY_COUNT);
        return buildNearbyReadings(coordinates, floorToHour(Date.now()), days, sampleDepthCm);
      }),
  };
}
