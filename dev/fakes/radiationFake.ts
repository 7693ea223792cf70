import type { RadiationClient } from '../../src/services/interfaces/RadiationClient';
import type { Scenario } from '../scenarios';

export function createFakeRadiationClient(_scenario: Scenario): RadiationClient {
  return {};
}
