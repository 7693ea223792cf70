/** `state` as a store writes it in format version 1. Omitted fields load as their defaults. */
export function serializeStoreState(state: object): string {
  return JSON.stringify({ state, version: 1 });
}
