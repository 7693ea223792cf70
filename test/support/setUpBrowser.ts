import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/browser/launchChromium';
import { openApp, type AppState } from '../../dev/browser/openApp';

/** Runs Chromium for the tests of one file. Returns the function that opens the app in it. */
export function setUpBrowser() {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());
  return (state?: AppState) => openApp(browser, process.env.DEV_SERVER_URL ?? '', state);
}
