import type { WavesClient } from '../../src/services/interfaces/WavesClient';
import type { Scenario } from '../scenarios';

export function createFakeWavesClient(_scenario: Scenario): WavesClient {
  return {};
}
