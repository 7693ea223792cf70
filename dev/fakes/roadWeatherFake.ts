import type { RoadWeatherClient } from '../../src/services/interfaces/RoadWeatherClient';
import type { Scenario } from '../scenarios';

export function createFakeRoadWeatherClient(_scenario: Scenario): RoadWeatherClient {
  return {};
}
