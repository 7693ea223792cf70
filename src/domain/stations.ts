import { sortByDistance, type Coordinates, type WithDistance } from './coordinates';
import { getLocalTime } from './time';

export const FINLAND_TIME_ZONE = 'Europe/Helsinki';

export interface Measurement {
  time: number;
  value: number;
}

/** The newest measurement of one quantity at one station. */
export interface StationReading extends Coordinates, Measurement {
  name: string;
  /** The provider states only the date of the measurement. */
  isDaily?: boolean;
  /** The value is a model's, and the position is a point of its grid. */
  isForecast?: boolean;
  /** Oldest first. Absent when it was not requested or did not load. */
  history?: Measurement[];
}

export type NearbyReading = WithDistance<StationReading>;

/** The readings that are at most `maxAgeMs` old, nearest first. */
export function selectCurrentReadings<Reading extends StationReading>(
  readings: readonly Reading[],
  origin: Coordinates,
  now: number,
  maxAgeMs: number,
): WithDistance<Reading>[] {
  return sortByDistance(
    readings.filter(({ time }) => now - time <= maxAgeMs),
    origin,
  );
}

/** November to May: the months in which ice can be the reason that a buoy or a lake site is silent. */
export function isIceSeason(time: number): boolean {
  const { monthIndex } = getLocalTime(time, FINLAND_TIME_ZONE);
  return monthIndex >= 10 || monthIndex <= 4;
}
