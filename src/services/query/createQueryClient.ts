import { QueryClient, type QueryState } from '@tanstack/react-query';

import { FORECAST_REFRESH_MS } from '../../domain/sourceState';
import { HOUR_MS } from '../../domain/time';
import { isRefusal } from '../http/ProviderError';
import { queryPersister } from './queryPersister';

const MIN_REFRESH_DELAY_MS = 1000;

interface QueryWithState {
  state: Pick<QueryState, 'error' | 'errorUpdatedAt' | 'dataUpdatedAt'>;
}

/** After HTTP 403 or 429 only the user, or the next regular refresh, repeats a request. */
function canRefetch({ state }: QueryWithState): boolean {
  return !isRefusal(state.error) || Date.now() - state.errorUpdatedAt >= FORECAST_REFRESH_MS;
}

/** Options that refresh a query `refreshMs` after its last request, also across a restart. */
export function getRefreshOptions(refreshMs: number) {
  return {
    staleTime: refreshMs,
    refetchInterval: ({ state }: QueryWithState) => {
      const errorDelayMs = isRefusal(state.error)
        ? FORECAST_REFRESH_MS
        : Math.min(refreshMs, FORECAST_REFRESH_MS);
      const dueTime = state.error ? state.errorUpdatedAt + errorDelayMs : state.dataUpdatedAt + refreshMs;
      return Math.max(MIN_REFRESH_DELAY_MS, dueTime - Date.now());
    },
  };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: queryPersister.persisterFn,
        gcTime: HOUR_MS,
        retry: false,
        retryOnMount: canRefetch,
        refetchOnMount: canRefetch,
        refetchOnReconnect: canRefetch,
        refetchOnWindowFocus: canRefetch,
        // A response replaces the previous one whole, so a deep comparison only costs time.
        structuralSharing: false,
      },
    },
  });
}
