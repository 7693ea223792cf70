import { getPosition, getTimes } from 'suncalc';

import type { Place } from './place';
import { DAY_MS, getLocalDayNumber, getTimeOnLocalDay, type TimeRange } from './time';

export type Observer = Pick<Place, 'lat' | 'lon' | 'timeZone'>;

/** Darkest first. */
export const LIGHT_LEVELS = ['astronomical', 'nautical', 'civil', 'daylight'] as const;
export type LightLevel = (typeof LIGHT_LEVELS)[number];

/** The time that the sun is above a level's altitude. An end is null when it stays above past solar midnight. */
interface LightPeriod {
  start: number | null;
  end: number | null;
}

/** One solar day, from solar midnight to solar midnight, so its sunset can be on the next calendar day. */
export interface SunDay extends TimeRange {
  dayNumber: number;
  solarNoon: number;
  noonAltitudeDeg: number;
  /** null when the sun does not reach the level. */
  periods: Record<LightLevel, LightPeriod | null>;
}

/** The longest polar night or midnight sun, at a pole, is shorter than this. */
const MAX_POLAR_DAY_COUNT = 200;

export function getSunAltitudeDeg({ lat, lon }: Observer, time: number): number {
  return getPosition(new Date(time), lat, lon).altitude;
}

export function computeSunDay(observer: Observer, dayNumber: number): SunDay {
  const localNoon = getTimeOnLocalDay(dayNumber, 12, observer.timeZone);
  const times = getTimes(new Date(localNoon), observer.lat, observer.lon);
  const solarNoon = times.solarNoon.getTime();
  const lowestAltitudeDeg = getSunAltitudeDeg(observer, times.nadir.getTime());

  function buildPeriod(start: Date | null, end: Date | null, altitudeDeg: number): LightPeriod | null {
    if (!start && !end && lowestAltitudeDeg < altitudeDeg) return null;
    return { start: start?.getTime() ?? null, end: end?.getTime() ?? null };
  }

  return {
    dayNumber,
    start: solarNoon - DAY_MS / 2,
    end: solarNoon + DAY_MS / 2,
    solarNoon,
    noonAltitudeDeg: getSunAltitudeDeg(observer, solarNoon),
    periods: {
      astronomical: buildPeriod(times.nightEnd, times.night, -18),
      nautical: buildPeriod(times.nauticalDawn, times.nauticalDusk, -12),
      civil: buildPeriod(times.dawn, times.dusk, -6),
      daylight: buildPeriod(times.sunrise, times.sunset, -0.833),
    },
  };
}

/** Today's solar day, or yesterday's until its sunset when that is after midnight. */
export function computeCurrentSunDay(observer: Observer, now: number): SunDay {
  const dayNumber = getLocalDayNumber(now, observer.timeZone);
  const previousDay = computeSunDay(observer, dayNumber - 1);
  const previousSunset = previousDay.periods.daylight?.end ?? -Infinity;
  return now < previousSunset ? previousDay : computeSunDay(observer, dayNumber);
}

/** The period of `level` with open ends replaced by the ends of `day`. */
export function getLightRange(day: SunDay, level: LightLevel): TimeRange | null {
  const period = day.periods[level];
  return period && { start: period.start ?? day.start, end: period.end ?? day.end };
}

export function getLightDurationMs(day: SunDay, level: LightLevel = 'daylight'): number {
  const range = getLightRange(day, level);
  return range ? range.end - range.start : 0;
}

interface SunEvent {
  kind: 'sunrise' | 'sunset';
  time: number;
  day: SunDay;
}

export function findNextSunEvent(observer: Observer, now: number): SunEvent | null {
  const firstDayNumber = computeCurrentSunDay(observer, now).dayNumber;
  for (let dayOffset = 0; dayOffset < MAX_POLAR_DAY_COUNT; dayOffset += 1) {
    const day = computeSunDay(observer, firstDayNumber + dayOffset);
    const { start, end } = day.periods.daylight ?? {};
    if (start && start > now) return { kind: 'sunrise', time: start, day };
    if (end && end > now) return { kind: 'sunset', time: end, day };
  }
  return null;
}
