import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist, type StorageValue } from 'zustand/middleware';

import { withTimeout } from '../services/withTimeout';
import { parseStoredValue, STORE_FORMAT_VERSION, type ParseState } from './parseStoredValue';

const STORAGE_TIMEOUT_MS = 3000;
const WRITE_RETRY_MS = 15_000;

/** In order of severity. After the first two nothing is written. */
export const STORAGE_FAILURES = ['readFailed', 'newerVersion', 'writeFailed', 'damaged'] as const;
export type StorageFailure = (typeof STORAGE_FAILURES)[number];

/** The unresolved failure of each storage key. */
export const useStorageFailureStore = create<Record<string, StorageFailure | null>>(() => ({}));

function writeText(key: string, text: string): Promise<void> {
  return withTimeout(AsyncStorage.setItem(key, text), STORAGE_TIMEOUT_MS, `Write of ${key}`);
}

/** A store that never writes over a value that it has not read, understood or backed up. */
export function createPersistedStore<State extends object>(key: string, parseState: ParseState<State>) {
  const defaultState = parseStoredValue(null, parseState).state;
  let isWritable = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setFailure(failure: StorageFailure | null) {
    useStorageFailureStore.setState({ [key]: failure });
  }

  async function readState(): Promise<State> {
    isWritable = false;
    clearTimeout(retryTimer);
    let state = defaultState;
    try {
      const text = await withTimeout(AsyncStorage.getItem(key), STORAGE_TIMEOUT_MS, `Read of ${key}`);
      const parsed = parseStoredValue(text, parseState);
      state = parsed.state;
      if (text !== null && parsed.condition === 'damaged') {
        await writeText(`${key}.backup.${Date.now()}`, text);
        await writeText(key, JSON.stringify({ state, version: STORE_FORMAT_VERSION }));
      }
      isWritable = parsed.condition !== 'newerVersion';
      setFailure(parsed.condition === 'valid' ? null : parsed.condition);
    } catch {
      setFailure('readFailed');
    }
    return state;
  }

  async function writeValue(value: StorageValue<State>): Promise<void> {
    if (!isWritable) return;
    try {
      await writeText(key, JSON.stringify(value));
      if (useStorageFailureStore.getState()[key] === 'writeFailed') setFailure(null);
    } catch {
      setFailure('writeFailed');
      clearTimeout(retryTimer);
      retryTimer = setTimeout(saveState, WRITE_RETRY_MS);
    }
  }

  function saveState(): Promise<void> {
    return writeValue({ state: useStore.getState(), version: STORE_FORMAT_VERSION });
  }

  const useStore = create<State>()(
    persist(() => defaultState, {
      name: key,
      version: STORE_FORMAT_VERSION,
      skipHydration: true,
      storage: {
        getItem: async () => ({ state: await readState(), version: STORE_FORMAT_VERSION }),
        setItem: (_key, value) => writeValue(value),
        removeItem: () => AsyncStorage.removeItem(key),
      },
    }),
  );

  return {
    useStore,
    saveState,
    /** False until the stored value has been read and is of a known version. */
    isLoaded: () => isWritable,
  };
}
