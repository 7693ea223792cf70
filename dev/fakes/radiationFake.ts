import type { Coordinates } from '../../src/domain/coordinates';
import { roundTo } from '../../src/domain/numbers';
import { floorToHour, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { RadiationClient } from '../../src/services/interfaces/RadiationClient';
import type { Scenario } from '../scenarios';
import { buildNearbyReadings, listPastTimes } from './finnishStations';
import { simulateProviderRequest } from './simulateRequest';
import { hashToUnit, sampleNoise, sampleWeather } from './weatherModel';

const HISTORY_HOUR_COUNT = 72;
const DELIVERY_DELAY_MS = 20 * MINUTE_MS;

/** The bedrock sets a station's level, and rain raises it. */
function sampleDoseRate(site: Coordinates, time: number): number {
  const bedrockRate = 0.125 + 0.04 * hashToUnit(site.lat * site.lon);
  return roundTo(
    bedrockRate + 0.025 * sampleWeather(site, time).precipMm + 0.005 * sampleNoise(time, 2, 3),
    3,
  );
}

export function createFakeRadiationClient(scenario: Scenario): RadiationClient {
  return {
    fetchReadings: (coordinates) =>
      simulateProviderRequest(scenario, () => {
        const time = floorToHour(Date.now() - DELIVERY_DELAY_MS);
        return buildNearbyReadings(
          coordinates,
          time,
          listPastTimes(time, HOUR_MS, HISTORY_HOUR_COUNT),
          sampleDoseRate,
        );
      }),
  };
}
