import type { AirQualityForecast } from '../../domain/airQuality';
import type { Coordinates } from '../../domain/coordinates';

export interface AirQualityClient {
  /** Air quality and UV from the start of yesterday (UTC) to about four days ahead. */
  fetchAirQuality(coordinates: Coordinates): Promise<AirQualityForecast>;
}
