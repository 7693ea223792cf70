import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type QueryClient } from '@tanstack/react-query';

import { SOURCE_IDS, type BySource, type SourceForecast, type SourceId } from '../domain/forecast';
import type { Place } from '../domain/place';
import { FORECAST_REFRESH_MS } from '../domain/sourceState';
import { HOUR_MS } from '../domain/time';
import { createDeviceLocalizer } from '../hooks/useLocalizer';
import { createQueryClient } from '../services/query/createQueryClient';
import { getForecastQueryOptions } from '../services/query/forecastQuery';
import { queryPersister } from '../services/query/queryPersister';
import type { Services } from '../services/Services';
import { withTimeout } from '../services/withTimeout';
import { hasUnreadStore } from '../store/createPersistedStore';
import { loadStores } from '../store/loadStores';
import { findPlaceOrFirst, usePlacesStore } from '../store/placesStore';
import { useSettingsStore } from '../store/settingsStore';
import { buildWidgetTimeline } from './buildWidgetTimeline';

const REQUEST_TIME_STORAGE_KEY = 'kolme.widgetRequestTime';
const MIN_REQUEST_INTERVAL_MS = HOUR_MS;
const STORAGE_TIMEOUT_MS = 3000;
/** MET Norway's terms forbid requests from an app that is not in use. */
const BACKGROUND_SOURCE_IDS: readonly SourceId[] = ['fmi', 'openmeteo'];

let appQueryClient: QueryClient | undefined;

/** While the app runs, a background refresh goes through its cache. Returns the function that ends this. */
export function shareQueryClient(queryClient: QueryClient): () => void {
  appQueryClient = queryClient;
  return () => {
    appQueryClient = undefined;
  };
}

function getWidgetPlace(): Place | undefined {
  return findPlaceOrFirst(usePlacesStore.getState(), useSettingsStore.getState().widgetPlaceId);
}

/** True at most once an hour. The time is stored before the requests, so failed ones count too. */
async function acquireRequestSlot(): Promise<boolean> {
  const previousTime = Number(await AsyncStorage.getItem(REQUEST_TIME_STORAGE_KEY));
  // The distance is absolute because the phone's clock can be set back.
  if (Math.abs(Date.now() - previousTime) < MIN_REQUEST_INTERVAL_MS) return false;
  await AsyncStorage.setItem(REQUEST_TIME_STORAGE_KEY, String(Date.now()));
  return true;
}

async function loadForecast(
  queryClient: QueryClient,
  options: ReturnType<typeof getForecastQueryOptions>,
  canRequest: boolean,
): Promise<SourceForecast | undefined> {
  const { queryKey } = options;
  const cached =
    queryClient.getQueryData(queryKey) ??
    (await queryPersister.retrieveQuery<SourceForecast>(hashKey(queryKey)));
  if (!canRequest || (cached && Date.now() - cached.fetchedAt < FORECAST_REFRESH_MS)) return cached;

  // For a query without data in memory, the persister would return the stored value instead of requesting.
  if (cached) queryClient.setQueryData(queryKey, cached, { updatedAt: cached.fetchedAt });
  try {
    await queryClient.query(options);
    // The persister's own write is not awaited, and the system can end the process when the task returns.
    await withTimeout(
      queryPersister.persistQueryByKey(queryKey, queryClient),
      STORAGE_TIMEOUT_MS,
      'Cache write',
    );
  } catch {
    // The widget shows what the query holds, marked with its age.
  }
  return queryClient.getQueryData(queryKey);
}

async function loadForecasts(
  sources: Services['forecastSources'],
  place: Place,
): Promise<BySource<SourceForecast>> {
  const queryClient = appQueryClient ?? createQueryClient();
  const hasRequestSlot = await withTimeout(
    acquireRequestSlot(),
    STORAGE_TIMEOUT_MS,
    'Request time update',
  ).catch(() => false);
  const { consensusSources } = useSettingsStore.getState();
  const [fmi, metno, openmeteo] = await Promise.all(
    SOURCE_IDS.map((id) =>
      loadForecast(
        queryClient,
        getForecastQueryOptions(sources, id, place),
        hasRequestSlot && BACKGROUND_SOURCE_IDS.includes(id) && consensusSources.includes(id),
      ),
    ),
  );
  return { fmi, metno, openmeteo };
}

/** The background task's work. It runs outside React, with or without the app in the same process. */
export async function refreshWidgets({
  forecastSources,
  widgets,
}: Pick<Services, 'forecastSources' | 'widgets'>): Promise<void> {
  // A running app has loaded the stores, and loading them again could revert its unsaved changes.
  if (!appQueryClient) await loadStores();
  const place = getWidgetPlace();
  // Without a place the app has already published the invitation to add one.
  if (!place || hasUnreadStore()) return;

  const forecasts = await loadForecasts(forecastSources, place);
  // The user changed the place during the requests, and the app publishes the new one.
  if (getWidgetPlace() !== place) return;
  const settings = useSettingsStore.getState();
  await widgets.publish(
    buildWidgetTimeline({
      place,
      forecasts,
      enabledSourceIds: settings.consensusSources,
      localizer: createDeviceLocalizer(settings, place.timeZone),
      now: Date.now(),
    }),
  );
}
