import { computeCurrentSunDay, type Observer, type SunDay } from '../../domain/sun';
import type { RemoteData } from '../../hooks/useRemoteData';

/** The current solar day in the form that the quick view frames take. It is computed, so it is always ready. */
export function computeSunDayData(observer: Observer, now: number): RemoteData<SunDay> {
  const data = computeCurrentSunDay(observer, now);
  return { status: 'ready', data, fetchedAt: now, isStale: false, retry: () => undefined };
}
