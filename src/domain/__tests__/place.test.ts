import { SAMPLE_PLACES, TAMPERE } from '../../../dev/samplePlaces';
import { createPlace, getAddRefusal, getNameError, normalizeName } from '../place';

test('a position within 250 m of a saved place is a duplicate', () => {
  expect(getAddRefusal([TAMPERE], { lat: 61.5, lon: 23.79 })).toEqual({
    reason: 'duplicate',
    savedPlace: TAMPERE,
  });
});

test('a position 1 km from a saved place is accepted', () => {
  expect(getAddRefusal([TAMPERE], { lat: 61.51, lon: 23.79 })).toBeNull();
});

test('the 20th place is accepted and the 21st is refused', () => {
  expect(getAddRefusal(SAMPLE_PLACES.slice(1), { lat: 0, lon: 0 })).toBeNull();
  expect(getAddRefusal(SAMPLE_PLACES, { lat: 0, lon: 0 })).toEqual({ reason: 'limit' });
});

test('a name loses control characters and direction overrides', () => {
  expect(normalizeName('\u202eSummer\0\ncottage\u200b')).toBe('Summer cottage');
});

test('the name limit counts code points', () => {
  expect(getNameError('🏠'.repeat(60))).toBeNull();
  expect(getNameError('🏠'.repeat(61))).toBe('tooLong');
});

test('a name from the geocoder is cut to 60 characters', () => {
  expect(createPlace('id', { ...TAMPERE, name: 'a'.repeat(80) }, 0).name).toHaveLength(60);
});
