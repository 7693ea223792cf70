import { roundTo } from './numbers';

export interface Coordinates {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371;

/** MET Norway refuses more than 4 decimals, and no provider needs more. */
const REQUEST_DECIMAL_COUNT = 4;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function roundCoordinates(
  { lat, lon }: Coordinates,
  decimalCount = REQUEST_DECIMAL_COUNT,
): Coordinates {
  return { lat: roundTo(lat, decimalCount), lon: roundTo(lon, decimalCount) };
}

/** "lat,lon" with at most 4 decimals. */
export function serializeCoordinates(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export type WithDistance<Item> = Item & { distanceKm: number };

/** Nearest first. */
export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): WithDistance<Item>[] {
  return items
    .map((item) => ({ ...item, distanceKm: computeDistanceKm(origin, item) }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}
