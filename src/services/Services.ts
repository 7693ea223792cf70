import type { SourceId } from '../domain/forecast';
import type { AirQualityClient } from './interfaces/AirQualityClient';
import type { Connectivity } from './interfaces/Connectivity';
import type { EnsembleClient } from './interfaces/EnsembleClient';
import type { ForecastSource } from './interfaces/ForecastSource';
import type { Geocoder } from './interfaces/Geocoder';
import type { GeomagneticActivityClient } from './interfaces/GeomagneticActivityClient';
import type { GroundTemperatureClient } from './interfaces/GroundTemperatureClient';
import type { KpForecastClient } from './interfaces/KpForecastClient';
import type { LakeTemperatureClient } from './interfaces/LakeTemperatureClient';
import type { LocationService } from './interfaces/LocationService';
import type { PlatformComponents } from './interfaces/PlatformComponents';
import type { PollenClient } from './interfaces/PollenClient';
import type { RadarClient } from './interfaces/RadarClient';
import type { RadiationClient } from './interfaces/RadiationClient';
import type { RoadWeatherClient } from './interfaces/RoadWeatherClient';
import type { SeaTemperatureClient } from './interfaces/SeaTemperatureClient';
import type { SnowDepthClient } from './interfaces/SnowDepthClient';
import type { WarningsClient } from './interfaces/WarningsClient';
import type { WavesClient } from './interfaces/WavesClient';
import type { WidgetPublisher } from './interfaces/WidgetPublisher';

export interface ProviderClients {
  forecastSources: Record<SourceId, ForecastSource>;
  geocoder: Geocoder;
  ensemble: EnsembleClient;
  groundTemperature: GroundTemperatureClient;
  airQuality: AirQualityClient;
  geomagneticActivity: GeomagneticActivityClient;
  kpForecast: KpForecastClient;
  pollen: PollenClient;
  roadWeather: RoadWeatherClient;
  radar: RadarClient;
  warnings: WarningsClient;
  waves: WavesClient;
  seaTemperature: SeaTemperatureClient;
  lakeTemperature: LakeTemperatureClient;
  snowDepth: SnowDepthClient;
  radiation: RadiationClient;
}

/** Everything outside the app. An entry point hands in the real ones or stand-ins. */
export interface Services extends ProviderClients {
  connectivity: Connectivity;
  location: LocationService;
  widgets: WidgetPublisher;
  components: PlatformComponents;
}
