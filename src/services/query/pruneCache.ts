import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { CACHE_KEY_PREFIX, CACHE_MAX_AGE_MS, queryPersister } from './queryPersister';

const EXPIRY_CHECK_STORAGE_KEY = 'kolme.expiryCheckTime';
/** The persister stores a query under this prefix plus its hash, which is its key as JSON. */
const ENTRY_KEY_PREFIX = `${CACHE_KEY_PREFIX}-`;
const PLACE_HASH_PATTERN = /^\["place","([^"]+)"/;

/** Reads the entries at most once per CACHE_MAX_AGE_MS. The first call only starts that interval. */
async function removeExpiredEntries(queryHashes: readonly string[]): Promise<void> {
  const checkTime = await AsyncStorage.getItem(EXPIRY_CHECK_STORAGE_KEY);
  if (checkTime !== null) {
    if (Math.abs(Date.now() - Number(checkTime)) < CACHE_MAX_AGE_MS) return;
    // The persister removes an entry that it finds expired or corrupt.
    for (const queryHash of queryHashes) await queryPersister.retrieveQuery(queryHash);
  }
  await AsyncStorage.setItem(EXPIRY_CHECK_STORAGE_KEY, String(Date.now()));
}

/** Removes expired entries, and those of any position that is not in `positions` (from serializeCoordinates). */
export async function pruneCache(queryClient: QueryClient, positions: readonly string[]): Promise<void> {
  function isUnused(queryHash: string): boolean {
    const position = PLACE_HASH_PATTERN.exec(queryHash)?.[1];
    return position !== undefined && !positions.includes(position);
  }

  queryClient.removeQueries({ type: 'inactive', predicate: ({ queryHash }) => isUnused(queryHash) });
  const queryHashes = (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(ENTRY_KEY_PREFIX))
    .map((key) => key.slice(ENTRY_KEY_PREFIX.length));
  const unusedKeys = queryHashes.filter(isUnused).map((queryHash) => ENTRY_KEY_PREFIX + queryHash);
  if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
  await removeExpiredEntries(queryHashes.filter((queryHash) => !isUnused(queryHash)));
}

export async function clearCache(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ENTRY_KEY_PREFIX)));
}
