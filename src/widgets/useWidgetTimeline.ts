import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { SOURCE_IDS } from '../domain/forecast';
import type { Place } from '../domain/place';
import { HOUR_MS } from '../domain/time';
import { useDeviceLocalizer } from '../hooks/useLocalizer';
import { useNow } from '../hooks/useNow';
import { getForecastQueryOptions } from '../services/query/forecastQuery';
import { useServices } from '../services/ServicesContext';
import { findPlaceOrFirst, usePlacesStore } from '../store/placesStore';
import { useSettingsStore } from '../store/settingsStore';
import { buildWidgetTimeline } from './buildWidgetTimeline';
import type { WidgetTimeline } from './TimelineEntry';

export function useWidgetPlace(): Place | undefined {
  const widgetPlaceId = useSettingsStore((settings) => settings.widgetPlaceId);
  return usePlacesStore((state) => findPlaceOrFirst(state, widgetPlaceId));
}

/** null until every source has been restored from the cache, has answered or has failed. */
export function useWidgetTimeline(): WidgetTimeline | null {
  const { forecastSources } = useServices();
  const place = useWidgetPlace();
  const enabledSourceIds = useSettingsStore((settings) => settings.consensusSources);
  const localizer = useDeviceLocalizer(place?.timeZone);
  const now = useNow(HOUR_MS);

  // The card observes the same queries, and a query runs with its latest observer's options.
  const hasPriority = () => usePlacesStore.getState().selectedPlaceId === place?.id;
  const results = useQueries({
    queries: place
      ? SOURCE_IDS.map((id) => getForecastQueryOptions(forecastSources, id, place, hasPriority))
      : [],
  });
  const isLoading = results.some((result) => !result.isFetched);
  const [fmi, metno, openmeteo] = results.map((result) => result.data);

  return useMemo(() => {
    const forecasts = { fmi, metno, openmeteo };
    return isLoading ? null : buildWidgetTimeline({ place, forecasts, enabledSourceIds, localizer, now });
  }, [isLoading, place, fmi, metno, openmeteo, enabledSourceIds, localizer, now]);
}
