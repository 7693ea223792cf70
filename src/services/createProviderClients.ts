import { createRoadWeatherClient } from './digitraffic/roadWeatherClient';
import { createFmiForecastSource } from './fmi/forecastSource';
import { createGeomagneticActivityClient } from './fmi/geomagneticActivityClient';
import { createRadarClient } from './fmi/radarClient';
import { createRadiationClient } from './fmi/radiationClient';
import { createSeaTemperatureClient } from './fmi/seaTemperatureClient';
import { createSnowDepthClient } from './fmi/snowDepthClient';
import { createWarningsClient } from './fmi/warningsClient';
import { createWavesClient } from './fmi/wavesClient';
import { createQueuedHttpClient } from './http/createQueuedHttpClient';
import { createMetNorwayForecastSource } from './metNorway/forecastSource';
import { createKpForecastClient } from './noaa/kpForecastClient';
import { createAirQualityClient } from './openMeteo/airQualityClient';
import { createEnsembleClient } from './openMeteo/ensembleClient';
import { createOpenMeteoForecastSource } from './openMeteo/forecastSource';
import { createGeocoder } from './openMeteo/geocoder';
import { createGroundTemperatureClient } from './openMeteo/groundTemperatureClient';
import { createLakeTemperatureClient } from './syke/lakeTemperatureClient';
import { createPollenClient } from './turkuUniversity/pollenClient';
import type { HttpClient } from './http/HttpClient';
import type { ProviderClients } from './Services';

export function createProviderClients(http: HttpClient): ProviderClients {
  // Open-Meteo rejects parallel requests from one address.
  const openMeteoHttp = createQueuedHttpClient(http, 1);
  return {
    forecastSources: {
      fmi: createFmiForecastSource(http),
      metno: createMetNorwayForecastSource(http),
      openmeteo: createOpenMeteoForecastSource(openMeteoHttp),
    },
    geocoder: createGeocoder(openMeteoHttp),
    ensemble: createEnsembleClient(openMeteoHttp),
    groundTemperature: createGroundTemperatureClient(openMeteoHttp),
    airQuality: createAirQualityClient(openMeteoHttp),
    geomagneticActivity: createGeomagneticActivityClient(http),
    kpForecast: createKpForecastClient(http),
    pollen: createPollenClient(http),
    roadWeather: createRoadWeatherClient(http),
    radar: createRadarClient(http),
    warnings: createWarningsClient(http),
    waves: createWavesClient(http),
    seaTemperature: createSeaTemperatureClient(http),
    lakeTemperature: createLakeTemperatureClient(http),
    snowDepth: createSnowDepthClient(http),
    radiation: createRadiationClient(http),
  };
}
