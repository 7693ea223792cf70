import fc from 'fast-check';

import { parseSearchInput } from '../searchInput';

test.each([
  ['59.78, 21.37', 59.78, 21.37],
  ['59.78,21.37', 59.78, 21.37],
  ['59,78 21,37', 59.78, 21.37],
  ['59,78, 21,37', 59.78, 21.37],
  ['59,78;21,37', 59.78, 21.37],
  [' (59.78, 21.37) ', 59.78, 21.37],
  ['60 25', 60, 25],
  ['59.78° N, 21.37° E', 59.78, 21.37],
  ['59.78n21.37e', 59.78, 21.37],
  ['N 59,78 E 21,37', 59.78, 21.37],
  ['21.37E 59.78N', 59.78, 21.37],
  ['33.87 S 70.5 W', -33.87, -70.5],
  ['−33.87 -70.5', -33.87, -70.5],
  ['59°46\'48"N 21°22\'12"E', 59.78, 21.37],
  ['59°46’48”N 21°22’12”E', 59.78, 21.37],
  ["N59°46,8' E021°22,2'", 59.78, 21.37],
  ["-0°30' 10°", -0.5, 10],
  ['61.497812, 23.761034', 61.4978, 23.761],
  ['-90 180', -90, 180],
  ['\u200e59.78, \u200e21.37', 59.78, 21.37],
  ['59 46.8 N 21 22.2 E', 59.78, 21.37],
  ['N 59°46,8 E 21°22,2', 59.78, 21.37],
  ['https://www.google.com/maps/place/Ut%C3%B6/@59.7800123,21.3700456,14.5z/data=!3m1!4b1', 59.78, 21.37],
  ['https://maps.apple.com/?ll=-33.87%2C-70.5&q=Pin', -33.87, -70.5],
  ['https://www.openstreetmap.org/#map=12/59.78/21.37', 59.78, 21.37],
  ['geo:59.78,21.37?z=12', 59.78, 21.37],
])('%s is read as %d, %d', (text, lat, lon) => {
  expect(parseSearchInput(text)).toEqual({ kind: 'coordinates', coordinates: { lat, lon } });
});

test.each(['90.1, 20', '60, -180.1', "59°60' 21°", '59 N 21 S', '59 E 21 W'])(
  '%s is out of range',
  (text) => {
    expect(parseSearchInput(text)).toEqual({ kind: 'outOfRange' });
  },
);

test.each(['Nuuk', 'Ii', '33100', '59,78', 'Route 66', 'New Delhi'])('%s is a name', (query) => {
  expect(parseSearchInput(query)).toEqual({ kind: 'name', query });
});

test('a name loses its surrounding and repeated spaces', () => {
  expect(parseSearchInput('  New \n York ')).toEqual({ kind: 'name', query: 'New York' });
});

test.each([
  ['   ', 'empty'],
  ['T', 'tooShort'],
  ['a'.repeat(60), 'name'],
  ['a'.repeat(61), 'tooLong'],
])('%j is %s', (text, kind) => {
  expect(parseSearchInput(text).kind).toBe(kind);
});

test('5,000 digits are too long', () => {
  expect(parseSearchInput('1'.repeat(5000)).kind).toBe('tooLong');
});

test('no text gives coordinates outside the globe', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159 ,.-°\'"NSEW') });
  const property = fc.property(textArbitrary, (text) => {
    const input = parseSearchInput(text);
    if (input.kind !== 'coordinates') return true;
    return Math.abs(input.coordinates.lat) <= 90 && Math.abs(input.coordinates.lon) <= 180;
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
