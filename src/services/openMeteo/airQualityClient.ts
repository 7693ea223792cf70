import type { HttpClient } from '../http/HttpClient';
import type { AirQualityClient } from '../interfaces/AirQualityClient';

export function createAirQualityClient(_http: HttpClient): AirQualityClient {
  return {};
}
