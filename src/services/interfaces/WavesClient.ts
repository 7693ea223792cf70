import type { Coordinates } from '../../domain/coordinates';
import type { BuoyReading, WaveForecast } from '../../domain/waves';

export interface WavesClient {
  /** Every buoy that reports waves. Empty while the buoys are lifted. */
  fetchBuoys(): Promise<BuoyReading[]>;
  /** The forecast of the nearest sea point that has one. */
  fetchForecast(coordinates: Coordinates): Promise<WaveForecast>;
}
