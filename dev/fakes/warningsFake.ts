import type { WarningsClient } from '../../src/services/interfaces/WarningsClient';
import type { Scenario } from '../scenarios';

export function createFakeWarningsClient(_scenario: Scenario): WarningsClient {
  return {};
}
