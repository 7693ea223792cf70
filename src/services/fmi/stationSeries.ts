import {
  computeDistanceKm,
  roundCoordinates,
  sortByDistance,
  type Coordinates,
} from '../../domain/coordinates';
import type { Measurement, StationReading } from '../../domain/stations';
import { floorToHour, HOUR_MS } from '../../domain/time';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { fetchCoverage, serializeFmiTime } from './fetchCoverage';
import type { CoverageSeries } from './multiPointCoverage';

const NEARBY_STATION_COUNT = 6;
const SEARCH_RADIUS_DEG = 0.5;
const STATION_RADIUS_DEG = 0.01;
const SAME_STATION_DISTANCE_KM = 0.2;
/** Buoy values arrive up to 2 hours late. */
const RECENT_WINDOW_MS = 6 * HOUR_MS;

export interface StationParameter {
  name: string;
  /** Returns null for a value that is not a measurement. */
  decodeValue: (value: number) => number | null;
}

export function getRecentStartTime(): string {
  return serializeFmiTime(floorToHour(Date.now()) - RECENT_WINDOW_MS);
}

/** The valid samples of `parameter`, oldest first. */
export function readMeasurements(series: CoverageSeries, parameter: StationParameter): Measurement[] {
  const column = series.columns[parameter.name];
  if (!column) throw new ProviderError('invalidResponse', `The response has no ${parameter.name} column.`);
  return series.times.flatMap((time, rowIndex) => {
    const rawValue = column[rowIndex] ?? null;
    const value = rawValue === null ? null : parameter.decodeValue(rawValue);
    return value === null ? [] : [{ time, value }];
  });
}

/** The newest valid sample of each station that has one. */
export function readLatestReadings(
  seriesList: readonly CoverageSeries[],
  parameter: StationParameter,
): StationReading[] {
  return seriesList.flatMap((series) => {
    const latest = readMeasurements(series, parameter).at(-1);
    // The suffix is Finnish for "wave buoy".
    const name = series.name.replace(/ aaltopoiju$/, '');
    return latest ? [{ name, lat: series.lat, lon: series.lon, ...latest }] : [];
  });
}

/** One response holds every buoy, some of which measure only temperature. */
export function fetchBuoyCoverage(http: HttpClient): Promise<CoverageSeries[]> {
  return fetchCoverage(http, 'fmi::observations::wave::multipointcoverage', {
    parameters: 'WaveHs,WTP,ModalWDi,TWATER',
    starttime: getRecentStartTime(),
  });
}

/** "west,south,east,north". In Finland a degree of longitude is about half a degree of latitude. */
function serializeBoundingBox({ lat, lon }: Coordinates, radiusDeg: number): string {
  const southWest = roundCoordinates({ lat: lat - radiusDeg, lon: lon - 2 * radiusDeg });
  const northEast = roundCoordinates({ lat: lat + radiusDeg, lon: lon + 2 * radiusDeg });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat].join();
}

interface NearbyQuery {
  fetchLatest: (bbox: string) => Promise<StationReading[]>;
  fetchHistory: (bbox: string) => Promise<CoverageSeries[]>;
  historyParameter: StationParameter;
}

/** FMI's observation queries take no position, so this searches a box and doubles it once if it is empty. */
export async function fetchNearbyReadings(
  origin: Coordinates,
  { fetchLatest, fetchHistory, historyParameter }: NearbyQuery,
): Promise<StationReading[]> {
  let readings = await fetchLatest(serializeBoundingBox(origin, SEARCH_RADIUS_DEG));
  if (readings.length === 0)
    readings = await fetchLatest(serializeBoundingBox(origin, 2 * SEARCH_RADIUS_DEG));
  const [nearest, ...others] = sortByDistance(readings, origin).slice(0, NEARBY_STATION_COUNT);
  if (!nearest) return [];

  const history = await fetchHistory(serializeBoundingBox(nearest, STATION_RADIUS_DEG))
    .then((seriesList) =>
      seriesList
        .filter((series) => computeDistanceKm(series, nearest) < SAME_STATION_DISTANCE_KM)
        .map((series) => readMeasurements(series, historyParameter))
        .find((measurements) => measurements.length > 0),
    )
    // The current readings are a result without the history.
    .catch(() => undefined);
  return [{ ...nearest, history }, ...others];
}
