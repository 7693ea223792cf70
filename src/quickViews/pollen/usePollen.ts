import { HOUR_MS } from '../../domain/time';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';

export const POLLEN_PROVIDER_IDS = ['turkuUniversity'] as const;

const REFRESH_MS = 3 * HOUR_MS;

export function usePollen() {
  const { pollen } = useServices();
  return useRemoteData({
    queryKey: getSharedQueryKey('pollenBulletin'),
    fetchData: () => pollen.fetchBulletin(),
    refreshMs: REFRESH_MS,
  });
}
