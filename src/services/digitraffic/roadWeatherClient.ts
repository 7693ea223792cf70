import type { HttpClient } from '../http/HttpClient';
import type { RoadWeatherClient } from '../interfaces/RoadWeatherClient';

export function createRoadWeatherClient(_http: HttpClient): RoadWeatherClient {
  return {};
}
