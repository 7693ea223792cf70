import { SOURCE_IDS, type HourPoint, type SourceForecast, type SourceId } from './forecast';
import { floorToHour, HOUR_MS, MINUTE_MS } from './time';

export const FORECAST_REFRESH_MS = 30 * MINUTE_MS;
export const STALE_AGE_MS = 6 * HOUR_MS;

/** The cached forecast of one source and the outcome of its latest request. */
export interface SourceResult {
  forecast: SourceForecast | undefined;
  hasFailed: boolean;
}

export interface SourceState {
  id: SourceId;
  status: 'loading' | 'ok' | 'stale' | 'error' | 'unavailable';
  isEnabled: boolean;
  hasFailed: boolean;
  /** null unless the status is `ok` or `stale`. */
  fetchedAt: number | null;
  /** Empty unless the status is `ok` or `stale`. */
  points: readonly HourPoint[];
}

function isFresh({ forecast }: SourceResult, now: number): boolean {
  return forecast !== undefined && forecast.isCovered && now - forecast.fetchedAt <= STALE_AGE_MS;
}

function getStatus(result: SourceResult, hasFreshSource: boolean, now: number): SourceState['status'] {
  const { forecast, hasFailed } = result;
  if (forecast && !forecast.isCovered) return 'unavailable';
  const lastTime = forecast?.points.at(-1)?.time ?? -Infinity;
  if (lastTime < floorToHour(now)) return hasFailed ? 'error' : 'loading';
  if (isFresh(result, now)) return hasFailed ? 'stale' : 'ok';
  // An old forecast is better than none, but it must not dilute a fresh one.
  return hasFailed && hasFreshSource ? 'error' : 'stale';
}

export function resolveSourceStates(
  results: Record<SourceId, SourceResult>,
  enabledSourceIds: readonly SourceId[],
  now: number,
): SourceState[] {
  const hasFreshSource = enabledSourceIds.some((id) => isFresh(results[id], now));
  return SOURCE_IDS.map((id) => {
    const status = getStatus(results[id], hasFreshSource, now);
    const forecast = status === 'ok' || status === 'stale' ? results[id].forecast : undefined;
    return {
      id,
      status,
      isEnabled: enabledSourceIds.includes(id),
      hasFailed: results[id].hasFailed,
      fetchedAt: forecast?.fetchedAt ?? null,
      points: forecast?.points ?? [],
    };
  });
}
