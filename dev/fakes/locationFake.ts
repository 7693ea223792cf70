import { sortByDistance } from '../../src/domain/coordinates';
import type { LocationAccess } from '../../src/domain/currentLocation';
import type { LocationService } from '../../src/services/interfaces/LocationService';
import { SAMPLE_PLACES } from '../samplePlaces';
import type { Scenario } from '../scenarios';
import { simulateRequest } from './simulateRequest';

const HELSINKI_POSITION = { lat: 60.171_234, lon: 24.941_456 };
const ADDRESS_RADIUS_KM = 20;
const ACCESS_BY_SCENARIO: Partial<Record<Scenario, LocationAccess>> = {
  locationDenied: 'denied',
  locationOff: 'off',
};

/** A phone in Helsinki whose geocoder knows the surroundings of the sample places. */
export function createFakeLocationService(scenario: Scenario): LocationService {
  const getAccess = async () => ACCESS_BY_SCENARIO[scenario] ?? 'granted';
  return {
    getAccess,
    requestAccess: getAccess,
    getPosition: () =>
      scenario === 'locationTimeout' ? new Promise(() => undefined) : Promise.resolve(HELSINKI_POSITION),
    getLastKnownPosition: async () => null,
    lookUpAddress: (position) =>
      simulateRequest(scenario, () => {
        const [nearest] = sortByDistance(SAMPLE_PLACES, position);
        if (!nearest || nearest.distanceKm > ADDRESS_RADIUS_KM) return null;
        const { name, countryCode, countryName, adminArea } = nearest;
        return { name, countryCode, countryName, adminArea };
      }),
    getTimeZone: () => 'Europe/Helsinki',
    openSettings: async () => undefined,
  };
}
