import type { Ring } from '../polygon';
import finland from './finland.json';
import neighbours from './neighbours.json';

/** `serializedRing` is "lon,lat lon,lat …", as scripts/buildGeography.ts writes it. */
function parseRing(serializedRing: string): Ring {
  return serializedRing.split(' ').map((vertex) => {
    const [lon, lat] = vertex.split(',');
    return [Number(lon), Number(lat)];
  });
}

/** Finland and Åland, accurate to 2 km. */
export const FINLAND_RINGS = finland.map(parseRing);

/** Foreign land around Finland, accurate to 2 km within 70 km of it and to 6 km beyond. */
export const NEIGHBOUR_RINGS = neighbours.map(parseRing);
