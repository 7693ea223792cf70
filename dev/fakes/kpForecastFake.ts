import { clamp, roundTo } from '../../src/domain/numbers';
import { KP_INTERVAL_MS, type KpInterval } from '../../src/domain/spaceWeather';
import { DAY_MS } from '../../src/domain/time';
import type { KpForecastClient } from '../../src/services/interfaces/KpForecastClient';
import type { Scenario } from '../scenarios';
import { simulateProviderRequest, throwServerError } from './simulateRequest';
import { sampleNoise } from './weatherModel';

/** From the start of the UTC day to the first interval of the fourth day, as NOAA's forecast reaches. */
const INTERVAL_COUNT = 25;

/** In the `inSeason` scenario a storm peaks every night at 21:00 UTC. */
export function sampleKp(scenario: Scenario, time: number): number {
  const stormKp = 3.8 * ((1 + Math.cos((time / DAY_MS - 21 / 24) * 2 * Math.PI)) / 2) ** 3;
  const kp = 1.7 + 1.3 * sampleNoise(time, 17, 41) + 0.5 * sampleNoise(time, 4, 42);
  return roundTo(Math.round(clamp(scenario === 'inSeason' ? kp + stormKp : kp, 0, 9) * 3) / 3, 2);
}

function buildIntervals(scenario: Scenario): KpInterval[] {
  return Array.from({ length: INTERVAL_COUNT }, (_, intervalIndex) => {
    const time = Math.floor(Date.now() / DAY_MS) * DAY_MS + intervalIndex * KP_INTERVAL_MS;
    return { time, kp: sampleKp(scenario, time) };
  });
}

/** Fails in the `failingSource` scenario too, which shows the aurora view with one provider. */
export function createFakeKpForecastClient(scenario: Scenario): KpForecastClient {
  return {
    fetchKpIntervals: () =>
      simulateProviderRequest(scenario, () =>
        scenario === 'failingSource' ? throwServerError() : buildIntervals(scenario),
      ),
  };
}
