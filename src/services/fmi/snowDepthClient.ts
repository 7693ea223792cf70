import type { HttpClient } from '../http/HttpClient';
import type { SnowDepthClient } from '../interfaces/SnowDepthClient';

export function createSnowDepthClient(_http: HttpClient): SnowDepthClient {
  return {};
}
