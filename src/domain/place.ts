import { computeDistanceKm, roundCoordinates, serializeCoordinates, type Coordinates } from './coordinates';
import { DEFAULT_QUICK_VIEW_ID, type QuickViewId } from './quickViewIds';

export const MAX_PLACE_COUNT = 20;
export const MAX_NAME_LENGTH = 60;
export const CURRENT_LOCATION_ID = 'current';

/** Far below the grid spacing of any source. */
const DUPLICATE_DISTANCE_KM = 0.25;

/** A search result or a position that is not saved yet. */
export interface PlaceCandidate extends Coordinates {
  name: string;
  /** ISO 3166-1 alpha-2. Empty at sea or when unknown. */
  countryCode: string;
  /** Empty when unknown. */
  countryName: string;
  /** The region that distinguishes namesakes. Empty when unknown. */
  adminArea: string;
  /** IANA name. */
  timeZone: string;
}

/** What a reverse lookup knows about a position. Each field is empty when unknown. */
export type Address = Pick<PlaceCandidate, 'name' | 'countryCode' | 'countryName' | 'adminArea'>;

export const UNKNOWN_ADDRESS: Address = { name: '', countryCode: '', countryName: '', adminArea: '' };

export interface Place extends PlaceCandidate {
  id: string;
  isCurrentLocation: boolean;
  quickViewId: QuickViewId;
  /** ISO 8601. */
  createdAt: string;
}

export type AddRefusal = { reason: 'duplicate'; savedPlace: Place } | { reason: 'limit' };

export function findDuplicate(savedPlaces: readonly Place[], position: Coordinates): Place | undefined {
  return savedPlaces.find((place) => computeDistanceKm(place, position) < DUPLICATE_DISTANCE_KM);
}

/** null when a place at `position` can be added to `savedPlaces`. */
export function getAddRefusal(savedPlaces: readonly Place[], position: Coordinates): AddRefusal | null {
  const savedPlace = findDuplicate(savedPlaces, position);
  if (savedPlace) return { reason: 'duplicate', savedPlace };
  return savedPlaces.length >= MAX_PLACE_COUNT ? { reason: 'limit' } : null;
}

/** One trimmed line, without control characters, zero-width spaces or text direction marks. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\0-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]+/g, ' ').trim();
}

/** `name` must be normalized. */
export function getNameError(name: string): 'empty' | 'tooLong' | null {
  if (name === '') return 'empty';
  return [...name].length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** The name is never empty, because such a place would fail validation at the next start. */
export function createPlace(id: string, candidate: PlaceCandidate, now: number): Place {
  return {
    ...candidate,
    ...roundCoordinates(candidate),
    id,
    name:
      [...normalizeName(candidate.name)].slice(0, MAX_NAME_LENGTH).join('') ||
      serializeCoordinates(candidate),
    isCurrentLocation: id === CURRENT_LOCATION_ID,
    quickViewId: DEFAULT_QUICK_VIEW_ID,
    createdAt: new Date(now).toISOString(),
  };
}
