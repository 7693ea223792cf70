import type { HttpClient } from '../http/HttpClient';
import type { WavesClient } from '../interfaces/WavesClient';

export function createWavesClient(_http: HttpClient): WavesClient {
  return {};
}
