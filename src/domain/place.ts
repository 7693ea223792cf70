import type { Coordinates } from './coordinates';
import type { QuickViewId } from './quickViewIds';

export const MAX_PLACE_COUNT = 20;
export const CURRENT_LOCATION_ID = 'current';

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

export interface Place extends PlaceCandidate {
  id: string;
  isCurrentLocation: boolean;
  quickViewId: QuickViewId;
  /** ISO 8601. */
  createdAt: string;
}
