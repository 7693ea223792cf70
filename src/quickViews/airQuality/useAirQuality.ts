import type { Coordinates } from '../../domain/coordinates';
import { HOUR_MS } from '../../domain/time';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';

export const AIR_QUALITY_PROVIDER_IDS = ['openmeteo', 'cams'] as const;

/** The models run once or twice a day. */
const REFRESH_MS = 2 * HOUR_MS;

/** One query serves the air quality view and the UV view. */
export function useAirQuality(place: Coordinates) {
  const { airQuality } = useServices();
  return useRemoteData({
    queryKey: getPlaceQueryKey(place, 'airQuality'),
    fetchData: () => airQuality.fetchAirQuality(place),
    refreshMs: REFRESH_MS,
  });
}
