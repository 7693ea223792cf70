import type { LocationService } from '../../src/services/interfaces/LocationService';
import type { Scenario } from '../scenarios';

export function createFakeLocationService(_scenario: Scenario): LocationService {
  return {};
}
