import { computeDistanceKm } from '../coordinates';
import { getSquareBounds, projectToMercator, unprojectFromMercator } from '../mercator';

test('projects the corner of the radar composite to its EPSG:3857 coordinates', () => {
  const { x, y } = projectToMercator({ lat: 70.8, lon: 34.8 });
  expect([Math.round(x), Math.round(y)]).toEqual([3_873_918, 11_334_232]);
});

test('unprojecting reverses projecting', () => {
  const position = unprojectFromMercator(projectToMercator({ lat: 61.5, lon: 23.8 }));
  expect(position).toEqual({ lat: expect.closeTo(61.5, 8), lon: expect.closeTo(23.8, 8) });
});

test('square bounds extend the radius on the ground', () => {
  const center = { lat: 61.5, lon: 23.8 };
  const { northEast } = getSquareBounds(center, 30);
  expect(computeDistanceKm(center, { lat: center.lat, lon: northEast.lon })).toBeCloseTo(30, 0);
});
