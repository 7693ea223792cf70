import { useQueryClient } from '@tanstack/react-query';

import type { Coordinates } from '../domain/coordinates';
import { getPlaceQueryKey, getSharedQueryKey } from '../services/query/queryKeys';

/** Returns a function that requests everything on show for `place` again, joining requests in flight. */
export function useRefreshPlace(place: Coordinates): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await Promise.all([
      queryClient.refetchQueries(
        { queryKey: getPlaceQueryKey(place), type: 'active' },
        { cancelRefetch: false },
      ),
      queryClient.refetchQueries(
        { queryKey: getSharedQueryKey(), type: 'active', stale: true },
        { cancelRefetch: false },
      ),
    ]);
  };
}
