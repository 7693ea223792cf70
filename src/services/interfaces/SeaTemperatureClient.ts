import type { StationReading } from '../../domain/stations';

export interface SeaTemperatureClient {
  /** The water temperature in °C at every coastal station and buoy that reports one. */
  fetchReadings(): Promise<StationReading[]>;
}
