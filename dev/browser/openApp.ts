import type { Browser, Page } from 'playwright-core';

import type { Place } from '../../src/domain/place';
import type { Language, Settings } from '../../src/domain/settings';
import { TEST_TIME } from '../../test/support/testTime';
import type { Scenario } from '../scenarios';
import { serializeStoreState } from '../serializeStoreState';

const LOAD_TIMEOUT_MS = 120_000;
const ACTION_TIMEOUT_MS = 30_000;
/** FlashList's sticky header asks for the native animation driver, which only a phone has. */
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

export interface AppState {
  path?: string;
  scenario?: Scenario;
  /** The saved places; the first one is shown. */
  places?: Place[];
  settings?: Partial<Settings>;
  /** ISO 8601. The clock runs from this time; the default is TEST_TIME. null keeps the real clock and `performance`. */
  time?: string | null;
  language?: Language;
  /** The default is 390 × 844. */
  viewport?: { width: number; height: number };
}

export interface AppPage {
  page: Page;
  /** Uncaught errors, and console errors and warnings. */
  problems: string[];
  /** Loads the app again with the same storage, optionally in another scenario, on another path or at a later time. */
  restart: (state?: Pick<AppState, 'path' | 'scenario' | 'time'>) => Promise<void>;
}

/** Opens the dev entry at `serverUrl` as a touch phone in Finland, with its own storage. */
export async function openApp(browser: Browser, serverUrl: string, state: AppState = {}): Promise<AppPage> {
  const localStorage = [
    { name: 'kolme.places', value: serializeStoreState({ savedPlaces: state.places ?? [] }) },
    { name: 'kolme.settings', value: serializeStoreState(state.settings ?? {}) },
  ];
  const context = await browser.newContext({
    viewport: state.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: state.language === 'fi' ? 'fi-FI' : 'en-GB',
    timezoneId: 'Europe/Helsinki',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (message.text().startsWith(NATIVE_DRIVER_WARNING)) return;
    if (message.type() === 'error' || message.type() === 'warning') problems.push(message.text());
  });

  async function restart({ path = '/', scenario = state.scenario ?? 'default', time }: AppState = {}) {
    if (time) await context.clock.setSystemTime(new Date(time));
    const url = new URL(path, serverUrl);
    url.searchParams.set('scenario', scenario);
    url.searchParams.set('hideMenu', '');
    await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
    await page.getByRole('button').first().waitFor({ state: 'attached', timeout: LOAD_TIMEOUT_MS });
  }

  await restart({
    ...state,
    time: state.time === undefined ? new Date(TEST_TIME).toISOString() : state.time,
  });
  return { page, problems, restart };
}
