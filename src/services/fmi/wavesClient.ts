import {
  convertToRadians,
  EARTH_RADIUS_KM,
  serializeCoordinates,
  sortByDistance,
  type Coordinates,
} from '../../domain/coordinates';
import type { Measurement } from '../../domain/stations';
import { floorToHour, HOUR_MS } from '../../domain/time';
import { findNearestBuoySite, type WaveState } from '../../domain/waves';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import type { WavesClient } from '../interfaces/WavesClient';
import { fetchCoverage, serializeFmiTime } from './fetchCoverage';
import type { CoverageSeries } from './multiPointCoverage';
import { fetchBuoyCoverage, readLatestReadings, readMeasurements } from './stationSeries';

const FORECAST_MS = 72 * HOUR_MS;
const KM_PER_LATITUDE_DEGREE = convertToRadians(EARTH_RADIUS_KM);
/** The sea lies to the south and west of mainland Finland. */
const OFFSHORE_BEARINGS_DEG = [180, 225, 270, 315];
const OFFSHORE_DISTANCES_KM = [10, 30];

function decodeValue(value: number): number | null {
  return value >= 0 ? value : null;
}

/** Reads the period and the direction from the row of `height`. */
function readWaveState(
  { times, columns }: CoverageSeries,
  height: Measurement,
  periodName: string,
  directionName: string,
): WaveState {
  const rowIndex = times.indexOf(height.time);
  return {
    time: height.time,
    value: height.value,
    periodS: decodeValue(columns[periodName]?.[rowIndex] ?? NaN),
    directionDeg: decodeValue(columns[directionName]?.[rowIndex] ?? NaN),
  };
}

/** The model has no values on land or at sheltered shores, which includes nearly every town centre. */
function getOffshorePoints({ lat, lon }: Coordinates): Coordinates[] {
  return OFFSHORE_DISTANCES_KM.flatMap((distanceKm) =>
    OFFSHORE_BEARINGS_DEG.map(convertToRadians).map((bearing) => {
      const offsetDeg = distanceKm / KM_PER_LATITUDE_DEGREE;
      return {
        lat: lat + offsetDeg * Math.cos(bearing),
        lon: lon + (offsetDeg * Math.sin(bearing)) / Math.cos(convertToRadians(lat)),
      };
    }),
  );
}

export function createWavesClient(http: HttpClient): WavesClient {
  async function fetchPointForecasts(points: readonly Coordinates[]) {
    const startTime = floorToHour(Date.now());
    const seriesList = await fetchCoverage(http, 'fmi::forecast::wam::point::multipointcoverage', {
      latlon: points.map(serializeCoordinates),
      parameters: 'SigWaveHeight,WaveDirection,WavePeriod',
      timestep: 60,
      starttime: serializeFmiTime(startTime),
      endtime: serializeFmiTime(startTime + FORECAST_MS),
    });
    return seriesList.map((series) => ({
      lat: series.lat,
      lon: series.lon,
      hours: readMeasurements(series, { name: 'SigWaveHeight', decodeValue }).map((height) =>
        readWaveState(series, height, 'WavePeriod', 'WaveDirection'),
      ),
    }));
  }

  return {
    async fetchBuoys() {
      return (await fetchBuoyCoverage(http)).flatMap((series) =>
        readLatestReadings([series], { name: 'WaveHs', decodeValue }).map((reading) => ({
          ...reading,
          ...readWaveState(series, reading, 'WTP', 'ModalWDi'),
        })),
      );
    },

    async fetchForecast(coordinates) {
      const buoySite = findNearestBuoySite(coordinates);
      let forecasts = await fetchPointForecasts([coordinates, ...getOffshorePoints(coordinates), buoySite]);
      // One point outside the model area can empty the whole response.
      if (forecasts.length === 0) forecasts = await fetchPointForecasts([buoySite]);
      if (forecasts.length === 0)
        throw new ProviderError('noData', 'FMI has no wave forecast for a buoy site.');
      const nearest = sortByDistance(forecasts, coordinates).find(({ hours }) => hours.length > 0);
      return nearest ?? { ...buoySite, hours: [] };
    },
  };
}
