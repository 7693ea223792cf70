import { least } from 'd3-array';

import { floorToHour, getLocalTime, getTimeOnLocalDay, HOUR_MS, type TimeRange } from './time';

export const LIKELY_FROST_MAX_C = 0;
export const POSSIBLE_FROST_MAX_C = 2;
const NIGHT_START_HOUR = 18;
const NIGHT_END_HOUR = 9;

/** The ground surface temperature at `time`, a whole UTC hour. */
export interface GroundTemperature {
  time: number;
  tempC: number;
}

export type FrostRisk = 'likely' | 'possible' | 'unlikely' | 'unknown';

/** From 18:00 on the local day `dayNumber` to 09:00 on the next. */
export interface FrostNight extends TimeRange {
  dayNumber: number;
  /** The coldest remaining hour; null without data. */
  lowest: GroundTemperature | null;
  risk: FrostRisk;
}

/** With `isComplete` false the risk is never `unlikely`: a missing hour can be colder than `lowestC`. */
export function classifyFrostRisk(lowestC: number, isComplete = true): FrostRisk {
  if (lowestC <= LIKELY_FROST_MAX_C) return 'likely';
  if (lowestC <= POSSIBLE_FROST_MAX_C) return 'possible';
  return isComplete ? 'unlikely' : 'unknown';
}

/** `nightCount` nights, from the one in progress or the next one. Hours before the current one are ignored. */
export function summarizeFrostNights(
  temperatures: readonly GroundTemperature[],
  timeZone: string,
  now: number,
  nightCount: number,
): FrostNight[] {
  const localNow = getLocalTime(now, timeZone);
  const firstDayNumber = localNow.dayNumber - (localNow.hour < NIGHT_END_HOUR ? 1 : 0);

  return Array.from({ length: nightCount }, (_, nightIndex) => {
    const dayNumber = firstDayNumber + nightIndex;
    const start = getTimeOnLocalDay(dayNumber, NIGHT_START_HOUR, timeZone);
    const end = getTimeOnLocalDay(dayNumber + 1, NIGHT_END_HOUR, timeZone);
    const firstTime = Math.max(floorToHour(start), floorToHour(now));
    const hours = temperatures.filter(({ time }) => time >= firstTime && time < end);
    const lowest = least(hours, (hour) => hour.tempC) ?? null;
    const isComplete = hours.length >= (end - firstTime) / HOUR_MS;
    return { dayNumber, start, end, lowest, risk: classifyFrostRisk(lowest?.tempC ?? Infinity, isComplete) };
  });
}
