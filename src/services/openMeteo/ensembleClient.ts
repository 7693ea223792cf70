import type { HttpClient } from '../http/HttpClient';
import type { EnsembleClient } from '../interfaces/EnsembleClient';

export function createEnsembleClient(_http: HttpClient): EnsembleClient {
  return {};
}
