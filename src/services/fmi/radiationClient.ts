import type { HttpClient } from '../http/HttpClient';
import type { RadiationClient } from '../interfaces/RadiationClient';

export function createRadiationClient(_http: HttpClient): RadiationClient {
  return {};
}
