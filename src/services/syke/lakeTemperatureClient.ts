import type { HttpClient } from '../http/HttpClient';
import type { LakeTemperatureClient } from '../interfaces/LakeTemperatureClient';

export function createLakeTemperatureClient(_http: HttpClient): LakeTemperatureClient {
  return {};
}
