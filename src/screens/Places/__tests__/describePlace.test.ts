import { MARIEHAMN, OSLO, TAMPERE } from '../../../../dev/samplePlaces';
import { createTestLocalizer } from '../../../../test/support/createTestLocalizer';
import { parseSearchInput } from '../../../domain/searchInput';
import { describePlace, formatCoordinates } from '../describePlace';

const localizer = createTestLocalizer();

test('a region that repeats the name is omitted', () => {
  expect(describePlace(OSLO, [OSLO], localizer)).toBe('Norway');
});

test('a place without a region or country shows its coordinates', () => {
  expect(describePlace(MARIEHAMN, [MARIEHAMN], localizer)).toBe('60.0973° N 19.9348° E');
});

test('a namesake in another region needs no coordinates', () => {
  expect(describePlace(TAMPERE, [TAMPERE, { ...OSLO, name: 'Tampere' }], localizer)).toBe(
    'Pirkanmaa, Finland',
  );
});

test('Finnish coordinates have decimal commas and can be typed back', () => {
  const coordinates = { lat: -33.87, lon: -70.5 };
  const text = formatCoordinates(coordinates, createTestLocalizer({ language: 'fi' }));

  expect(text).toBe('33,87° S 70,50° W');
  expect(parseSearchInput(text)).toEqual({ kind: 'coordinates', coordinates });
});
