import type { HttpClient } from '../http/HttpClient';
import type { GeomagneticActivityClient } from '../interfaces/GeomagneticActivityClient';

export function createGeomagneticActivityClient(_http: HttpClient): GeomagneticActivityClient {
  return {};
}
