import { FINLAND_TIME_ZONE, type StationReading } from '../../src/domain/stations';
import { DAY_MS, getLocalDayNumber, getTimeOnLocalDay } from '../../src/domain/time';
import type { LakeTemperatureClient } from '../../src/services/interfaces/LakeTemperatureClient';
import type { Scenario } from '../scenarios';
import { LAKE_SITES, listPastTimes, sampleHistory, sampleWaterTempC } from './finnishStations';
import { simulateProviderRequest } from './simulateRequest';

const MEASUREMENT_HOUR = 8;
const HISTORY_DAY_COUNT = 7;

function buildReadings(scenario: Scenario): StationReading[] {
  const yesterday = getLocalDayNumber(Date.now(), FINLAND_TIME_ZONE) - 1;
  const time = getTimeOnLocalDay(yesterday, MEASUREMENT_HOUR, FINLAND_TIME_ZONE);
  return LAKE_SITES.map((site) => ({
    ...site,
    time,
    value: sampleWaterTempC(site, time, scenario),
    isDaily: true,
    history: sampleHistory(site, listPastTimes(time, DAY_MS, HISTORY_DAY_COUNT), (_, day) =>
      sampleWaterTempC(site, day, scenario),
    ),
  })).filter(({ value }) => value > 0);
}

export function createFakeLakeTemperatureClient(scenario: Scenario): LakeTemperatureClient {
  return { fetchReadings: () => simulateProviderRequest(scenario, () => buildReadings(scenario)) };
}
