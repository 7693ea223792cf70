import type { PlatformComponents } from '../src/services/interfaces/PlatformComponents';
import type { Services } from '../src/services/Services';
import { createFakeGeocoder } from '../test/fakes/geocoderFake';
import { createFakeAirQualityClient } from './fakes/airQualityFake';
import { createFakeEnsembleClient } from './fakes/ensembleFake';
import { createFakeForecastSource } from './fakes/forecastFake';
import { createFakeGeomagneticActivityClient } from './fakes/geomagneticActivityFake';
import { createFakeGroundTemperatureClient } from './fakes/groundTemperatureFake';
import { createFakeKpForecastClient } from './fakes/kpForecastFake';
import { createFakeLakeTemperatureClient } from './fakes/lakeTemperatureFake';
import { createFakeLocationService } from './fakes/locationFake';
import { createFakePollenClient } from './fakes/pollenFake';
import { createFakeRadarClient } from './fakes/radarFake';
import { createFakeRadiationClient } from './fakes/radiationFake';
import { createFakeRoadWeatherClient } from './fakes/roadWeatherFake';
import { createFakeSeaTemperatureClient } from './fakes/seaTemperatureFake';
import { createFakeSnowDepthClient } from './fakes/snowDepthFake';
import { createFakeWarningsClient } from './fakes/warningsFake';
import { createFakeWavesClient } from './fakes/wavesFake';
import { createFakeWidgetPublisher } from './fakes/widgetsFake';
import type { Scenario } from './scenarios';

export function createFakeServices(scenario: Scenario, components: PlatformComponents): Services {
  return {
    forecastSources: {
      fmi: createFakeForecastSource('fmi', scenario),
      metno: createFakeForecastSource('metno', scenario),
      openmeteo: createFakeForecastSource('openmeteo', scenario),
    },
    geocoder: createFakeGeocoder(scenario),
    ensemble: createFakeEnsembleClient(scenario),
    groundTemperature: createFakeGroundTemperatureClient(scenario),
    airQuality: createFakeAirQualityClient(scenario),
    geomagneticActivity: createFakeGeomagneticActivityClient(scenario),
    kpForecast: createFakeKpForecastClient(scenario),
    pollen: createFakePollenClient(scenario),
    roadWeather: createFakeRoadWeatherClient(scenario),
    radar: createFakeRadarClient(scenario),
    warnings: createFakeWarningsClient(scenario),
    waves: createFakeWavesClient(scenario),
    seaTemperature: createFakeSeaTemperatureClient(scenario),
    lakeTemperature: createFakeLakeTemperatureClient(scenario),
    snowDepth: createFakeSnowDepthClient(scenario),
    radiation: createFakeRadiationClient(scenario),
    connectivity: {
      subscribe: (onChange) => {
        onChange(scenario !== 'offline');
        return () => undefined;
      },
    },
    location: createFakeLocationService(scenario),
    widgets: createFakeWidgetPublisher(),
    components,
  };
}
