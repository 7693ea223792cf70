import type { Coordinates } from '../../src/domain/coordinates';
import { roundTo } from '../../src/domain/numbers';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import type { GroundTemperatureClient } from '../../src/services/interfaces/GroundTemperatureClient';
import type { Scenario } from '../scenarios';
import { simulateProviderRequest } from './simulateRequest';
import { getClimateTempC, sampleWeather } from './weatherModel';

const HOUR_COUNT = 8 * 24;
/** In the `inSeason` scenario the daily mean falls from this value, so the nights pass through every risk. */
const COLD_SPELL_START_C = 15;
const COOLING_PER_HOUR_C = 0.06;

/** Under a clear sky the ground is colder than the air at night and warmer by day. */
function sampleGroundTempC(coordinates: Coordinates, time: number): number {
  const { tempC, cloudPct } = sampleWeather(coordinates, time);
  const solarHour = time / HOUR_MS + coordinates.lon / 15;
  return tempC - 1 + (3 - cloudPct / 45) * Math.cos(((solarHour - 14) / 24) * 2 * Math.PI);
}

export function createFakeGroundTemperatureClient(scenario: Scenario): GroundTemperatureClient {
  return {
    fetchHours: (coordinates) =>
      simulateProviderRequest(scenario, () => {
        const start = Math.floor(Date.now() / DAY_MS) * DAY_MS;
        return Array.from({ length: HOUR_COUNT }, (_, hourIndex) => {
          const time = start + hourIndex * HOUR_MS;
          const coldSpellMeanC = COLD_SPELL_START_C - hourIndex * COOLING_PER_HOUR_C;
          const offsetC = scenario === 'inSeason' ? coldSpellMeanC - getClimateTempC(coordinates, time) : 0;
          return { time, tempC: roundTo(sampleGroundTempC(coordinates, time) + offsetC, 1) };
        });
      }),
  };
}
