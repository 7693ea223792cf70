import type { HttpClient } from '../http/HttpClient';
import type { PollenClient } from '../interfaces/PollenClient';

export function createPollenClient(_http: HttpClient): PollenClient {
  return {};
}
