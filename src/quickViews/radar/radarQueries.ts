import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { use } from 'react';

import type { Coordinates } from '../../domain/coordinates';
import { RADAR_STEP_MS } from '../../domain/radar';
import { MINUTE_MS } from '../../domain/time';
import { IsShownContext, useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey, getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';

const FRAME_CACHE_MS = 15 * MINUTE_MS;

export function useNewestFrameTime() {
  const { radar } = useServices();
  return useRemoteData({
    queryKey: getSharedQueryKey('radarNewestTime'),
    fetchData: () => radar.fetchNewestFrameTime(),
    refreshMs: RADAR_STEP_MS,
  });
}

/** Requests nothing while `time` is `null`. Until the frame arrives, `data` is the previous frame. */
export function useRadarFrame(center: Coordinates, time: number | null) {
  const { radar } = useServices();
  const isShown = use(IsShownContext);
  const frameTime = time ?? 0;
  return useQuery({
    queryKey: getPlaceQueryKey(center, 'radarFrame', frameTime),
    // Through `signal`, a frame that the user has scrubbed past leaves the request queue.
    queryFn: ({ signal }) => radar.fetchFrame(center, frameTime, signal),
    enabled: isShown && time !== null,
    placeholderData: keepPreviousData,
    // An image never changes, but a missing one can still be published.
    staleTime: ({ state }) => (state.data?.image ? Infinity : RADAR_STEP_MS),
    gcTime: FRAME_CACHE_MS,
    // Frames are too large for the phone's storage.
    persister: undefined,
    // Offline, the request fails instead of waiting, which shows the retry message.
    networkMode: 'offlineFirst',
  });
}
