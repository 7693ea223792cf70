import type { Bounds } from './mercator';
import { MINUTE_MS } from './time';

export const RADAR_STEP_MS = 5 * MINUTE_MS;
/** Half the side of a frame. It exceeds the visible part of every radar map before the user pans. */
export const RADAR_FRAME_RADIUS_KM = 240;

const FRAME_COUNT = 25;
/** A frame is normally published 5 to 10 minutes after its time. */
const MAX_CURRENT_AGE_MS = 30 * MINUTE_MS;

/** The stops of FMI's `radar_rainrate_logaritmic` style, in mm/h. */
export const RAIN_RATE_STOPS = [
  { rate: 0.05, color: '#83C6D4' },
  { rate: 0.1, color: '#6AADAB' },
  { rate: 0.25, color: '#498779' },
  { rate: 0.5, color: '#2C6151' },
  { rate: 1, color: '#FFFF87' },
  { rate: 2.5, color: '#FFDB29' },
  { rate: 5, color: '#FF9900' },
  { rate: 7.5, color: '#FF0000' },
  { rate: 10, color: '#D90000' },
  { rate: 15, color: '#B50043' },
  { rate: 20, color: '#96008C' },
  { rate: 40, color: '#FF00EE' },
] as const;

/** A picture in the Web Mercator projection that fills `bounds`. */
export interface MapImage {
  uri: string;
  bounds: Bounds;
}

export interface RadarFrame {
  time: number;
  /** `null` when the provider has no image for `time`. */
  image: MapImage | null;
}

/** Two hours in 5-minute steps, oldest first. */
export function getFrameTimes(newestTime: number): number[] {
  return Array.from(
    { length: FRAME_COUNT },
    (_, index) => newestTime - (FRAME_COUNT - 1 - index) * RADAR_STEP_MS,
  );
}

export function isRadarOutdated(newestTime: number, now: number): boolean {
  return now - newestTime > MAX_CURRENT_AGE_MS;
}
