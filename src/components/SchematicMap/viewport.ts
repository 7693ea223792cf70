import type { Coordinates } from '../../domain/coordinates';
import { getMercatorMetresPerKm, projectToMercator } from '../../domain/mercator';
import { clamp } from '../../domain/numbers';

const MAX_ZOOM = 8;
const VIEW_MARGIN_FACTOR = 1.12;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface Camera {
  /** 1 is the whole map. */
  zoom: number;
  /** The offset of the view's middle from the place, in points at zoom 1. */
  offset: Point;
}

export const INITIAL_CAMERA: Camera = { zoom: 1, offset: { x: 0, y: 0 } };

export type Viewport = ReturnType<typeof createViewport>;

/** Returns a Web Mercator projection to kilometres east and south of `center`. */
export function createLocalProjection(center: Coordinates): (position: Coordinates) => Point {
  const origin = projectToMercator(center);
  const metresPerKm = getMercatorMetresPerKm(center);
  return (position) => {
    const { x, y } = projectToMercator(position);
    return { x: (x - origin.x) / metresPerKm, y: (origin.y - y) / metresPerKm };
  };
}

/** Keeps the view inside the area that zoom 1 shows, so it never leaves the stations or the radar image. */
export function clampCamera({ zoom, offset }: Camera, { width, height }: Size): Camera {
  const clampedZoom = clamp(zoom, 1, MAX_ZOOM);
  const fraction = (1 - 1 / clampedZoom) / 2;
  return {
    zoom: clampedZoom,
    offset: {
      x: clamp(offset.x, -width * fraction, width * fraction),
      y: clamp(offset.y, -height * fraction, height * fraction),
    },
  };
}

/** At zoom 1, a circle of `radiusKm` around `center` fits the shorter side of `size`. */
export function createViewport(center: Coordinates, radiusKm: number, size: Size, { zoom, offset }: Camera) {
  const project = createLocalProjection(center);
  const pointsPerKm = (zoom * Math.min(size.width, size.height)) / (2 * radiusKm * VIEW_MARGIN_FACTOR);
  const placePoint = { x: size.width / 2 - offset.x * zoom, y: size.height / 2 - offset.y * zoom };
  return {
    ...size,
    pointsPerKm,
    placePoint,
    getPoint(position: Coordinates): Point {
      const { x, y } = project(position);
      return { x: placePoint.x + x * pointsPerKm, y: placePoint.y + y * pointsPerKm };
    },
  };
}
