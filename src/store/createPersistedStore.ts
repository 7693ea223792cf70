import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { withTimeout } from '../services/withTimeout';
import { parseStoredValue, STORE_FORMAT_VERSION, type ParseState } from './parseStoredValue';

const STORAGE_TIMEOUT_MS = 3000;
const RETRY_DELAY_MS = 15_000;

/** In order of severity. */
export const STORAGE_FAILURES = ['readFailed', 'newerVersion', 'writeFailed', 'damaged'] as const;
export type StorageFailure = (typeof STORAGE_FAILURES)[number] | null;

/** The latest failure of each storage key. */
export const useStorageFailureStore = create<Record<string, StorageFailure>>(() => ({}));

function isUnread(failure: StorageFailure): boolean {
  return failure === 'readFailed' || failure === 'newerVersion';
}

/** An unread store lacks a part of the user's data, so nothing may be published or deleted on its basis. */
export function hasUnreadStore(failures = useStorageFailureStore.getState()): boolean {
  return Object.values(failures).some(isUnread);
}

function writeText(key: string, text: string): Promise<void> {
  return withTimeout(AsyncStorage.setItem(key, text), STORAGE_TIMEOUT_MS, `Write of ${key}`);
}

function writeState(key: string, state: object): Promise<void> {
  return writeText(key, JSON.stringify({ state, version: STORE_FORMAT_VERSION }));
}

/** Backs up and repairs a damaged value. Never rejects. */
async function readState<State extends object>(key: string, parseState: ParseState<State>) {
  let parsed = parseStoredValue(null, parseState);
  try {
    const text = await withTimeout(AsyncStorage.getItem(key), STORAGE_TIMEOUT_MS, `Read of ${key}`);
    parsed = parseStoredValue(text, parseState);
    if (text !== null && parsed.failure === 'damaged') {
      await writeText(`${key}.backup.${Date.now()}`, text);
      await writeState(key, parsed.state);
    }
    return parsed;
  } catch {
    return { state: parsed.state, failure: 'readFailed' as const };
  }
}

/**
 * A store that never writes over a value that it has not read, understood or backed up.
 * `mergeChanges` applies the fields that the user changed between a failed read and a successful one.
 */
export function createPersistedStore<State extends object>(
  key: string,
  parseState: ParseState<State>,
  mergeChanges = (stored: State, changes: Partial<State>): State => ({ ...stored, ...changes }),
) {
  const useStore = create(() => parseStoredValue(null, parseState).state);
  let loadedState = useStore.getState();
  let isWritable = false;
  let activeRead: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getFailure = () => useStorageFailureStore.getState()[key];

  function setFailure(failure: StorageFailure) {
    useStorageFailureStore.setState({ [key]: failure });
    clearTimeout(retryTimer);
    if (failure === 'readFailed' || failure === 'writeFailed') retryTimer = setTimeout(retry, RETRY_DELAY_MS);
  }

  function getChangedFields(): Partial<State> {
    const state = useStore.getState();
    const changes: Partial<State> = {};
    for (const name in state) if (state[name] !== loadedState[name]) changes[name] = state[name];
    return changes;
  }

  async function applyStoredState(isRetry: boolean): Promise<void> {
    isWritable = false;
    const { state, failure } = await readState(key, parseState);
    if (!isRetry || failure !== 'readFailed') {
      useStore.setState(isRetry ? mergeChanges(state, getChangedFields()) : state, true);
      loadedState = state;
    }
    isWritable = !isUnread(failure);
    setFailure(failure);
    if (isRetry) await save();
  }

  /** Concurrent calls share one read: the app and the background task can start together. */
  function startRead(isRetry: boolean): Promise<void> {
    activeRead ??= applyStoredState(isRetry).finally(() => (activeRead = null));
    return activeRead;
  }

  async function save(): Promise<void> {
    if (!isWritable) return;
    try {
      await writeState(key, useStore.getState());
      if (getFailure() === 'writeFailed') setFailure(null);
    } catch {
      setFailure('writeFailed');
    }
  }

  async function retry(): Promise<void> {
    if (getFailure() === 'readFailed') await startRead(true);
    else if (getFailure() === 'writeFailed') await save();
  }

  useStore.subscribe(save);
  return { useStore, load: () => startRead(false), retry };
}
