import { greatest, groups, range } from 'd3-array';
import { getPosition } from 'suncalc';

import { sortByDistance, type Coordinates, type WithDistance } from '../../domain/coordinates';
import type { ForecastHour } from '../../domain/forecast';
import type { Place } from '../../domain/place';
import { KP_INTERVAL_MS, type KpInterval, type Magnetometer } from '../../domain/spaceWeather';
import {
  DAY_MS,
  findHourRanges,
  floorToHour,
  getLocalDayNumber,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  type TimeRange,
} from '../../domain/time';

export const MAX_STATION_DISTANCE_KM = 400;
/** A sky with more cloud than this hides a display that is low on the horizon. */
export const MAX_CLEAR_CLOUD_PCT = 50;

const OVERCAST_CLOUD_PCT = 90;
const MAX_MEASUREMENT_AGE_MS = 30 * MINUTE_MS;
/** The end of nautical twilight. */
const DARK_SUN_ALTITUDE_DEG = -12;
const OUTLOOK_HOUR_COUNT = 72;
/** From this local hour, a night that has no chance left is no longer "tonight". */
const MORNING_START_HOUR = 4;
const MAX_BRIGHT_SEASON_DAY_COUNT = 200;

/** `moderate`: auroras can be low in the north. `high`: they can be overhead. */
export type Activity = 'low' | 'moderate' | 'high';

/** Ascending. A night with an unknown hour cannot be called unlikely. */
const CHANCES = ['unlikely', 'unknown', 'possible', 'likely'] as const;
export type Chance = (typeof CHANCES)[number];

/** The lowest whole Kp of each activity at a place. */
export interface KpThresholds {
  moderate: number;
  high: number;
}

export interface AuroraHour {
  time: number;
  isDark: boolean;
  /** Rounded to a whole number, as it is shown. */
  kp: number | null;
  activity: Activity | null;
  /** True when `activity` comes from the magnetometer instead of `kp`. */
  isMeasured: boolean;
  cloudPct: number | null;
  chance: Chance;
}

export interface AuroraNight {
  /** The dark hours that remain between one local noon and the next. */
  hours: AuroraHour[];
  bestHour: AuroraHour;
  /** The consecutive hours around `bestHour` that have its chance and at most 1 less Kp. */
  bestRange: TimeRange;
}

export interface AuroraOutlook {
  thresholds: KpThresholds;
  /** The nearest station with a current value, when one is in range. */
  magnetometer: WithDistance<Magnetometer> | undefined;
  /** Consecutive hours from the current one. */
  hours: AuroraHour[];
  /** Undefined when the next 24 hours have no darkness. */
  tonight: AuroraNight | undefined;
  /** The nights after `tonight` whose every hour has a Kp forecast. */
  laterNights: AuroraNight[];
}

export interface AuroraInputs {
  place: Pick<Place, 'lat' | 'lon' | 'countryCode' | 'timeZone'>;
  kpIntervals: readonly KpInterval[];
  magnetometers: readonly Magnetometer[];
  forecastHours: readonly ForecastHour[];
  now: number;
}

/** The oval's edge is near magnetic latitude 66° − 2° × Kp, and auroras show 4° south of it. */
export function getKpThresholds({ lat, countryCode }: Pick<Place, 'lat' | 'countryCode'>): KpThresholds {
  const magneticLatitude = countryCode === 'IS' ? lat : lat - 3.5;
  // Even under the oval, a quiet field gives little to see.
  const high = Math.max(2, Math.round((66 - magneticLatitude) / 2));
  return { moderate: Math.max(1, high - 2), high };
}

function getActivity(value: number, moderateLimit: number, highLimit: number): Activity {
  if (value >= highLimit) return 'high';
  return value >= moderateLimit ? 'moderate' : 'low';
}

export function getMeasuredActivity({ rIndex, lowerLimit, upperLimit }: Magnetometer): Activity {
  return getActivity(rIndex, lowerLimit, upperLimit);
}

/** The chance in a dark hour. */
export function getChance(activity: Activity | null, cloudPct: number | null): Chance {
  if (activity === 'low' || (cloudPct !== null && cloudPct >= OVERCAST_CLOUD_PCT)) return 'unlikely';
  if (activity === null) return 'unknown';
  if (cloudPct === null) return 'possible';
  if (cloudPct <= MAX_CLEAR_CLOUD_PCT) return activity === 'high' ? 'likely' : 'possible';
  return activity === 'high' ? 'possible' : 'unlikely';
}

