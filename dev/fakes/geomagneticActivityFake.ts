import { MINUTE_MS } from '../../src/domain/time';
import type { GeomagneticActivityClient } from '../../src/services/interfaces/GeomagneticActivityClient';
import type { Scenario } from '../scenarios';
import { sampleKp } from './kpForecastFake';
import { simulateProviderRequest } from './simulateRequest';

const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;

const STATIONS = [
  { name: 'Kevo', lat: 69.76, lon: 27.01, lowerLimit: 55, upperLimit: 165 },
  { name: 'Muonio', lat: 68.02, lon: 23.53, lowerLimit: 75, upperLimit: 300 },
  { name: 'Ranua', lat: 65.9, lon: 26.41, lowerLimit: 70, upperLimit: 240 },
  { name: 'Hankasalmi', lat: 62.25, lon: 26.6, lowerLimit: 63, upperLimit: 140 },
  { name: 'Nurmijärvi', lat: 60.5, lon: 24.65, lowerLimit: 60, upperLimit: 120 },
  { name: 'Tartu', lat: 58.26, lon: 26.46, lowerLimit: 55, upperLimit: 100 },
];

export function createFakeGeomagneticActivityClient(scenario: Scenario): GeomagneticActivityClient {
  return {
    fetchMagnetometers: () =>
      simulateProviderRequest(scenario, () => {
        const measuredAt = Math.floor(Date.now() / UPDATE_INTERVAL_MS) * UPDATE_INTERVAL_MS;
        const kp = sampleKp(scenario, measuredAt);
        return STATIONS.map((station) => ({
          ...station,
          measuredAt,
          rIndex: Math.round(8 + kp * (station.lat - 48) * 2.1),
        }));
      }),
  };
}
