import type { HttpClient } from '../http/HttpClient';
import type { GroundTemperatureClient } from '../interfaces/GroundTemperatureClient';

export function createGroundTemperatureClient(_http: HttpClient): GroundTemperatureClient {
  return {};
}
