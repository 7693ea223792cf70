import type { AirQualityClient } from '../../src/services/interfaces/AirQualityClient';
import type { Scenario } from '../scenarios';

export function createFakeAirQualityClient(_scenario: Scenario): AirQualityClient {
  return {};
}
