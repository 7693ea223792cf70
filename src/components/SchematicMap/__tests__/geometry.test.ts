import { TAMPERE } from '../../../../dev/samplePlaces';
import { getSquareBounds } from '../../../domain/mercator';
import { layoutSymbols } from '../layoutSymbols';
import { clampCamera, createViewport, INITIAL_CAMERA } from '../viewport';

const SIZE = { width: 360, height: 336 };

function createTampereViewport(zoom = 1) {
  return createViewport(TAMPERE, 30, SIZE, { ...INITIAL_CAMERA, zoom });
}

describe('viewport', () => {
  test('puts the place in the middle', () => {
    expect(createTampereViewport().getPoint(TAMPERE)).toEqual({ x: 180, y: 168 });
  });

  test('draws Web Mercator bounds as a square with north up', () => {
    const { northEast } = getSquareBounds(TAMPERE, 30);
    expect(createTampereViewport().getPoint(northEast)).toEqual({
      x: expect.closeTo(330),
      y: expect.closeTo(18),
    });
  });

  test('limits panning to the area of the first view', () => {
    expect(clampCamera({ zoom: 2, offset: { x: 500, y: -500 } }, SIZE).offset).toEqual({ x: 90, y: -84 });
  });

  test('does not zoom out beyond the first view', () => {
    expect(clampCamera({ ...INITIAL_CAMERA, zoom: 0.5 }, SIZE).zoom).toBe(1);
  });
});

describe('layoutSymbols', () => {
  const neighbouringMarkers = [
    { lat: 61.52, lon: 23.85, priority: 1 },
    { lat: 61.52, lon: 23.9, priority: 2 },
  ];

  function getPrioritiesWithRoom(zoom: number) {
    return layoutSymbols(createTampereViewport(zoom), neighbouringMarkers, [], true)
      .placedMarkers.filter(({ hasRoom }) => hasRoom)
      .map(({ marker }) => marker.priority);
  }

  test('of two overlapping markers only the one with the higher priority has room', () => {
    expect(getPrioritiesWithRoom(1)).toEqual([2]);
  });

  test('zooming in gives both room', () => {
    expect(getPrioritiesWithRoom(4)).toEqual([2, 1]);
  });

  test('names the towns whose label fits in the view', () => {
    const names = layoutSymbols(createTampereViewport(), [], [], true).townLabels.map(({ text }) => text);
    expect(names).toEqual(['Tampere', 'Nokia', 'Ylöjärvi', 'Kangasala', 'Lempäälä', 'Valkeakoski']);
  });
});
