import type { Coordinates } from '../../domain/coordinates';
import type { GroundTemperature } from '../../domain/frost';

export interface GroundTemperatureClient {
  /** Ascending, for at least the next 7 days. An hour without a value is omitted. Never empty. */
  fetchHours(coordinates: Coordinates): Promise<GroundTemperature[]>;
}
