import { computeDistanceKm, roundCoordinates, type Coordinates } from './coordinates';
import { createPlace, CURRENT_LOCATION_ID, UNKNOWN_ADDRESS, type Address, type Place } from './place';
import { MINUTE_MS } from './time';

export const LOCATION_REFRESH_MS = 15 * MINUTE_MS;

/** About 1 km: the precise position is neither stored nor sent. */
const POSITION_DECIMAL_COUNT = 2;
const MIN_MOVE_KM = 2;
const ADDRESS_REUSE_KM = 10;

/** `undetermined`: the system will prompt on request. `off`: location is switched off for the whole phone. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'off';

export type LocationProblem = Exclude<LocationAccess, 'granted'> | 'timeout';

/** A `locatedAt` in the future means that the clock was set back. */
export function isPositionDue(locatedAt: number | null, now: number): boolean {
  return locatedAt === null || now < locatedAt || now - locatedAt >= LOCATION_REFRESH_MS;
}

/** The rounded `measured` position, or the previous one after a short move, so that its cache stays valid. */
export function selectPosition(previous: Coordinates | null, measured: Coordinates): Coordinates {
  const position = roundCoordinates(measured, POSITION_DECIMAL_COUNT);
  return previous && computeDistanceKm(previous, position) < MIN_MOVE_KM
    ? { lat: previous.lat, lon: previous.lon }
    : position;
}

export function needsAddressLookup(previous: Place | null, position: Coordinates): boolean {
  return !previous || previous.countryCode === '' || computeDistanceKm(previous, position) > 0;
}

export interface LocationFix {
  position: Coordinates;
  /** null when the lookup failed or was not needed. */
  address: Address | null;
  timeZone: string;
}

/** Keeps the quick view of `previous`. A position without a name is named by its coordinates. */
export function buildCurrentLocation(
  previous: Place | null,
  { position, address, timeZone }: LocationFix,
  now: number,
): Place {
  const isNearby = previous !== null && computeDistanceKm(previous, position) < ADDRESS_REUSE_KM;
  const { name, countryCode, countryName, adminArea } =
    address ?? (isNearby && previous.countryCode !== '' ? previous : UNKNOWN_ADDRESS);
  const place = createPlace(
    CURRENT_LOCATION_ID,
    {
      ...position,
      name: name || `${position.lat}°, ${position.lon}°`,
      countryCode,
      countryName,
      adminArea,
      timeZone,
    },
    now,
  );
  return previous ? { ...place, quickViewId: previous.quickViewId, createdAt: previous.createdAt } : place;
}
