import { createTranslator } from '../translator';

const translate = createTranslator('en');

test('selects the plural form by count', () => {
  expect([1, 2].map((count) => translate('units.spoken.degrees', { count, value: count }))).toEqual([
    '1 degree',
    '2 degrees',
  ]);
});

test('keeps a value that looks like a placeholder or a replacement pattern as text', () => {
  expect(translate('quickView.pickerTitle', { place: '%{place} $&' })).toBe('Quick view for %{place} $&');
});

test('reads the table of the language', () => {
  expect(createTranslator('fi')('common.back')).toBe('Takaisin');
});
