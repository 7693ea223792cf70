import type { Coordinates } from './coordinates';
import { FINLAND_RINGS, NEIGHBOUR_RINGS } from './geography/outlines';
import type { PlaceCandidate } from './place';
import { getDistanceToRingKm, isInsideRing } from './polygon';

export type Region = 'worldwide' | 'finland' | 'nordicBaltic';

type Position = Pick<PlaceCandidate, 'lat' | 'lon' | 'countryCode'>;

const NORDIC_BALTIC_COUNTRY_CODES = ['SE', 'NO', 'DK', 'IS', 'EE', 'LV', 'LT'];

/** The outline's own error: central Tornio lies 0.4 km outside it. */
const BORDER_TOLERANCE_KM = 2;
const MAX_SEA_DISTANCE_KM = 50;
/** North of the Bay of Bothnia, the only sea within 50 km is Norway's. */
const MAX_SEA_LATITUDE = 66;

export function isFinnishCountryCode(countryCode: string): boolean {
  return countryCode === 'FI' || countryCode === 'AX';
}

function isOnFinnishLandOrSea(point: Coordinates): boolean {
  const distanceKm = Math.min(...FINLAND_RINGS.map((ring) => getDistanceToRingKm(point, ring)));
  if (distanceKm <= BORDER_TOLERANCE_KM) return true;
  return (
    distanceKm <= MAX_SEA_DISTANCE_KM &&
    point.lat < MAX_SEA_LATITUDE &&
    !NEIGHBOUR_RINGS.some((ring) => isInsideRing(point, ring))
  );
}

/** The country code decides. Only a position without one, such as a place at sea, is measured. */
export function isInFinlandRegion(position: Position): boolean {
  return position.countryCode === ''
    ? isOnFinnishLandOrSea(position)
    : isFinnishCountryCode(position.countryCode);
}

export function isInRegion(position: Position, region: Region): boolean {
  if (region === 'worldwide' || isInFinlandRegion(position)) return true;
  return region === 'nordicBaltic' && NORDIC_BALTIC_COUNTRY_CODES.includes(position.countryCode);
}
