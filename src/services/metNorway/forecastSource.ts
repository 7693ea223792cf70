import { roundCoordinates } from '../../domain/coordinates';
import { STALE_AGE_MS } from '../../domain/sourceState';
import { MINUTE_MS } from '../../domain/time';
import { createSourceForecast } from '../forecastPoints';
import { createBackoffHttpClient } from '../http/createBackoffHttpClient';
import { createQueuedHttpClient } from '../http/createQueuedHttpClient';
import type { HttpClient } from '../http/HttpClient';
import { parseJsonResponse } from '../http/validation';
import type { ForecastSource } from '../interfaces/ForecastSource';
import { mapTimeseries } from './forecastMapping';
import { forecastSchema } from './forecastSchema';

const FORECAST_URL = 'https://api.met.no/weatherapi/locationforecast/2.0/complete';
const NOT_MODIFIED_STATUS = 304;
const MAX_CONCURRENCY = 2;
const BACKOFF_MS = 10 * MINUTE_MS;

/** Capped, so that a wrong `Expires` header cannot block every refresh of a stale forecast. */
function parseExpiry(expiresHeader: string | undefined, now: number): number | undefined {
  const expiresAt = Date.parse(expiresHeader ?? '');
  return Number.isNaN(expiresAt) ? undefined : Math.min(expiresAt, now + STALE_AGE_MS);
}

export function createMetNorwayForecastSource(baseHttp: HttpClient): ForecastSource {
  // The backoff is behind the queue, so it also stops requests that were already waiting.
  const http = createQueuedHttpClient(createBackoffHttpClient(baseHttp, BACKOFF_MS), MAX_CONCURRENCY);

  return {
    async fetchForecast({ coordinates, previous, hasPriority }) {
      // MET Norway's terms forbid a request before `Expires`, also on pull to refresh.
      if (previous?.expiresAt !== undefined && Date.now() < previous.expiresAt) return previous;

      const { status, headers, body } = await http.get({
        url: FORECAST_URL,
        params: { ...roundCoordinates(coordinates) },
        headers: previous?.lastModified ? { 'If-Modified-Since': previous.lastModified } : {},
        acceptedStatuses: [NOT_MODIFIED_STATUS],
        hasPriority,
      });
      const now = Date.now();
      const revalidated = status === NOT_MODIFIED_STATUS ? previous : undefined;
      const points =
        revalidated?.points ?? mapTimeseries(parseJsonResponse(forecastSchema, body).properties.timeseries);
      return {
        ...createSourceForecast(points, now),
        expiresAt: parseExpiry(headers.expires, now),
        lastModified: headers['last-modified'] ?? revalidated?.lastModified,
      };
    },
  };
}
