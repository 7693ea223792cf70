import type { HttpClient } from '../http/HttpClient';
import type { SeaTemperatureClient } from '../interfaces/SeaTemperatureClient';

export function createSeaTemperatureClient(_http: HttpClient): SeaTemperatureClient {
  return {};
}
