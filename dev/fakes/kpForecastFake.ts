import type { KpForecastClient } from '../../src/services/interfaces/KpForecastClient';
import type { Scenario } from '../scenarios';

export function createFakeKpForecastClient(_scenario: Scenario): KpForecastClient {
  return {};
}
