import type { StringTable } from '../defineStrings';
import * as strings from '../strings';

/** Finnish names a night by both of its days, English by its evening alone. */
const FINNISH_ONLY_PLACEHOLDER = '%{morning}';

function flattenTable(table: StringTable, prefix = ''): [key: string, text: string][] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTable(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(table: StringTable) {
  return Object.fromEntries(
    flattenTable(table).map(([key, text]) => [
      key,
      [...new Set(text.replace(FINNISH_ONLY_PLACEHOLDER, '').match(/%\{\w+\}/g))].sort(),
    ]),
  );
}

describe.each(Object.entries(strings))('the %s strings', (_feature, { en, fi }) => {
  test('have the same keys and placeholders in English and Finnish', () => {
    expect(getPlaceholdersByKey(fi)).toEqual(getPlaceholdersByKey(en));
  });

  test('have no empty text', () => {
    expect(flattenTable({ en, fi }).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
