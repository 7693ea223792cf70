import type { PollenClient } from '../../src/services/interfaces/PollenClient';
import type { Scenario } from '../scenarios';

export function createFakePollenClient(_scenario: Scenario): PollenClient {
  return {};
}
