import type { Coordinates } from '../domain/coordinates';
import {
  needsAddressLookup,
  selectPosition,
  type LocationAccess,
  type LocationFix,
} from '../domain/currentLocation';
import type { Address, Place } from '../domain/place';
import type { LocationService } from './interfaces/LocationService';
import { withTimeout } from './withTimeout';

const POSITION_TIMEOUT_MS = 10_000;
const LOOKUP_TIMEOUT_MS = 5000;

/** null when the system fails or does not answer. A prompt waits for the user, so it has no timeout. */
export function readAccess(location: LocationService, canPrompt: boolean): Promise<LocationAccess | null> {
  const access = canPrompt
    ? location.requestAccess()
    : withTimeout(location.getAccess(), LOOKUP_TIMEOUT_MS, 'Location permission read');
  return access.catch(() => null);
}

/** null when the system geocoder has no result, fails or does not answer. */
export function findAddress(location: LocationService, position: Coordinates): Promise<Address | null> {
  return withTimeout(location.lookUpAddress(position), LOOKUP_TIMEOUT_MS, 'Address lookup').catch(() => null);
}

/** Falls back to the last known position after any failure. null when there is none. */
export async function findLocationFix(
  location: LocationService,
  previous: Place | null,
): Promise<LocationFix | null> {
  const measured = await withTimeout(location.getPosition(), POSITION_TIMEOUT_MS, 'Position fix')
    .catch(() => withTimeout(location.getLastKnownPosition(), LOOKUP_TIMEOUT_MS, 'Last known position read'))
    .catch(() => null);
  if (!measured) return null;
  const position = selectPosition(previous, measured);
  const address = needsAddressLookup(previous, position) ? await findAddress(location, position) : null;
  return { position, address, timeZone: location.getTimeZone() };
}
