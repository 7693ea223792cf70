import type { GeomagneticActivityClient } from '../../src/services/interfaces/GeomagneticActivityClient';
import type { Scenario } from '../scenarios';

export function createFakeGeomagneticActivityClient(_scenario: Scenario): GeomagneticActivityClient {
  return {};
}
