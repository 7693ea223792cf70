import { DAY_MS, floorToHour } from '../../domain/time';
import type { HttpClient } from '../http/HttpClient';
import type { RadiationClient } from '../interfaces/RadiationClient';
import { fetchCoverage, serializeFmiTime } from './fetchCoverage';
import { fetchNearbyReadings, readLatestReadings, type StationParameter } from './stationSeries';

const QUERY_PREFIX = 'stuk::observations::external-radiation';
const HISTORY_MS = 3 * DAY_MS;

/** Background radiation is never zero, so such a value is a sensor fault. */
const DOSE_RATE: StationParameter = {
  name: 'DR_PT10M_avg',
  decodeValue: (value) => (value > 0 ? value : null),
};

export function createRadiationClient(http: HttpClient): RadiationClient {
  async function fetchLatest(bbox: string) {
    const seriesList = await fetchCoverage(http, `${QUERY_PREFIX}::latest::multipointcoverage`, { bbox });
    return readLatestReadings(seriesList, DOSE_RATE);
  }

  function fetchHistory(bbox: string) {
    return fetchCoverage(http, `${QUERY_PREFIX}::multipointcoverage`, {
      bbox,
      timestep: 60,
      starttime: serializeFmiTime(floorToHour(Date.now()) - HISTORY_MS),
    });
  }

  return {
    fetchReadings: (coordinates) =>
      fetchNearbyReadings(coordinates, { fetchLatest, fetchHistory, historyParameter: DOSE_RATE }),
  };
}
