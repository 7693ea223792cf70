import type { HttpClient } from '../http/HttpClient';
import type { SnowDepthClient } from '../interfaces/SnowDepthClient';
import { fetchCoverage } from './fetchCoverage';
import { fetchNearbyReadings, getRecentStartTime, readLatestReadings } from './stationSeries';

const NO_SNOW_CODE = -1;

/** Any other negative value means that the depth could not be determined. */
function decodeDepth(value: number): number | null {
  if (value === NO_SNOW_CODE) return 0;
  return value < 0 ? null : value;
}

export function createSnowDepthClient(http: HttpClient): SnowDepthClient {
  async function fetchLatest(bbox: string) {
    const seriesList = await fetchCoverage(http, 'fmi::observations::weather::multipointcoverage', {
      parameters: 'snow_aws',
      timestep: 60,
      bbox,
      starttime: getRecentStartTime(),
    });
    return readLatestReadings(seriesList, { name: 'snow_aws', decodeValue: decodeDepth });
  }

  /** The query's default period is 31 days. */
  function fetchHistory(bbox: string) {
    return fetchCoverage(http, 'fmi::observations::weather::daily::multipointcoverage', {
      parameters: 'snow',
      bbox,
    });
  }

  return {
    fetchReadings: (coordinates) =>
      fetchNearbyReadings(coordinates, {
        fetchLatest,
        fetchHistory,
        historyParameter: { name: 'snow', decodeValue: decodeDepth },
      }),
  };
}
