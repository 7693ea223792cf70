import { I18n } from 'i18n-js';

import { LANGUAGES, type Language } from '../domain/settings';
import * as strings from './strings';

/** The dotted paths of `Table`'s strings. A `{ one, other }` table is one string, selected by `count`. */
type KeyPath<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Table[Key]>}`;
}[keyof Table & string];

export type TranslationKey = KeyPath<{ [Feature in keyof typeof strings]: (typeof strings)[Feature]['en'] }>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

function collectStrings(language: Language) {
  return Object.fromEntries(Object.entries(strings).map(([feature, tables]) => [feature, tables[language]]));
}

const i18n = new I18n(Object.fromEntries(LANGUAGES.map((language) => [language, collectStrings(language)])));

export function createTranslator(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
