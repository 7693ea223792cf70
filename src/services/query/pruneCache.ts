import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { CACHE_KEY_PREFIX, CACHE_MAX_AGE_MS, queryPersister } from './queryPersister';

/** Maps each query hash to the time when its entry was first seen or last checked for expiry. */
const CHECK_TIMES_STORAGE_KEY = 'kolme.expiryCheckTimes';

/** The persister stores a query under this prefix plus its hash, which is its key as JSON. */
const ENTRY_KEY_PREFIX = `${CACHE_KEY_PREFIX}-`;
const PLACE_HASH_PATTERN = /^\["place","([^"]+)"/;

async function readCheckTimes(): Promise<Record<string, unknown>> {
  try {
    return { ...JSON.parse((await AsyncStorage.getItem(CHECK_TIMES_STORAGE_KEY)) ?? '{}') };
  } catch {
    return {};
  }
}

/** Reads an entry at most once per CACHE_MAX_AGE_MS. */
async function removeExpiredEntries(queryHashes: readonly string[]): Promise<void> {
  const now = Date.now();
  const previousCheckTimes = await readCheckTimes();
  const checkTimes: Record<string, number> = {};
  for (const queryHash of queryHashes) {
    const storedTime = previousCheckTimes[queryHash];
    const checkTime = typeof storedTime === 'number' ? storedTime : now;
    const isDue = now - checkTime > CACHE_MAX_AGE_MS;
    // The persister removes an entry that it finds expired or corrupt.
    if (isDue) await queryPersister.retrieveQuery(queryHash);
    checkTimes[queryHash] = isDue ? now : checkTime;
  }
  await AsyncStorage.setItem(CHECK_TIMES_STORAGE_KEY, JSON.stringify(checkTimes));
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
