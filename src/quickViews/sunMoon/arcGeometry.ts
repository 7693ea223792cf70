import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { buildLinePath, type ChartScales } from '../../components/TimeChart/chartGeometry';
import { convertToRadians } from '../../domain/coordinates';
import { getSunAltitudeDeg, type Observer, type SunDay } from '../../domain/sun';
import type { TimeRange } from '../../domain/time';

const ARC_SEGMENT_COUNT = 24;
/** A lower noon altitude draws a flatter arc. */
const FULL_HEIGHT_ALTITUDE_DEG = 28;
/** Keeps a sun that barely rises visible as an arc. */
const MIN_NOON_ALTITUDE_DEG = 0.5;

/** `getY` takes an altitude in degrees and is linear in its sine, so a tropical noon is not a sharp peak. */
export function createArcScales(day: SunDay, width: number, horizonY: number, topY: number): ChartScales {
  const noonAltitudeDeg = Math.max(MIN_NOON_ALTITUDE_DEG, day.noonAltitudeDeg);
  const arcHeight = (horizonY - topY) * Math.sqrt(Math.min(1, noonAltitudeDeg / FULL_HEIGHT_ALTITUDE_DEG));
  const computeSine = (altitudeDeg: number) => Math.sin(convertToRadians(altitudeDeg));
  const sineScale = scaleLinear([0, computeSine(noonAltitudeDeg)], [horizonY, horizonY - arcHeight]).clamp(
    true,
  );
  return {
    getX: scaleLinear([day.start, day.end], [0, width]).clamp(true),
    getY: (altitudeDeg) => sineScale(computeSine(altitudeDeg)),
  };
}

export function buildArcPath(observer: Observer, { start, end }: TimeRange, scales: ChartScales): string {
  const points = range(ARC_SEGMENT_COUNT + 1).map((pointIndex) => {
    const time = start + ((end - start) * pointIndex) / ARC_SEGMENT_COUNT;
    return { time, value: getSunAltitudeDeg(observer, time) };
  });
  return buildLinePath(points, scales);
}
