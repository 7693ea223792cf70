import type { Language } from '../domain/settings';
import type { StringTable } from './defineStrings';
import * as strings from './strings';

/** The dotted paths of `Table`'s strings. A `{ one, other }` table is one string, selected by `count`. */
type KeyPath<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Table[Key]>}`;
}[keyof Table & string];

export type TranslationKey = KeyPath<{ [Feature in keyof typeof strings]: (typeof strings)[Feature]['en'] }>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

function findTemplate(table: StringTable, key: string, count: string | number | undefined): string {
  let entry: StringTable | string | undefined = table;
  // English and Finnish have the same plural rule.
  for (const name of [...key.split('.'), count === 1 ? 'one' : 'other']) {
    if (typeof entry === 'object') entry = entry[name];
  }
  if (typeof entry !== 'string') throw new Error(`No string has the key ${key}.`);
  return entry;
}

export function createTranslator(language: Language): Translate {
  const table: StringTable = Object.fromEntries(
    Object.entries(strings).map(([feature, tables]) => [feature, tables[language]]),
  );
  return (key, values = {}) =>
    findTemplate(table, key, values.count).replace(PLACEHOLDER_PATTERN, (placeholder, name) =>
      String(values[name] ?? placeholder),
    );
}
