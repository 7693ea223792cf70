import { useQueryClient } from '@tanstack/react-query';

import type { Coordinates } from '../domain/coordinates';
import { getPlaceQueryKey, getSharedQueryKey } from '../services/query/queryKeys';

/** Returns a function that repeats the queries of `place` that are of `type`, joining requests in flight. */
export function useRefreshPlace(place: Coordinates, type: 'active' | 'inactive' = 'active') {
  const queryClient = useQueryClient();
  const options = { cancelRefetch: false };
  return () =>
    Promise.all([
      queryClient.refetchQueries({ queryKey: getPlaceQueryKey(place), type }, options),
      queryClient.refetchQueries({ queryKey: getSharedQueryKey(), type, stale: true }, options),
    ]);
}
