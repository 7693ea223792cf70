export interface StringTable {
  [key: string]: string | StringTable;
}

/** Pairs a feature's English and Finnish strings. The compiler rejects a key that only one of them has. */
export function defineStrings<Table extends StringTable>(tables: { en: Table; fi: NoInfer<Table> }) {
  return tables;
}
