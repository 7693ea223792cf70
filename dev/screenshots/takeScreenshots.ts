import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import type { Browser, Page } from 'playwright-core';

import { LANGUAGES, type Language } from '../../src/domain/settings';
import { createTranslator } from '../../src/localization/translator';
import { launchChromium } from '../browser/launchChromium';
import { openApp } from '../browser/openApp';
import { startDevServer } from '../browser/startDevServer';
import type { Screenshot } from './Screenshot';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORT_HEIGHTS: Record<string, number> = { 320: 568, 390: 844, 430: 932 };
const SETTLE_MS = 500;

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    widths: { type: 'string', default: Object.keys(VIEWPORT_HEIGHTS).join() },
    languages: { type: 'string', default: LANGUAGES.join() },
    jobs: { type: 'string', default: '2' },
  },
});

/** Every file in definitions/ exports `screenshots`. */
async function loadDefinitions(): Promise<Screenshot[]> {
  const directory = path.join(__dirname, 'definitions');
  const modules = await Promise.all(
    readdirSync(directory).map(
      (name): Promise<{ screenshots: Screenshot[] }> => import(path.join(directory, name)),
    ),
  );
  return modules.flatMap((module) => module.screenshots);
}

function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    const visible = scrollers.filter(
      (element) => Math.abs(element.getBoundingClientRect().left) < window.innerWidth / 2,
    );
    return Math.max(0, ...visible.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** Opens the app once and captures it at each of `widths`. Returns the console problems of the page. */
async function capture(
  browser: Browser,
  serverUrl: string,
  screenshot: Screenshot,
  language: Language,
  widths: readonly number[],
): Promise<string[]> {
  const translate = createTranslator(language);
  const viewports = widths.map((width) => ({ width, height: VIEWPORT_HEIGHTS[width] ?? 844 }));
  const app = await openApp(browser, serverUrl, { ...screenshot, language, viewport: viewports[0] });
  const { page } = app;
  // A card beside the visible one is aria-hidden, and its quick view does not load.
  // A chart draws its plot after its first layout.
  const placeholders = page.locator(
    `:is([aria-label="${translate('common.loading')}"], [data-testid="time-chart"]:not(:has(svg))):not([aria-hidden="true"] *)`,
  );
  async function waitUntilLoaded() {
    await page.waitForTimeout(SETTLE_MS);
    // On a loaded machine the page's own timers, and `onLayout` after a resize, run later than that.
    await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), SETTLE_MS);
    if (!screenshot.showsLoading) await placeholders.first().waitFor({ state: 'hidden' });
  }

  try {
    for (const { width, height } of viewports) {
      await page.setViewportSize({ width, height });
      await waitUntilLoaded();
      if (screenshot.prepare) {
        await screenshot.prepare(app, translate);
        await waitUntilLoaded();
      }
      if (screenshot.isFullHeight) {
        await page.setViewportSize({ width, height: height + (await measureOverflowHeight(page)) });
        await waitUntilLoaded();
      }
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${width}-${language}`, `${screenshot.name}.png`),
      });
    }
    return app.problems;
  } finally {
    await page.context().close();
  }
}

async function main() {
  const screenshots = (await loadDefinitions()).filter(({ name }) => new RegExp(options.filter).test(name));
  const languages = LANGUAGES.filter((language) => options.languages.split(',').includes(language));
  const widths = options.widths.split(',').map(Number);
  const server = await startDevServer();
  const browser = await launchChromium();
  const limit = pLimit(Number(options.jobs));

  async function captureAndReport(screenshot: Screenshot, language: Language) {
    // A prepared state, such as an open sheet, keeps the size of its viewport, so each width starts anew.
    const widthGroups = screenshot.prepare ? widths.map((width) => [width]) : [widths];
    const problems: string[] = [];
    for (const widthGroup of widthGroups) {
      const result = capture(browser, server.url, screenshot, language, widthGroup);
      problems.push(...(await result.catch((error) => [String(error)])));
    }
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${language} ${screenshot.name}`);
    for (const problem of new Set(problems)) console.log(`     ${problem.slice(0, 400)}`);
    if (problems.length > 0) process.exitCode = 1;
  }

  await Promise.all(
    languages.flatMap((language) =>
      screenshots.map((screenshot) => limit(captureAndReport, screenshot, language)),
    ),
  );
  await browser.close();
  server.stop();
}

void main();
