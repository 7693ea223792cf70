import type { Coordinates } from './coordinates';
import { HOUR_MS } from './time';

export const KP_INTERVAL_MS = 3 * HOUR_MS;

/** The planetary K index, from 0 to 9 in thirds, of the three hours that start at `time`. */
export interface KpInterval {
  time: number;
  kp: number;
}

/** A magnetometer's latest R-index, FMI's measure of auroral activity. */
export interface Magnetometer extends Coordinates {
  name: string;
  measuredAt: number;
  rIndex: number;
  /** From this R-index, dim auroras are possible near the station. */
  lowerLimit: number;
  /** From this R-index, auroras are very likely near the station. */
  upperLimit: number;
}
