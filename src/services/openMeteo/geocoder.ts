import type { HttpClient } from '../http/HttpClient';
import type { Geocoder } from '../interfaces/Geocoder';

export function createGeocoder(_http: HttpClient): Geocoder {
  throw new Error('Scaffold');
}
