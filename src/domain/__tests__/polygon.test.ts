import { getDistanceToRingKm, isInsideRing, type Ring } from '../polygon';

const L_SHAPE: Ring = [
  [24, 60],
  [26, 60],
  [26, 61],
  [25, 61],
  [25, 62],
  [24, 62],
];

describe('isInsideRing', () => {
  it.each([
    ['an interior point', 60.5, 25.5, true],
    ['a point in the concave corner', 61.5, 25.5, false],
    ['a point west of the ring', 60.5, 23, false],
    ['an interior point at the latitude of a vertex', 61, 24.5, true],
  ])('classifies %s', (_name, lat, lon, expected) => {
    expect(isInsideRing({ lat, lon }, L_SHAPE)).toBe(expected);
  });

  it('accepts a ring that repeats its first vertex', () => {
    expect(isInsideRing({ lat: 60.5, lon: 24.5 }, [...L_SHAPE, [24, 60]])).toBe(true);
  });
});

describe('getDistanceToRingKm', () => {
  it('is 0 inside the ring', () => {
    expect(getDistanceToRingKm({ lat: 60.5, lon: 24.5 }, L_SHAPE)).toBe(0);
  });

  it('measures to the nearest edge between its vertices', () => {
    expect(getDistanceToRingKm({ lat: 59.9, lon: 25 }, L_SHAPE)).toBeCloseTo(11.1, 1);
  });

  it('scales longitude by the cosine of the latitude', () => {
    expect(getDistanceToRingKm({ lat: 60, lon: 27 }, L_SHAPE)).toBeCloseTo(55.6, 1);
  });

  it('measures to a ring of one vertex', () => {
    expect(getDistanceToRingKm({ lat: 59, lon: 24 }, [[24, 60]])).toBeCloseTo(111.2, 1);
  });
});
