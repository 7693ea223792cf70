import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';

import { DAY_MS } from '../../domain/time';
import { withTimeout } from '../withTimeout';

export const CACHE_KEY_PREFIX = 'kolme.cache';
export const CACHE_MAX_AGE_MS = 10 * DAY_MS;

/** Increment when the shape of any cached value changes: older entries are then discarded. */
const CACHE_FORMAT_VERSION = '1';
const READ_TIMEOUT_MS = 3000;

function computeChecksum({ state }: PersistedQuery): number {
  const text = JSON.stringify(state.data);
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1)
    checksum = (checksum * 31 + text.charCodeAt(index)) | 0;
  return checksum;
}

function serializeEntry(query: PersistedQuery): string {
  return JSON.stringify({ ...query, checksum: computeChecksum(query) });
}

/**
 * Data is validated before it is cached, so a matching checksum proves its shape for every provider.
 * The persister removes an entry for which this function throws.
 */
function deserializeEntry(text: string): PersistedQuery {
  const entry: PersistedQuery & { checksum: unknown } = JSON.parse(text);
  if (entry.checksum !== computeChecksum(entry)) throw new Error('The cache entry has a wrong checksum.');
  return entry;
}

/** One AsyncStorage key per query, so opening a card reads only that card's data. */
export const queryPersister = experimental_createQueryPersister({
  prefix: CACHE_KEY_PREFIX,
  buster: CACHE_FORMAT_VERSION,
  maxAge: CACHE_MAX_AGE_MS,
  serialize: serializeEntry,
  deserialize: deserializeEntry,
  storage: {
    // The persister deletes an entry whose read rejects; a failed read must leave it for the next start.
    getItem: (key) => withTimeout(AsyncStorage.getItem(key), READ_TIMEOUT_MS, 'Cache read').catch(() => null),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  },
});
