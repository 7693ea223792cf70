import type { EnsembleClient } from '../../src/services/interfaces/EnsembleClient';
import type { Scenario } from '../scenarios';

export function createFakeEnsembleClient(_scenario: Scenario): EnsembleClient {
  return {};
}
