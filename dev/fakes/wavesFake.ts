import { sortByDistance, type Coordinates } from '../../src/domain/coordinates';
import { roundTo } from '../../src/domain/numbers';
import { FINLAND_TIME_ZONE } from '../../src/domain/stations';
import { floorToHour, getLocalTime, HOUR_MS } from '../../src/domain/time';
import { BUOY_SITES, findNearestBuoySite, type WaveState } from '../../src/domain/waves';
import type { WavesClient } from '../../src/services/interfaces/WavesClient';
import type { Scenario } from '../scenarios';
import { SEA_STATIONS } from './finnishStations';
import { simulateProviderRequest } from './simulateRequest';
import { sampleWeather } from './weatherModel';

const FORECAST_HOUR_COUNT = 60;
const MAX_COAST_DISTANCE_KM = 30;
/** December to April. */
const LIFTED_MONTH_INDEXES = [11, 0, 1, 2, 3];

function sampleWaves(site: Coordinates, time: number): WaveState {
  const { windMs, windDirectionDeg } = sampleWeather(site, time);
  const heightM = 0.2 + 0.07 * windMs ** 1.5;
  return {
    time,
    value: roundTo(heightM, 2),
    periodS: roundTo(2.5 + 2 * heightM, 1),
    directionDeg: Math.round(windDirectionDeg),
  };
}

/** A point off the nearest coast, or the nearest buoy site for an inland place. */
function findSeaPoint(coordinates: Coordinates): Coordinates {
  const coast = sortByDistance(SEA_STATIONS, coordinates).find(
    ({ distanceKm }) => distanceKm <= MAX_COAST_DISTANCE_KM,
  );
  return coast ? { lat: coast.lat - 0.04, lon: coast.lon } : findNearestBuoySite(coordinates);
}

export function createFakeWavesClient(scenario: Scenario): WavesClient {
  return {
    fetchBuoys: () =>
      simulateProviderRequest(scenario, () => {
        const { monthIndex } = getLocalTime(Date.now(), FINLAND_TIME_ZONE);
        if (scenario !== 'inSeason' && LIFTED_MONTH_INDEXES.includes(monthIndex)) return [];
        return BUOY_SITES.map((site) => ({
          ...site,
          ...sampleWaves(site, floorToHour(Date.now()) - HOUR_MS),
        }));
      }),
    fetchForecast: (coordinates) =>
      simulateProviderRequest(scenario, () => {
        const seaPoint = findSeaPoint(coordinates);
        const hours = Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) =>
          sampleWaves(seaPoint, floorToHour(Date.now()) + hourIndex * HOUR_MS),
        );
        return { ...seaPoint, hours };
      }),
  };
}
