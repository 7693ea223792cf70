import type { HttpClient } from '../http/HttpClient';
import type { ForecastSource } from '../interfaces/ForecastSource';

export function createMetNorwayForecastSource(_http: HttpClient): ForecastSource {
  throw new Error('Scaffold');
}
