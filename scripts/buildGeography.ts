// Writes src/domain/geography/ from Natural Earth 1:10m (public domain), as packaged in world-atlas.
import { readFileSync, writeFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { roundTo } from '../src/domain/numbers';
import { getDistanceToRingKm, type Ring } from '../src/domain/polygon';

type Vertex = Ring[number];

const OUTPUT_DIRECTORY = 'src/domain/geography';
/** ISO 3166-1 numeric: Finland and Åland. */
const FINLAND_IDS = ['246', '248'];
/** Sweden, Norway, Estonia, Latvia and Russia. */
const NEIGHBOUR_IDS = ['752', '578', '233', '428', '643'];
/** Holds the widest map around any place in Finland. */
const BOUNDS = { west: 14, south: 56.5, east: 37, north: 72 };
const NEAR_TOLERANCE_KM = 2;
/** Foreign land beyond the sea rule's reach is only a backdrop, so it needs less detail. */
const FAR_TOLERANCE_KM = 6;
const NEAR_DISTANCE_KM = 70;

const topology: Topology<{ countries: GeometryCollection }> = JSON.parse(
  readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
);

function readOuterRings(countryIds: string[]): Ring[] {
  return feature(topology, topology.objects.countries)
    .features.filter(({ id }) => countryIds.includes(String(id)))
    .flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates : []))
    .map(([outerRing = []]) =>
      // Russia's ring crosses the antimeridian.
      outerRing.map(([lon = 0, lat = 0]): Vertex => [lon < -160 ? lon + 360 : lon, lat]),
    );
}

/** One Sutherland-Hodgman step. `getMargin` is positive on the side to keep. */
function clipToHalfPlane(ring: Ring, getMargin: (vertex: Vertex) => number): Ring {
  return ring.flatMap((end, index) => {
    const start = ring.at(index - 1) ?? end;
    const fraction = getMargin(start) / (getMargin(start) - getMargin(end));
    const crossing: Vertex = [
      start[0] + fraction * (end[0] - start[0]),
      start[1] + fraction * (end[1] - start[1]),
    ];
    const isEndKept = getMargin(end) >= 0;
    return [...(getMargin(start) >= 0 === isEndKept ? [] : [crossing]), ...(isEndKept ? [end] : [])];
  });
}

function clipToBounds(ring: Ring): Ring {
  const margins: ((vertex: Vertex) => number)[] = [
    ([lon]) => lon - BOUNDS.west,
    ([lon]) => BOUNDS.east - lon,
    ([, lat]) => lat - BOUNDS.south,
    ([, lat]) => BOUNDS.north - lat,
  ];
  return margins.reduce(clipToHalfPlane, ring);
}

/** Douglas-Peucker. */
function simplifyLine(line: Ring, getToleranceKm: (vertex: Vertex) => number): Ring {
  const chord = line.filter((_, index) => index === 0 || index === line.length - 1);
  const errors = line.map(
    (vertex) => getDistanceToRingKm({ lon: vertex[0], lat: vertex[1] }, chord) / getToleranceKm(vertex),
  );
  const splitIndex = errors.indexOf(Math.max(...errors));
  if (errors.every((error) => error <= 1)) return chord;
  return [
    ...simplifyLine(line.slice(0, splitIndex + 1), getToleranceKm).slice(0, -1),
    ...simplifyLine(line.slice(splitIndex), getToleranceKm),
  ];
}

/** Each ring becomes "lon,lat lon,lat …": one string costs far less bytecode than nested arrays. */
function writeRings(name: string, rings: Ring[]) {
  const serializedRings = rings.map((ring) =>
    ring.map((vertex) => vertex.map((degrees) => roundTo(degrees, 2)).join()).join(' '),
  );
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.json`, `${JSON.stringify(serializedRings)}\n`);
}

// An islet that collapses to a point stays: the sea rule measures from it.
const finland = readOuterRings(FINLAND_IDS).map((ring) => simplifyLine(ring, () => NEAR_TOLERANCE_KM));

const toleranceCache = new Map<Vertex, number>();
function getNeighbourToleranceKm(vertex: Vertex): number {
  const point = { lon: vertex[0], lat: vertex[1] };
  const toleranceKm =
    toleranceCache.get(vertex) ??
    (finland.some((ring) => getDistanceToRingKm(point, ring) <= NEAR_DISTANCE_KM)
      ? NEAR_TOLERANCE_KM
      : FAR_TOLERANCE_KM);
  toleranceCache.set(vertex, toleranceKm);
  return toleranceKm;
}

const neighbours = readOuterRings(NEIGHBOUR_IDS)
  .map((ring) => simplifyLine(clipToBounds(ring), getNeighbourToleranceKm))
  .filter((ring) => ring.length >= 4);

writeRings('finland', finland);
writeRings('neighbours', neighbours);
