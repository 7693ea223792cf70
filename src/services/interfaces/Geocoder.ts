import type { Coordinates } from '../../domain/coordinates';
import type { PlaceCandidate } from '../../domain/place';
import type { Language } from '../../domain/settings';

export interface Geocoder {
  searchPlaces(query: string, language: Language, signal?: AbortSignal): Promise<PlaceCandidate[]>;
  /** The IANA name of the zone at `coordinates`. */
  fetchTimeZone(coordinates: Coordinates): Promise<string>;
}
