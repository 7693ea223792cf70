import type { HttpClient } from '../http/HttpClient';
import type { RadarClient } from '../interfaces/RadarClient';

export function createRadarClient(_http: HttpClient): RadarClient {
  return {};
}
