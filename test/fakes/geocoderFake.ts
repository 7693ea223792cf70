import { simulateProviderRequest } from '../../dev/fakes/simulateRequest';
import type { Scenario } from '../../dev/scenarios';
import { sortByDistance } from '../../src/domain/coordinates';
import type { Geocoder } from '../../src/services/interfaces/Geocoder';
import { KNOWN_PLACES } from './knownPlaces';

/** Like the real geocoder, which returns nothing for one character and at most 10 results. */
const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 10;

function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ø/g, 'o');
}

function findPlaces(query: string) {
  const prefix = normalizeName(query);
  if (prefix.length < MIN_QUERY_LENGTH) return [];
  return KNOWN_PLACES.filter(({ name }) => normalizeName(name).startsWith(prefix)).slice(0, MAX_RESULT_COUNT);
}

export function createFakeGeocoder(scenario: Scenario): Geocoder {
  return {
    searchPlaces: (query) => simulateProviderRequest(scenario, () => findPlaces(query)),
    fetchTimeZone: (coordinates) =>
      simulateProviderRequest(
        scenario,
        () => sortByDistance(KNOWN_PLACES, coordinates)[0]?.timeZone ?? 'UTC',
      ),
  };
}