function isDarkHour(hourStart: number, { lat, lon }: Coordinates): boolean {
  return getPosition(new Date(hourStart + HOUR_MS / 2), lat, lon).altitude <= DARK_SUN_ALTITUDE_DEG;
}

/** The hour of the next solar midnight that is dark. */
export function findNextDarkHour(place: Coordinates, now: number): number | undefined {
  const solarMidnight = Math.floor(now / DAY_MS) * DAY_MS - (place.lon / 360) * DAY_MS;
  return range(1, MAX_BRIGHT_SEASON_DAY_COUNT)
    .map((dayOffset) => floorToHour(solarMidnight + dayOffset * DAY_MS))
    .find((time) => time > now && isDarkHour(time, place));
}

/** Orders hours by chance, then by darkness, then by activity, then by Kp, then by the least cloud. */
export function compareHours(left: AuroraHour, right: AuroraHour): number {
  return (
    CHANCES.indexOf(left.chance) - CHANCES.indexOf(right.chance) ||
    Number(left.isDark) - Number(right.isDark) ||
    Number(left.activity !== 'low') - Number(right.activity !== 'low') ||
    (left.kp ?? 0) - (right.kp ?? 0) ||
    (right.cloudPct ?? 100) - (left.cloudPct ?? 100)
  );
}

function buildNight(hours: AuroraHour[]): AuroraNight[] {
  const bestHour = greatest(hours, compareHours);
  if (!bestHour) return [];
  const isNearBest = ({ chance, kp }: AuroraHour) =>
    chance === bestHour.chance && (kp ?? 0) >= (bestHour.kp ?? 0) - 1;
  const bestRange = findHourRanges(hours, isNearBest).find(({ end }) => end > bestHour.time);
  return bestRange ? [{ hours, bestHour, bestRange }] : [];
}

function findTonight(nights: readonly AuroraNight[], now: number, timeZone: string) {
  const [first, second] = nights.filter((night) => night.hours.some((hour) => hour.time < now + DAY_MS));
  const { hour } = getLocalTime(now, timeZone);
  const isMorning = hour >= MORNING_START_HOUR && hour < 12;
  return second && isMorning && first?.bestHour.chance === 'unlikely' ? second : first;
}

export function buildAuroraOutlook({
  place,
  kpIntervals,
  magnetometers,
  forecastHours,
  now,
}: AuroraInputs): AuroraOutlook {
  const thresholds = getKpThresholds(place);
  const magnetometer = sortByDistance(magnetometers, place).find(
    ({ distanceKm, measuredAt }) =>
      distanceKm <= MAX_STATION_DISTANCE_KM && now - measuredAt <= MAX_MEASUREMENT_AGE_MS,
  );

  function buildHour(hourIndex: number): AuroraHour {
    const time = floorToHour(now) + hourIndex * HOUR_MS;
    const interval = kpIntervals.find(({ time: start }) => start <= time && time < start + KP_INTERVAL_MS);
    const kp = interval ? Math.round(interval.kp) : null;
    const forecastActivity = kp === null ? null : getActivity(kp, thresholds.moderate, thresholds.high);
    const isMeasured = hourIndex === 0 && magnetometer !== undefined;
    const activity = isMeasured ? getMeasuredActivity(magnetometer) : forecastActivity;
    const cloudPct = forecastHours.find((hour) => hour.time === time)?.consensus?.cloudPct ?? null;
    const isDark = isDarkHour(time, place);
    const chance = isDark ? getChance(activity, cloudPct) : 'unlikely';
    return { time, isDark, kp, activity, isMeasured, cloudPct, chance };
  }

  const hours = range(OUTLOOK_HOUR_COUNT).map(buildHour);
  const nights = groups(
    hours.filter((hour) => hour.isDark),
    (hour) => getLocalDayNumber(hour.time - DAY_MS / 2, place.timeZone),
  ).flatMap(([, nightHours]) => buildNight(nightHours));
  const tonight = findTonight(nights, now, place.timeZone);
  // A night that includes the last hour may continue beyond the outlook.
  const laterNights = nights
    .slice(tonight ? nights.indexOf(tonight) + 1 : 0)
    .filter((night) => night.hours.every((hour) => hour.kp !== null && hour !== hours.at(-1)));
  return { thresholds, magnetometer, hours, tonight, laterNights };
}
