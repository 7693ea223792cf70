import { useMemo } from 'react';

import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useRemoteData, type RemoteData } from '../../hooks/useRemoteData';
import { getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import type { QuickViewProps } from '../QuickView';
import { buildAuroraOutlook, type AuroraOutlook } from './auroraOutlook';

export const AURORA_PROVIDER_IDS = ['noaa', 'fmi'] as const;

const KP_REFRESH_MS = HOUR_MS;
const R_INDEX_REFRESH_MS = 5 * MINUTE_MS;

export interface AuroraData extends AuroraOutlook {
  now: number;
  /** The provider that failed while the other one answered. */
  failure: { provider: 'kp' | 'rIndex'; retry: () => void } | undefined;
}

/** Both providers and the cloud forecast as one result, which is ready when either provider has data. */
export function useAurora({ place, forecast }: QuickViewProps): RemoteData<AuroraData> {
  const { kpForecast, geomagneticActivity } = useServices();
  const now = useNow(R_INDEX_REFRESH_MS);
  const kp = useRemoteData({
    queryKey: getSharedQueryKey('kpForecast'),
    fetchData: () => kpForecast.fetchKpIntervals(),
    refreshMs: KP_REFRESH_MS,
  });
  const rIndex = useRemoteData({
    queryKey: getSharedQueryKey('magnetometers'),
    fetchData: () => geomagneticActivity.fetchMagnetometers(),
    refreshMs: R_INDEX_REFRESH_MS,
  });

  const kpIntervals = kp.status === 'ready' ? kp.data : undefined;
  const magnetometers = rIndex.status === 'ready' ? rIndex.data : undefined;
  const forecastHours = forecast.hours;
  const outlook = useMemo(
    () =>
      buildAuroraOutlook({
        place,
        kpIntervals: kpIntervals ?? [],
        magnetometers: magnetometers ?? [],
        forecastHours,
        now,
      }),
    [place, kpIntervals, magnetometers, forecastHours, now],
  );

  function retry() {
    if (kp.status !== 'loading') kp.retry();
    if (rIndex.status !== 'loading') rIndex.retry();
  }

  if (kp.status === 'loading' || forecast.status === 'loading') return { status: 'loading' };
  if (kp.status === 'ready') {
    // When the Kp forecast is stale too, the frame's stale notice covers both providers.
    const hasRIndexFailed =
      !kp.isStale && (rIndex.status === 'failed' || (rIndex.status === 'ready' && rIndex.isStale));
    const failure = hasRIndexFailed ? ({ provider: 'rIndex', retry } as const) : undefined;
    return { ...kp, data: { ...outlook, now, failure }, retry };
  }
  if (rIndex.status === 'loading') return { status: 'loading' };
  if (rIndex.status === 'failed' || !outlook.magnetometer) return { status: 'failed', retry };
  return { ...rIndex, data: { ...outlook, now, failure: { provider: 'kp', retry } }, retry };
}
