import type { RadarClient } from '../../src/services/interfaces/RadarClient';
import type { Scenario } from '../scenarios';

export function createFakeRadarClient(_scenario: Scenario): RadarClient {
  return {};
}
