import type { StationReading } from '../../domain/stations';

export interface LakeTemperatureClient {
  /** The surface temperature in °C, with its history, at every site measured in the past week. */
  fetchReadings(): Promise<StationReading[]>;
}
