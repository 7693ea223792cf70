import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SourceId } from '../domain/forecast';
import type { Place } from '../domain/place';
import { buildPlaceForecast, type PlaceForecast } from '../domain/placeForecast';
import { resolveSourceStates, type SourceResult } from '../domain/sourceState';
import { MINUTE_MS } from '../domain/time';
import { getForecastQueryOptions } from '../services/query/forecastQuery';
import { useServices } from '../services/ServicesContext';
import { usePlacesStore } from '../store/placesStore';
import { useSettingsStore } from '../store/settingsStore';
import { useNow } from './useNow';

/** Divides every hour and every time zone offset, so a new hour or day is never late. */
export const FORECAST_CLOCK_STEP_MS = 15 * MINUTE_MS;

function useSourceResult(place: Place, sourceId: SourceId): SourceResult {
  const { forecastSources } = useServices();
  const hasPriority = () => usePlacesStore.getState().selectedPlaceId === place.id;
  const { data, isError } = useQuery(getForecastQueryOptions(forecastSources, sourceId, place, hasPriority));
  return useMemo(() => ({ forecast: data, hasFailed: isError }), [data, isError]);
}

/** The three sources and their consensus. A caller that shows only the first hours passes `hourCount`. */
export function usePlaceForecast(place: Place, hourCount?: number): PlaceForecast {
  const fmi = useSourceResult(place, 'fmi');
  const metno = useSourceResult(place, 'metno');
  const openmeteo = useSourceResult(place, 'openmeteo');
  const enabledSourceIds = useSettingsStore((settings) => settings.consensusSources);
  const now = useNow(FORECAST_CLOCK_STEP_MS);
  const { lat, lon, timeZone } = place;

  return useMemo(() => {
    const sources = resolveSourceStates({ fmi, metno, openmeteo }, enabledSourceIds, now);
    return buildPlaceForecast({ lat, lon, timeZone }, sources, now, hourCount);
  }, [fmi, metno, openmeteo, enabledSourceIds, now, lat, lon, timeZone, hourCount]);
}
