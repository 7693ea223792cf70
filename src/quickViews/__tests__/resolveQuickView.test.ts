import { MALAGA, TAMPERE } from '../../../dev/samplePlaces';
import { resolveQuickView } from '../resolveQuickView';

const PRESSURE = { id: 'pressure', region: 'worldwide' } as const;
const RADAR = { id: 'radar', region: 'finland' } as const;

test('a place shows its saved view', () => {
  expect(resolveQuickView({ ...TAMPERE, quickViewId: 'radar' }, [PRESSURE, RADAR])).toBe(RADAR);
});

test('a disabled view falls back to the first enabled one', () => {
  expect(resolveQuickView({ ...TAMPERE, quickViewId: 'wind' }, [PRESSURE, RADAR])).toBe(PRESSURE);
});

test('a view outside its region falls back to the first available one', () => {
  expect(resolveQuickView({ ...MALAGA, quickViewId: 'radar' }, [RADAR, PRESSURE])).toBe(PRESSURE);
});

test('there is no view when every enabled one is outside its region', () => {
  expect(resolveQuickView(MALAGA, [RADAR])).toBeUndefined();
});
