import { useQuery, type QueryKey } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { STALE_AGE_MS } from '../domain/sourceState';
import { getRefreshOptions } from '../services/query/createQueryClient';
import { FORECAST_CLOCK_STEP_MS } from './usePlaceForecast';
import { useNow } from './useNow';

export type RemoteData<Data> =
  | { status: 'loading' }
  /** `isUncovered`: no enabled forecast source has the data, so only Settings can help. */
  | { status: 'failed'; retry: () => void; isUncovered?: boolean }
  | {
      status: 'ready';
      data: Data;
      fetchedAt: number;
      /** The latest refresh failed, or the data is much older than its refresh interval. */
      isStale: boolean;
      retry: () => void;
    };

interface RemoteDataOptions<Data> {
  /** From getPlaceQueryKey or getSharedQueryKey. */
  queryKey: QueryKey;
  /** The result is stored as JSON and must stay under 200 kB. */
  fetchData: () => Promise<Data>;
  refreshMs: number;
}

/** False inside a pager card that is mounted but off screen. */
export const IsShownContext = createContext(true);

/** One provider response, fetched only while it is shown and kept for offline use. */
export function useRemoteData<Data>({
  queryKey,
  fetchData,
  refreshMs,
}: RemoteDataOptions<Data>): RemoteData<Data> {
  const isShown = use(IsShownContext);
  const now = useNow(FORECAST_CLOCK_STEP_MS);
  const {
    data: result,
    isError,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: async () => ({ data: await fetchData(), fetchedAt: Date.now() }),
    enabled: isShown,
    ...getRefreshOptions(refreshMs),
  });
  const retry = () => void refetch({ cancelRefetch: false });

  if (!result) return isError ? { status: 'failed', retry } : { status: 'loading' };
  const isOld = now - result.fetchedAt > Math.max(STALE_AGE_MS, 2 * refreshMs);
  return { status: 'ready', ...result, isStale: isError || isOld, retry };
}
