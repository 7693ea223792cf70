import type { Scenario } from '../../dev/scenarios';
import type { Geocoder } from '../../src/services/interfaces/Geocoder';

export function createFakeGeocoder(_scenario: Scenario): Geocoder {
  return { searchPlaces: async () => [], fetchTimeZone: async () => 'UTC' };
}
