import type { HttpClient } from '../http/HttpClient';
import type { ForecastSource } from '../interfaces/ForecastSource';

export function createOpenMeteoForecastSource(_http: HttpClient): ForecastSource {
  throw new Error('Scaffold');
}
