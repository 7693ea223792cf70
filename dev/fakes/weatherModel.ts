import { convertToRadians, type Coordinates } from '../../src/domain/coordinates';
import { clamp } from '../../src/domain/numbers';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';

/** A deterministic value in [-1, 1] for any `seed`. */
export function hashToUnit(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return 2 * (value - Math.floor(value)) - 1;
}

/** Smooth deterministic noise in [-1, 1] that changes over about `periodHours`. */
export function sampleNoise(time: number, periodHours: number, seed: number): number {
  const position = time / HOUR_MS / periodHours;
  const stepIndex = Math.floor(position);
  const weight = (1 - Math.cos((position - stepIndex) * Math.PI)) / 2;
  return (
    hashToUnit(stepIndex + seed * 7.31) * (1 - weight) + hashToUnit(stepIndex + 1 + seed * 7.31) * weight
  );
}

export function getPositionSeed({ lat, lon }: Coordinates): number {
  return Math.round(lat * 4) * 3 + Math.round(lon * 4);
}

/** 1 in the local midsummer, -1 in midwinter. */
function getSeasonFactor({ lat }: Coordinates, time: number): number {
  const dayOfYear = (time / DAY_MS) % 365.25;
  return Math.cos(((dayOfYear - 204) / 365.25) * 2 * Math.PI) * (lat < 0 ? -1 : 1);
}

/** The usual daily mean temperature for the latitude and season. */
export function getClimateTempC(coordinates: Coordinates, time: number): number {
  const latitude = Math.abs(coordinates.lat);
  return (
    41 * Math.cos(convertToRadians(latitude)) -
    14.5 +
    (0.5 + latitude * 0.185) * getSeasonFactor(coordinates, time)
  );
}

/** Believable weather at one time. Every fake derives its values from this, so the views agree. */
export function sampleWeather(coordinates: Coordinates, time: number) {
  const seed = getPositionSeed(coordinates);
  const dryness = Math.abs(Math.abs(coordinates.lat) - 30) < 12 ? 0.55 : 0;
  const cyclone = 0.75 * sampleNoise(time, 21, seed) + 0.4 * sampleNoise(time, 8, seed + 1) - dryness;
  const cloudPct = clamp(58 + 85 * cyclone, 0, 100);
  const solarHour = (time / HOUR_MS + coordinates.lon / 15) % 24;
  const diurnalFactor = Math.cos(((solarHour - 14.5) / 24) * 2 * Math.PI);
  const diurnalRangeC =
    (1.25 - cloudPct / 130) * (3.6 + 1.8 * getSeasonFactor(coordinates, time) + 3 * dryness);
  const precipMm = Math.max(0, (cyclone - 0.36) * 3.2 * (1 + 0.5 * sampleNoise(time, 2, seed + 2)));
  const windMs = clamp(
    3.8 + 3.2 * cyclone + 2.2 * sampleNoise(time, 13, seed + 3) + 0.6 * diurnalFactor + 2 * dryness,
    0.4,
    30,
  );
  const fogFactor =
    clamp((2.6 - windMs) / 1.2, 0, 1) * clamp(-diurnalFactor * 1.4, 0, 1) * (dryness > 0 ? 0 : 1);
  return {
    tempC:
      getClimateTempC(coordinates, time) +
      3.5 * sampleNoise(time, 55, seed + 4) +
      diurnalRangeC * diurnalFactor,
    precipMm,
    windMs,
    windDirectionDeg: (590 + 130 * sampleNoise(time, 26, seed + 5)) % 360,
    humidityPct: clamp(77 + 16 * cyclone - 11 * diurnalFactor + 25 * fogFactor, 15, 100),
    pressureHpa: 1012 - 11 * sampleNoise(time, 21, seed) + 7 * sampleNoise(time, 70, seed + 6),
    cloudPct,
    visibilityM: ((36_000 + 9000 * sampleNoise(time, 9, seed + 7)) / (1 + 5 * precipMm)) * 0.008 ** fogFactor,
  };
}
