import type { Place } from '../../domain/place';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey, getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { combineRemoteData } from '../stations/combineRemoteData';
import { hasWaveContent } from './waveSummary';

export function useWaves(place: Place) {
  const { waves } = useServices();
  const buoys = useRemoteData({
    queryKey: getSharedQueryKey('waveBuoys'),
    fetchData: () => waves.fetchBuoys(),
    refreshMs: 30 * MINUTE_MS,
  });
  const forecast = useRemoteData({
    queryKey: getPlaceQueryKey(place, 'waveForecast'),
    fetchData: () => waves.fetchForecast(place),
    refreshMs: HOUR_MS,
  });
  return combineRemoteData(buoys, forecast, (...data) => hasWaveContent(data, place));
}
