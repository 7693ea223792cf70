import { isPlausibleWaterTemperature } from '../../domain/waterTemperature';
import type { HttpClient } from '../http/HttpClient';
import type { SeaTemperatureClient } from '../interfaces/SeaTemperatureClient';
import { fetchCoverage } from './fetchCoverage';
import { fetchBuoyCoverage, getRecentStartTime, readLatestReadings } from './stationSeries';

function decodeValue(tempC: number): number | null {
  return isPlausibleWaterTemperature(tempC) ? tempC : null;
}

export function createSeaTemperatureClient(http: HttpClient): SeaTemperatureClient {
  async function fetchMareographReadings() {
    const seriesList = await fetchCoverage(http, 'fmi::observations::mareograph::multipointcoverage', {
      parameters: 'TW_PT1H_AVG',
      starttime: getRecentStartTime(),
    });
    return readLatestReadings(seriesList, { name: 'TW_PT1H_AVG', decodeValue });
  }

  async function fetchBuoyReadings() {
    return readLatestReadings(await fetchBuoyCoverage(http), { name: 'TWATER', decodeValue });
  }

  return {
    async fetchReadings() {
      const results = await Promise.allSettled([fetchMareographReadings(), fetchBuoyReadings()]);
      const readings = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
      const failure = results.find((result) => result.status === 'rejected');
      // Either network alone is a result, but a failure must not look like an empty season.
      if (failure && readings.length === 0) throw failure.reason;
      return readings;
    },
  };
}
