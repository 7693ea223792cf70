import { SOURCE_IDS } from '../../src/domain/forecast';
import { CACHE_KEY_PREFIX } from '../../src/services/query/queryPersister';
import type { AppPage, AppState } from '../browser/openApp';

/** Waits until every source has a cached forecast, then restarts the app without a connection. */
export async function restartOffline({ page, restart }: AppPage, state: Pick<AppState, 'path' | 'time'>) {
  await page.waitForFunction(
    ([prefix, sourceIds]) =>
      sourceIds.every((id) =>
        Object.keys(localStorage).some((key) => key.startsWith(prefix) && key.includes(id)),
      ),
    [CACHE_KEY_PREFIX, SOURCE_IDS] as const,
  );
  await restart({ ...state, scenario: 'offline' });
}
