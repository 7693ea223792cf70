import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { use, useMemo } from 'react';

import type { Coordinates, WithDistance } from '../../domain/coordinates';
import {
  findNearby,
  ROAD_STATION_RADIUS_KM,
  summarizeRoadConditions,
  type RoadConditions,
  type RoadStation,
} from '../../domain/roadWeather';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { IsShownContext, useRemoteData, type RemoteData } from '../../hooks/useRemoteData';
import type { RoadWeatherClient } from '../../services/interfaces/RoadWeatherClient';
import { getRefreshOptions } from '../../services/query/createQueryClient';
import { getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { formatTechnicalName } from './describeStation';

export const ROAD_REFRESH_MS = 5 * MINUTE_MS;
const NAME_REFRESH_MS = 7 * DAY_MS;
const PRELOADED_STATION_COUNT = 5;

export type NearbyStation = WithDistance<RoadStation>;

function getMeasurementsQueryOptions(client: RoadWeatherClient, stationId: number, isEnabled: boolean) {
  return queryOptions({
    queryKey: getSharedQueryKey('roadMeasurements', stationId),
    queryFn: () => client.fetchMeasurements(stationId),
    enabled: isEnabled,
    ...getRefreshOptions(ROAD_REFRESH_MS),
  });
}

export function useNearbyStations(place: Coordinates): RemoteData<NearbyStation[]> {
  const { roadWeather } = useServices();
  const allStations = useRemoteData({
    queryKey: getSharedQueryKey('roadStations'),
    fetchData: () => roadWeather.fetchStations(),
    refreshMs: DAY_MS,
  });
  const stations = allStations.status === 'ready' ? allStations.data : undefined;
  const data = useMemo(() => findNearby(stations ?? [], place, ROAD_STATION_RADIUS_KM), [stations, place]);
  return allStations.status === 'ready' ? { ...allStations, data } : allStations;
}

/** The readable name, or one derived from the technical name until it has loaded. */
export function useStationName(station: RoadStation): string {
  const { roadWeather } = useServices();
  const localizer = useLocalizer();
  const names = useRemoteData({
    queryKey: getSharedQueryKey('roadStationNames', station.id),
    fetchData: () => roadWeather.fetchStationNames(station.id),
    refreshMs: NAME_REFRESH_MS,
  });
  const name = names.status === 'ready' ? names.data[localizer.language] : undefined;
  return name ?? formatTechnicalName(station.name, localizer);
}

/** `conditions` is undefined until the station's measurements have loaded. */
export function useStationConditions(stationId: number) {
  const { roadWeather } = useServices();
  const now = useNow();
  const { data, isError, refetch } = useQuery(
    getMeasurementsQueryOptions(roadWeather, stationId, use(IsShownContext)),
  );
  return {
    conditions: data && summarizeRoadConditions(data, now),
    hasFailed: isError,
    retry: () => void refetch({ cancelRefetch: false }),
  };
}

/** Loads the nearest stations. Another station has conditions once its row or its sheet has loaded them. */
export function useMarkerConditions(stations: readonly NearbyStation[]): (RoadConditions | undefined)[] {
  const { roadWeather } = useServices();
  const now = useNow();
  return useQueries({
    queries: stations.map(({ id }, index) =>
      getMeasurementsQueryOptions(roadWeather, id, index < PRELOADED_STATION_COUNT),
    ),
  }).map(({ data }) => data && summarizeRoadConditions(data, now));
}
