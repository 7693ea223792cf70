import type { Place } from '../../domain/place';
import { HOUR_MS } from '../../domain/time';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';

export function useGroundTemperatures(place: Place) {
  const { groundTemperature } = useServices();
  return useRemoteData({
    queryKey: getPlaceQueryKey(place, 'groundTemperature'),
    fetchData: () => groundTemperature.fetchHours(place),
    refreshMs: HOUR_MS,
  });
}
