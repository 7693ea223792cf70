import type { Coordinates } from '../../src/domain/coordinates';
import { ENSEMBLE_DAY_COUNT, summarizeMembers } from '../../src/domain/ensemble';
import { computeMean } from '../../src/domain/numbers';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import type { EnsembleClient } from '../../src/services/interfaces/EnsembleClient';
import type { Scenario } from '../scenarios';
import { simulateProviderRequest } from './simulateRequest';
import { getClimateTempC, getPositionSeed, sampleNoise, sampleWeather } from './weatherModel';

const MEMBER_COUNT = 31;

/** The members start at the shared weather, then diverge and drift towards the climate. */
function buildDay(coordinates: Coordinates, dayNumber: number, leadDays: number) {
  const dayStart = dayNumber * DAY_MS;
  const weatherC = computeMean(
    [0, 6, 12, 18].map((hour) => sampleWeather(coordinates, dayStart + hour * HOUR_MS).tempC),
  );
  const skill = Math.exp(-leadDays / 9);
  const centerC = skill * weatherC + (1 - skill) * getClimateTempC(coordinates, dayStart);
  const spreadC = 0.8 + (2 + Math.abs(coordinates.lat) / 18) * (1 - skill);
  const memberTempsC = Array.from({ length: MEMBER_COUNT }, (_, memberIndex) => {
    const seed = getPositionSeed(coordinates) + memberIndex * 17;
    return centerC + spreadC * sampleNoise(dayStart, 130 + memberIndex * 5, seed);
  });
  return summarizeMembers(dayNumber, memberTempsC);
}

/** Like the real service, it has no members for the last day. */
export function createFakeEnsembleClient(scenario: Scenario): EnsembleClient {
  return {
    fetchDays: (coordinates) =>
      simulateProviderRequest(scenario, () => {
        const solarDayNumber = Math.floor(Date.now() / DAY_MS + coordinates.lon / 360);
        return Array.from({ length: ENSEMBLE_DAY_COUNT - 1 }, (_, leadDays) =>
          buildDay(coordinates, solarDayNumber + leadDays, leadDays),
        );
      }),
  };
}
