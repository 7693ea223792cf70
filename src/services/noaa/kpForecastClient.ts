import type { HttpClient } from '../http/HttpClient';
import type { KpForecastClient } from '../interfaces/KpForecastClient';

export function createKpForecastClient(_http: HttpClient): KpForecastClient {
  return {};
}
