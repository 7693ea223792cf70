import { convertToRadians, type Coordinates } from './coordinates';

/** The sphere of EPSG:3857. */
const SPHERE_RADIUS_M = 6_378_137;

/** Web Mercator metres; `y` grows northwards. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

export function projectToMercator({ lat, lon }: Coordinates): MercatorPoint {
  return {
    x: SPHERE_RADIUS_M * convertToRadians(lon),
    y: SPHERE_RADIUS_M * Math.asinh(Math.tan(convertToRadians(lat))),
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Coordinates {
  const radiansPerDegree = convertToRadians(1);
  return {
    lat: Math.atan(Math.sinh(y / SPHERE_RADIUS_M)) / radiansPerDegree,
    lon: x / SPHERE_RADIUS_M / radiansPerDegree,
  };
}

/** The length in Web Mercator metres of one kilometre on the ground at `position`. */
export function getMercatorMetresPerKm(position: Coordinates): number {
  return 1000 / Math.cos(convertToRadians(position.lat));
}

/** The square on a Web Mercator map that extends `radiusKm` from `center` to each side. */
export function getSquareBounds(center: Coordinates, radiusKm: number): Bounds {
  const { x, y } = projectToMercator(center);
  const radius = radiusKm * getMercatorMetresPerKm(center);
  return {
    southWest: unprojectFromMercator({ x: x - radius, y: y - radius }),
    northEast: unprojectFromMercator({ x: x + radius, y: y + radius }),
  };
}
