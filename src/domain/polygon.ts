import { convertToRadians, EARTH_RADIUS_KM, type Coordinates } from './coordinates';
import { clamp } from './numbers';

/** The last vertex connects to the first, whether or not it repeats it. */
export type Ring = readonly (readonly [lon: number, lat: number])[];

const KM_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_KM;

interface Offset {
  x: number;
  y: number;
}

type Edge = readonly [start: Offset, end: Offset];

/** The edges in kilometres east and north of `origin`, by the equirectangular projection. */
function getEdges(origin: Coordinates, ring: Ring): Edge[] {
  const kmPerDegreeEast = KM_PER_DEGREE * Math.cos(convertToRadians(origin.lat));
  const vertices = ring.map(([lon, lat]) => ({
    x: (lon - origin.lon) * kmPerDegreeEast,
    y: (lat - origin.lat) * KM_PER_DEGREE,
  }));
  return vertices.map((end, index) => [vertices.at(index - 1) ?? end, end]);
}

function crossesEastwardRay([start, end]: Edge): boolean {
  if (start.y > 0 === end.y > 0) return false;
  return start.x - (start.y * (end.x - start.x)) / (end.y - start.y) > 0;
}

function getDistanceToOrigin([start, end]: Edge): number {
  const width = end.x - start.x;
  const height = end.y - start.y;
  const squaredLength = width ** 2 + height ** 2;
  const fraction =
    squaredLength === 0 ? 0 : clamp(-(start.x * width + start.y * height) / squaredLength, 0, 1);
  return Math.hypot(start.x + fraction * width, start.y + fraction * height);
}

/** Even-odd ray casting. `ring` must not cross the antimeridian. */
export function isInsideRing(point: Coordinates, ring: Ring): boolean {
  return getEdges(point, ring).filter(crossesEastwardRay).length % 2 === 1;
}

/** 0 inside `ring`, otherwise the distance to its nearest edge. Infinity for an empty ring. */
export function getDistanceToRingKm(point: Coordinates, ring: Ring): number {
  if (isInsideRing(point, ring)) return 0;
  return getEdges(point, ring).reduce(
    (minimum, edge) => Math.min(minimum, getDistanceToOrigin(edge)),
    Infinity,
  );
}
