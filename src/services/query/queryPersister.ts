import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

import { DAY_MS } from '../../domain/time';
import { withTimeout } from '../withTimeout';

export const CACHE_KEY_PREFIX = 'kolme.cache';

/** Increment when the shape of any cached value changes: older entries are then discarded. */
const CACHE_FORMAT_VERSION = '1';
const READ_TIMEOUT_MS = 3000;

/** One AsyncStorage key per query, so opening a card reads only that card's data. */
export const queryPersister = experimental_createQueryPersister({
  prefix: CACHE_KEY_PREFIX,
  buster: CACHE_FORMAT_VERSION,
  maxAge: 10 * DAY_MS,
  storage: {
    // The persister deletes an entry whose read rejects; a failed read must leave it for the next start.
    getItem: (key) => withTimeout(AsyncStorage.getItem(key), READ_TIMEOUT_MS, 'Cache read').catch(() => null),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  },
});
