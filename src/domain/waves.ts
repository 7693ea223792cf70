import { sortByDistance, type Coordinates } from './coordinates';
import type { Measurement, StationReading } from './stations';

/** `value` is the significant wave height in metres. */
export interface WaveState extends Measurement {
  periodS: number | null;
  /** The direction that the waves come from. */
  directionDeg: number | null;
}

export type BuoyReading = StationReading & WaveState;

/** The hourly forecast of one sea point. `hours` is empty when the model has no values. */
export interface WaveForecast extends Coordinates {
  hours: WaveState[];
}

/** FMI's wave buoys. A lifted buoy is absent from the observations, but the model covers its site. */
export const BUOY_SITES = [
  { name: 'Pohjois-Itämeri', lat: 59.2482, lon: 20.9983 },
  { name: 'Suomenlahti', lat: 59.965, lon: 25.235 },
  { name: 'Helsinki Suomenlinna', lat: 60.1233, lon: 24.9728 },
  { name: 'Loviisa Orrengrund', lat: 60.2333, lon: 26.3916 },
  { name: 'Selkämeri', lat: 61.8001, lon: 20.2327 },
  { name: 'Perämeri', lat: 64.6841, lon: 23.238 },
] as const;

export function findNearestBuoySite(origin: Coordinates): Coordinates {
  const [{ lat, lon } = BUOY_SITES[0]] = sortByDistance(BUOY_SITES, origin);
  return { lat, lon };
}
