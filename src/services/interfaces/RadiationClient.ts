import type { Coordinates } from '../../domain/coordinates';
import type { StationReading } from '../../domain/stations';

export interface RadiationClient {
  /** The dose rate in µSv/h at the nearest stations. The nearest has three days of hourly history. */
  fetchReadings(coordinates: Coordinates): Promise<StationReading[]>;
}
