export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** All times in the app are Unix milliseconds. `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

export interface LocalTime {
  /** Days since 1970-01-01 on the local calendar; equal for two times of the same local day. */
  dayNumber: number;
  /** 0 is January. */
  monthIndex: number;
  dayOfMonth: number;
  /** 0 is Sunday. */
  weekdayIndex: number;
  hour: number;
  minute: number;
}

const zoneFormatters = new Map<string, Intl.DateTimeFormat>();
const offsetCache = new Map<string, number>();

export function floorToHour(time: number): number {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    zoneFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  zoneFormatters.set(timeZone, formatter);
  return formatter;
}

function readUtcOffsetMs(time: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${time}`;
  let offset = offsetCache.get(cacheKey);
  if (offset === undefined) {
    const fields = getZoneFormatter(timeZone).format(time).match(/\d+/g) ?? [];
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
    // With hour12: false, some engines print midnight as 24.
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - time;
    offsetCache.set(cacheKey, offset);
  }
  return offset;
}

/** Intl is slow on Hermes, so it is read once per UTC day, and per minute only on a day with a transition. */
export function getUtcOffsetMs(time: number, timeZone: string): number {
  const utcDayStart = Math.floor(time / DAY_MS) * DAY_MS;
  const startOffset = readUtcOffsetMs(utcDayStart, timeZone);
  return startOffset === readUtcOffsetMs(utcDayStart + DAY_MS, timeZone)
    ? startOffset
    : readUtcOffsetMs(Math.floor(time / MINUTE_MS) * MINUTE_MS, timeZone);
}

export function getLocalDayNumber(time: number, timeZone: string): number {
  return Math.floor((time + getUtcOffsetMs(time, timeZone)) / DAY_MS);
}

export function getLocalTime(time: number, timeZone: string): LocalTime {
  const wallClock = new Date(time + getUtcOffsetMs(time, timeZone));
  return {
    dayNumber: Math.floor(wallClock.getTime() / DAY_MS),
    monthIndex: wallClock.getUTCMonth(),
    dayOfMonth: wallClock.getUTCDate(),
    weekdayIndex: wallClock.getUTCDay(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

/** The time at which the local clock reads `hour` on the local day `dayNumber`. */
export function getTimeOnLocalDay(dayNumber: number, hour: number, timeZone: string): number {
  const wallClock = dayNumber * DAY_MS + hour * HOUR_MS;
  const estimate = wallClock - getUtcOffsetMs(wallClock, timeZone);
  return wallClock - getUtcOffsetMs(estimate, timeZone);
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getZoneFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Android can report a custom zone such as "GMT+02:00", which Hermes's Intl rejects. The fallback is UTC. */
export function resolveDeviceTimeZone(timeZone: string | null | undefined): string {
  return timeZone && isValidTimeZone(timeZone) ? timeZone : 'UTC';
}

/** Joins consecutive hours that satisfy `predicate` into ranges. */
export function findHourRanges<Hour extends { time: number }>(
  hours: readonly Hour[],
  predicate: (hour: Hour) => boolean,
): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const { time } of hours.filter(predicate)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === time) lastRange.end += HOUR_MS;
    else ranges.push({ start: time, end: time + HOUR_MS });
  }
  return ranges;
}
