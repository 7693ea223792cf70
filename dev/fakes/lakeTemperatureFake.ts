import type { LakeTemperatureClient } from '../../src/services/interfaces/LakeTemperatureClient';
import type { Scenario } from '../scenarios';

export function createFakeLakeTemperatureClient(_scenario: Scenario): LakeTemperatureClient {
  return {};
}
