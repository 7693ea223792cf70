import type { GroundTemperatureClient } from '../../src/services/interfaces/GroundTemperatureClient';
import type { Scenario } from '../scenarios';

export function createFakeGroundTemperatureClient(_scenario: Scenario): GroundTemperatureClient {
  return {};
}
