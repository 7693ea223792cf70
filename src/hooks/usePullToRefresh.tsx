import { useState } from 'react';

import type { Coordinates } from '../domain/coordinates';
import { useServices } from '../services/ServicesContext';
import { colors } from '../styles/tokens';
import { useRefreshPlace } from './useRefreshPlace';

/** The `refreshControl` of a place's scroll view, and `refresh` for a button that does the same. */
export function usePullToRefresh(place: Coordinates) {
  const { RefreshControl } = useServices().components;
  const refreshPlace = useRefreshPlace(place);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh() {
    setIsRefreshing(true);
    void refreshPlace().finally(() => setIsRefreshing(false));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.text}
      colors={[colors.text]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
  return { refreshControl, refresh };
}
