import { floorToHour } from '../../src/domain/time';
import type { SeaTemperatureClient } from '../../src/services/interfaces/SeaTemperatureClient';
import type { Scenario } from '../scenarios';
import { sampleWaterTempC, SEA_STATIONS } from './finnishStations';
import { simulateProviderRequest } from './simulateRequest';

/** The sea stays cooler than a lake, and stations measure it under the ice too. */
function convertToSeaTempC(lakeTempC: number): number {
  return 0.3 + 0.85 * lakeTempC;
}

export function createFakeSeaTemperatureClient(scenario: Scenario): SeaTemperatureClient {
  return {
    fetchReadings: () =>
      simulateProviderRequest(scenario, () => {
        const time = floorToHour(Date.now());
        return SEA_STATIONS.map((site) => ({
          ...site,
          time,
          value: convertToSeaTempC(sampleWaterTempC(site, time, scenario)),
        }));
      }),
  };
}
