import { computeConsensus } from './consensus';
import { isDaylightHour } from './daylight';
import { summarizeDays } from './days';
import {
  FORECAST_DAY_COUNT,
  type BySource,
  type ForecastDay,
  type ForecastHour,
  type HourPoint,
  type SourceId,
} from './forecast';
import { isPresent } from './numbers';
import type { Place } from './place';
import type { SourceState } from './sourceState';
import { floorToHour, HOUR_MS } from './time';

/** Ten calendar days can hold one extra hour when daylight saving time ends. */
export const MAX_HOUR_COUNT = FORECAST_DAY_COUNT * 24 + 1;

type Position = Pick<Place, 'lat' | 'lon' | 'timeZone'>;

export interface PlaceForecast {
  /** `uncovered`: no enabled source covers the place. */
  status: 'loading' | 'ready' | 'failed' | 'uncovered';
  /** Every source, in display order. */
  sources: SourceState[];
  enabledSourceIds: SourceId[];
  /** Consecutive hours from the current one to the last that has data. */
  hours: ForecastHour[];
  days: ForecastDay[];
  /** The oldest fetch time among the sources in the consensus. */
  updatedAt: number | null;
  /** True while one source has answered and another is loading: the agreement is not known yet. */
  isAgreementPending: boolean;
}

function alignHours(
  place: Position,
  sources: readonly SourceState[],
  enabledSourceIds: readonly SourceId[],
  now: number,
  hourCount: number,
): ForecastHour[] {
  const firstTime = floorToHour(now);
  const pointsByHour: BySource<HourPoint>[] = [];
  for (const source of sources) {
    for (const point of source.points) {
      const hourIndex = (point.time - firstTime) / HOUR_MS;
      if (hourIndex >= 0 && hourIndex < hourCount) (pointsByHour[hourIndex] ??= {})[source.id] = point;
    }
  }
  return Array.from({ length: pointsByHour.length }, (_, hourIndex) => {
    const time = firstTime + hourIndex * HOUR_MS;
    const points = pointsByHour[hourIndex] ?? {};
    const consensus = computeConsensus(enabledSourceIds.map((id) => points[id]).filter(isPresent));
    return { time, isDaylight: isDaylightHour(time, place), points, consensus };
  });
}

function getStatus(
  enabledSources: readonly SourceState[],
  hours: readonly ForecastHour[],
): PlaceForecast['status'] {
  if (hours.some((hour) => hour.consensus)) return 'ready';
  if (enabledSources.some((source) => source.status === 'loading')) return 'loading';
  return enabledSources.every((source) => source.status === 'unavailable') ? 'uncovered' : 'failed';
}

/** A caller that shows only the first hours passes `hourCount` to skip the rest. */
export function buildPlaceForecast(
  place: Position,
  sources: SourceState[],
  now: number,
  hourCount = MAX_HOUR_COUNT,
): PlaceForecast {
  const enabledSources = sources.filter((source) => source.isEnabled);
  const enabledSourceIds = enabledSources.map((source) => source.id);
  const fetchTimes = enabledSources.map((source) => source.fetchedAt).filter(isPresent);
  const hours = alignHours(place, sources, enabledSourceIds, now, hourCount);
  return {
    status: getStatus(enabledSources, hours),
    sources,
    enabledSourceIds,
    hours,
    days: summarizeDays(hours, enabledSourceIds, place.timeZone),
    updatedAt: fetchTimes.length > 0 ? Math.min(...fetchTimes) : null,
    isAgreementPending: fetchTimes.length < 2 && enabledSources.some((source) => source.status === 'loading'),
  };
}
