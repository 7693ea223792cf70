import type { HttpClient } from '../http/HttpClient';
import type { WarningsClient } from '../interfaces/WarningsClient';

export function createWarningsClient(_http: HttpClient): WarningsClient {
  return {};
}
