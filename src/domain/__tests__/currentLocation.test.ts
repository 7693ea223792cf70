import { HELSINKI } from '../../../dev/samplePlaces';
import { buildCurrentLocation, isPositionDue, needsAddressLookup, selectPosition } from '../currentLocation';
import { MINUTE_MS } from '../time';

const position = { lat: 60.17, lon: 24.94 };
const previous = { ...HELSINKI, ...position, id: 'current', isCurrentLocation: true, quickViewId: 'frost' };

function moveWithoutAddress(lat: number) {
  const fix = { position: { lat, lon: 24.94 }, address: null, timeZone: 'Europe/Helsinki' };
  return buildCurrentLocation(previous, fix, 0);
}

test.each([
  [14, false],
  [15, true],
  [-1, true],
])('%d minutes after a fix, isPositionDue is %s', (minuteCount, expected) => {
  expect(isPositionDue(0, minuteCount * MINUTE_MS)).toBe(expected);
});

test('a position is rounded to 2 decimals', () => {
  expect(selectPosition(null, { lat: 61.497812, lon: 23.761034 })).toEqual({ lat: 61.5, lon: 23.76 });
});

test('a move of 1 km keeps the previous position', () => {
  expect(selectPosition(previous, { lat: 60.18, lon: 24.94 })).toEqual(position);
});

test('a move of over 2 km is adopted', () => {
  expect(selectPosition(previous, { lat: 60.19, lon: 24.94 })).toEqual({ lat: 60.19, lon: 24.94 });
});

test('an unchanged position is looked up again only while its country is unknown', () => {
  expect(needsAddressLookup(previous, position)).toBe(false);
  expect(needsAddressLookup({ ...previous, countryCode: '' }, position)).toBe(true);
});

test('a failed lookup within 10 km keeps the address', () => {
  expect(moveWithoutAddress(60.22)).toMatchObject({ name: 'Helsinki', countryCode: 'FI', lat: 60.22 });
});

test('a failed lookup beyond 10 km leaves the country empty', () => {
  expect(moveWithoutAddress(59.85)).toMatchObject({ name: '59.85°, 24.94°', countryCode: '' });
});

test('the quick view follows a move', () => {
  expect(moveWithoutAddress(59.85).quickViewId).toBe('frost');
});
