import type { Coordinates } from '../../domain/coordinates';
import type { Ring } from '../../domain/polygon';
import { createLocalProjection, type Point } from './viewport';

/** Rounding hides the spikes of the simplified coastline. */
const CORNER_RADIUS_KM = 4;

function serializePoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Where the curve around `vertex` meets the edge to `neighbour`. */
function getCornerEnd(vertex: Point, neighbour: Point = vertex): string {
  const deltaX = neighbour.x - vertex.x;
  const deltaY = neighbour.y - vertex.y;
  const fraction = Math.min(0.5, CORNER_RADIUS_KM / Math.hypot(deltaX, deltaY));
  return serializePoint({ x: vertex.x + fraction * deltaX, y: vertex.y + fraction * deltaY });
}

function buildRoundedPolygon(vertices: Point[]): string {
  const corners = vertices.map((vertex, index) => {
    const start = getCornerEnd(vertex, vertices.at(index - 1));
    const end = getCornerEnd(vertex, vertices[(index + 1) % vertices.length]);
    return `${start}Q${serializePoint(vertex)} ${end}`;
  });
  return `M${corners.join('L')}Z`;
}

/** An SVG path in kilometres from `center`, so panning and zooming only change its transform. */
export function buildLandPath(rings: readonly Ring[], center: Coordinates): string {
  const project = createLocalProjection(center);
  return rings
    .filter((ring) => ring.length > 3)
    .map((ring) => buildRoundedPolygon(ring.map(([lon, lat]) => project({ lon, lat }))))
    .join('');
}
