import { serializeCoordinates, type Coordinates } from '../../domain/coordinates';

/** The key of data that belongs to one position. Without `parts` it is the prefix of all such data. */
export function getPlaceQueryKey(coordinates: Coordinates, ...parts: (string | number)[]) {
  return ['place', serializeCoordinates(coordinates), ...parts] as const;
}

/** The key of data that is the same for every place, such as a station list. */
export function getSharedQueryKey(...parts: (string | number)[]) {
  return ['shared', ...parts] as const;
}
