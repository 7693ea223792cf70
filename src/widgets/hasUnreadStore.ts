import type { StorageFailure } from '../store/createPersistedStore';

/** A store that could not be read holds defaults, which must not replace what the widgets show. */
export function hasUnreadStore(failures: Record<string, StorageFailure | null>): boolean {
  return Object.values(failures).some((failure) => failure === 'readFailed' || failure === 'newerVersion');
}
