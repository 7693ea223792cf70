import type { Magnetometer } from '../../domain/spaceWeather';

export interface GeomagneticActivityClient {
  /** The stations that have a value. A value can be days old. */
  fetchMagnetometers(): Promise<Magnetometer[]>;
}
