import type { SeaTemperatureClient } from '../../src/services/interfaces/SeaTemperatureClient';
import type { Scenario } from '../scenarios';

export function createFakeSeaTemperatureClient(_scenario: Scenario): SeaTemperatureClient {
  return {};
}
