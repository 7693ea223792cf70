import type { Coordinates } from '../../src/domain/coordinates';
import { getSquareBounds } from '../../src/domain/mercator';
import { RADAR_FRAME_RADIUS_KM, RADAR_STEP_MS, RAIN_RATE_STOPS } from '../../src/domain/radar';
import { HOUR_MS } from '../../src/domain/time';
import type { RadarClient } from '../../src/services/interfaces/RadarClient';
import type { Scenario } from '../scenarios';
import { encodePngDataUri } from './encodePng';
import { simulateProviderRequest } from './simulateRequest';
import { getPositionSeed, hashToUnit, sampleWeather } from './weatherModel';

const FRAME_SIZE_PX = 250;
const KM_PER_PIXEL = (2 * RADAR_FRAME_RADIUS_KM) / FRAME_SIZE_PX;
const DRIFT_KM_PER_HOUR = 38;
const LATTICE_SIZE = 64;
const LATTICE = Array.from({ length: LATTICE_SIZE ** 2 }, (_, index) => hashToUnit(index + 1));

// Jest resolves a global slowly, and a frame needs these functions half a million times.
const { floor, max, min } = Math;

function readLattice(column: number, row: number): number {
  return LATTICE[(row & (LATTICE_SIZE - 1)) * LATTICE_SIZE + (column & (LATTICE_SIZE - 1))] ?? 0;
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

/** Smooth value noise in [-1, 1]. */
function samplePlaneNoise(x: number, y: number): number {
  const column = floor(x);
  const row = floor(y);
  return interpolate(
    interpolate(readLattice(column, row), readLattice(column + 1, row), x - column),
    interpolate(readLattice(column, row + 1), readLattice(column + 1, row + 1), x - column),
    y - row,
  );
}

/** Bands of showers that drift north-east. The place itself is wet only when its forecast is. */
function drawFrame(center: Coordinates, time: number): string {
  const driftKm = (time / HOUR_MS) * DRIFT_KM_PER_HOUR + getPositionSeed(center) * 50;
  function sampleIntensity(eastKm: number, northKm: number): number {
    const along = 0.8 * eastKm + 0.6 * northKm - driftKm;
    const across = 0.8 * northKm - 0.6 * eastKm;
    return (
      0.62 * samplePlaneNoise(along / 62, across / 150) +
      0.33 * samplePlaneNoise(along / 23, across / 34) +
      0.17 * samplePlaneNoise((along + driftKm / 9) / 9, across / 11) +
      0.08 * samplePlaneNoise(along / 4, across / 4) -
      0.14
    );
  }

  const { precipMm } = sampleWeather(center, time);
  const intensityAtPlace = sampleIntensity(0, 0);
  const correction =
    precipMm > 0.1 ? 0.25 + 0.15 * precipMm - intensityAtPlace : min(0, -0.1 - intensityAtPlace);
  const colors = RAIN_RATE_STOPS.slice(0, 8).map(({ color }) => color);

  return encodePngDataUri(FRAME_SIZE_PX, colors, (column, row) => {
    const eastKm = column * KM_PER_PIXEL - RADAR_FRAME_RADIUS_KM;
    const northKm = RADAR_FRAME_RADIUS_KM - row * KM_PER_PIXEL;
    const intensity =
      sampleIntensity(eastKm, northKm) + correction / (1 + (eastKm ** 2 + northKm ** 2) / 900);
    return max(-1, min(floor(intensity * 9), colors.length - 1));
  });
}

export function createFakeRadarClient(scenario: Scenario): RadarClient {
  return {
    fetchNewestFrameTime: () =>
      simulateProviderRequest(scenario, () => (floor(Date.now() / RADAR_STEP_MS) - 1) * RADAR_STEP_MS),
    fetchFrame: (center, time) =>
      simulateProviderRequest(scenario, () => ({
        time,
        image: { uri: drawFrame(center, time), bounds: getSquareBounds(center, RADAR_FRAME_RADIUS_KM) },
      })),
  };
}
