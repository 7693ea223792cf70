import type { Coordinates } from '../../domain/coordinates';
import type { StationReading } from '../../domain/stations';

export interface SnowDepthClient {
  /** The snow depth in cm at the nearest stations; 0 is no snow. The nearest has a month of daily history. */
  fetchReadings(coordinates: Coordinates): Promise<StationReading[]>;
}
