import type { Place } from '../domain/place';
import type { PlaceForecast } from '../domain/placeForecast';
import { useRefreshPlace } from './useRefreshPlace';
import type { RemoteData } from './useRemoteData';

/** `forecast` in the form that the quick view frames take. */
export function useForecastData(place: Place, forecast: PlaceForecast): RemoteData<PlaceForecast> {
  const refreshPlace = useRefreshPlace(place);
  const retry = () => void refreshPlace();

  if (forecast.status === 'loading') return { status: 'loading' };
  if (forecast.status !== 'ready' || forecast.updatedAt === null)
    return { status: 'failed', retry, isUncovered: forecast.status === 'uncovered' };
  const isStale = forecast.sources.some((source) => source.isEnabled && source.status === 'stale');
  return { status: 'ready', data: forecast, fetchedAt: forecast.updatedAt, isStale, retry };
}
