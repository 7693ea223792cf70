import { useMemo } from 'react';

import type { Place } from '../../domain/place';
import { getLocalDayNumber, HOUR_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { buildOutlook } from './outlook';

/** The model runs every 6 hours, and one request counts as 8 against Open-Meteo's limits. */
const ENSEMBLE_REFRESH_MS = 6 * HOUR_MS;

/** `outlook` is null until `remoteData` is ready, and when it has no coming days. */
export function useOutlook(place: Place) {
  const { ensemble } = useServices();
  const todayNumber = getLocalDayNumber(useNow(), place.timeZone);
  const remoteData = useRemoteData({
    queryKey: getPlaceQueryKey(place, 'ensemble'),
    fetchData: () => ensemble.fetchDays(place),
    refreshMs: ENSEMBLE_REFRESH_MS,
  });
  const days = remoteData.status === 'ready' ? remoteData.data : null;
  const outlook = useMemo(
    () => days && buildOutlook(days, todayNumber, place.timeZone),
    [days, todayNumber, place.timeZone],
  );
  return { remoteData, outlook };
}
