import type { Coordinates } from '../../domain/coordinates';
import type { RadarFrame } from '../../domain/radar';

export interface RadarClient {
  fetchNewestFrameTime(): Promise<number>;
  /** The square around `center`, with its image as a data URI. Too large to store on the phone. */
  fetchFrame(center: Coordinates, time: number, signal?: AbortSignal): Promise<RadarFrame>;
}
