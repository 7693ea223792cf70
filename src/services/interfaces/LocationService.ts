import type { Coordinates } from '../../domain/coordinates';
import type { LocationAccess } from '../../domain/currentLocation';
import type { Address } from '../../domain/place';

/** The phone's foreground location. Any promise may reject or stay pending; callers add the timeout. */
export interface LocationService {
  /** Never prompts. Approximate permission is `granted`. */
  getAccess(): Promise<LocationAccess>;
  /** Prompts when the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  getPosition(): Promise<Coordinates>;
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** Asks the system geocoder. null when it has no result. */
  lookUpAddress(position: Coordinates): Promise<Address | null>;
  /** The IANA name of the phone's zone. */
  getTimeZone(): string;
  /** Opens the system page on which the user can resolve `access`. */
  openSettings(access: 'denied' | 'off'): Promise<void>;
}
