import type { LocationService } from '../interfaces/LocationService';

export function createLocationService(): LocationService {
  return {};
}
