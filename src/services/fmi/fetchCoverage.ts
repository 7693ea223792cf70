import type { HttpClient, HttpRequest } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { parseMultiPointCoverage, type CoverageSeries } from './multiPointCoverage';

const WFS_URL = 'https://opendata.fmi.fi/wfs';

/** FMI's answer outside a product's area. Every other HTTP 400 has the same exception code. */
const NO_DATA_PATTERN = /<ExceptionText>\s*No data available/;

/** "2026-10-23T23:00:00Z": FMI rejects an offset and is not known to accept milliseconds. */
export function serializeFmiTime(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}

/** Runs a `multipointcoverage` stored query. The result is empty when FMI has no data for it. */
export async function fetchCoverage(
  http: HttpClient,
  storedQueryId: string,
  params: HttpRequest['params'],
): Promise<CoverageSeries[]> {
  const { status, body } = await http.get({
    url: WFS_URL,
    params: {
      service: 'WFS',
      version: '2.0.0',
      request: 'getFeature',
      storedquery_id: storedQueryId,
      ...params,
    },
    acceptedStatuses: [400],
  });
  if (status !== 400) return parseMultiPointCoverage(body);
  if (NO_DATA_PATTERN.test(body)) return [];
  throw new ProviderError('httpStatus', `FMI rejected ${storedQueryId} with HTTP status 400.`, status);
}
