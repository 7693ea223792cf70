import type { HttpClient } from '../http/HttpClient';
import type { ForecastSource } from '../interfaces/ForecastSource';

export function createFmiForecastSource(_http: HttpClient): ForecastSource {
  throw new Error('Scaffold');
}
