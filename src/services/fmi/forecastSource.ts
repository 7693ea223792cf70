import { serializeCoordinates, type Coordinates } from '../../domain/coordinates';
import type { HourPoint, SourceForecast } from '../../domain/forecast';
import { isPresent } from '../../domain/numbers';
import { STALE_AGE_MS } from '../../domain/sourceState';
import { floorToHour, HOUR_MS } from '../../domain/time';
import { createHourPoint, createSourceForecast } from '../forecastPoints';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import type { ForecastSource } from '../interfaces/ForecastSource';
import { fetchCoverage, serializeFmiTime } from './fetchCoverage';
import { FMI_SYMBOLS } from './forecastSymbols';
import type { CoverageSeries } from './multiPointCoverage';

interface Product {
  storedQueryId: string;
  hourCount: number;
  ownParameters: string;
}

const SHARED_PARAMETERS =
  'Temperature,Precipitation1h,WindSpeedMS,WindDirection,Humidity,Pressure,TotalCloudCover,DewPoint,WeatherSymbol3';

/** In order of preference. Harmonie ends after about 60 hours. */
const PRODUCTS: readonly Product[] = [
  {
    storedQueryId: 'fmi::forecast::harmonie::surface::point::multipointcoverage',
    hourCount: 66,
    ownParameters: 'WindGust,Visibility',
  },
  {
    storedQueryId: 'fmi::forecast::edited::weather::scandinavia::point::multipointcoverage',
    hourCount: 240,
    ownParameters: 'HourlyMaximumGust',
  },
];

/** FMI stamps precipitation, gust and symbol at the end of their hour, so they come from the next row. */
function mapSeries({ times, columns }: CoverageSeries): HourPoint[] {
  const gusts = columns.WindGust ?? columns.HourlyMaximumGust;
  return times
    .map((time, row) => {
      const nextRow = row + 1;
      if (times[nextRow] !== time + HOUR_MS) return null;
      return createHourPoint({
        time,
        tempC: columns.Temperature?.[row],
        precipMm: columns.Precipitation1h?.[nextRow],
        windMs: columns.WindSpeedMS?.[row],
        gustMs: gusts?.[nextRow],
        windDirectionDeg: columns.WindDirection?.[row],
        humidityPct: columns.Humidity?.[row],
        pressureHpa: columns.Pressure?.[row],
        cloudPct: columns.TotalCloudCover?.[row],
        visibilityM: columns.Visibility?.[row],
        dewPointC: columns.DewPoint?.[row],
        symbol: FMI_SYMBOLS[columns.WeatherSymbol3?.[nextRow] ?? NaN],
      });
    })
    .filter(isPresent);
}

/** The result is empty when `coordinates` are outside the product's area. */
async function fetchProduct(
  http: HttpClient,
  { storedQueryId, hourCount, ownParameters }: Product,
  coordinates: Coordinates,
): Promise<HourPoint[]> {
  const startTime = floorToHour(Date.now());
  const [series] = await fetchCoverage(http, storedQueryId, {
    latlon: serializeCoordinates(coordinates),
    timestep: 60,
    starttime: serializeFmiTime(startTime),
    endtime: serializeFmiTime(startTime + hourCount * HOUR_MS),
    parameters: `${SHARED_PARAMETERS},${ownParameters}`,
  });
  if (!series || series.columns.Temperature?.every((tempC) => tempC === null)) return [];
  const points = mapSeries(series);
  if (points.length === 0) throw new ProviderError('noData', `${storedQueryId} has no complete hour.`);
  return points;
}

/** Harmonie's 60 hours alone must not replace a cached 10-day forecast that is not stale yet. */
function shortensRecentForecast(points: readonly HourPoint[], previous: SourceForecast | undefined): boolean {
  if (!previous || Date.now() - previous.fetchedAt > STALE_AGE_MS) return false;
  return (points.at(-1)?.time ?? 0) < (previous.points.at(-1)?.time ?? 0);
}

export function createFmiForecastSource(http: HttpClient): ForecastSource {
  return {
    async fetchForecast({ coordinates, previous }) {
      const results = await Promise.allSettled(
        PRODUCTS.map((product) => fetchProduct(http, product, coordinates)),
      );
      const points = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
      const failure = results.find((result) => result.status === 'rejected');
      // The place is known to be outside the area only when both products say so.
      if (failure && (points.length === 0 || shortensRecentForecast(points, previous))) throw failure.reason;
      return points.length > 0
        ? createSourceForecast(points, Date.now())
        : { fetchedAt: Date.now(), isCovered: false, points: [] };
    },
  };
}
