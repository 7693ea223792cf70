import type { SnowDepthClient } from '../../src/services/interfaces/SnowDepthClient';
import type { Scenario } from '../scenarios';

export function createFakeSnowDepthClient(_scenario: Scenario): SnowDepthClient {
  return {};
}
