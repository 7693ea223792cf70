import { createFmiForecastSource } from '../../src/services/fmi/forecastSource';
import type { HttpClient } from '../../src/services/http/HttpClient';
import { createMetNorwayForecastSource } from '../../src/services/metNorway/forecastSource';
import { createOpenMeteoForecastSource } from '../../src/services/openMeteo/forecastSource';

export function createForecastSources(http: HttpClient) {
  return {
    fmi: createFmiForecastSource(http),
    metno: createMetNorwayForecastSource(http),
    openmeteo: createOpenMeteoForecastSource(http),
  };
}
