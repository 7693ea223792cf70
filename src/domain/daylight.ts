import { getPosition } from 'suncalc';

import type { Coordinates } from './coordinates';
import { HOUR_MS } from './time';

/** suncalc's altitude includes refraction, so the upper limb sets when the centre is about this low. */
const SUNSET_ALTITUDE_DEG = -0.35;

/** Whether the sun is up in the middle of the hour that starts at `hourStart`. */
export function isDaylightHour(hourStart: number, { lat, lon }: Coordinates): boolean {
  return getPosition(new Date(hourStart + HOUR_MS / 2), lat, lon).altitude > SUNSET_ALTITUDE_DEG;
}
