import type { Page } from 'playwright-core';

import { dragTouch } from '../../dev/browser/dragTouch';
import { HELSINKI, MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { getCenter } from '../../dev/browser/locatorGeometry';
import { setUpBrowser } from '../support/setUpBrowser';

const HOLD_MS = 400;

const openApp = setUpBrowser();

async function openManager() {
  const app = await openApp({ path: '/places', places: [TAMPERE, MALAGA, HELSINKI] });
  await app.page.getByRole('button', { name: /^Helsinki, Uusimaa.+agreement$/ }).waitFor();
  return app;
}

/** Follow it with click(): Chromium drops a tap that comes during the fling of a fast swipe. */
async function swipeMalagaLeft(page: Page) {
  const { y } = await getCenter(page.getByRole('button', { name: /^Málaga, Andalusia/ }));
  await dragTouch(page, { x: 340, y }, { x: 100, y });
}

async function readPillsAfterBack(page: Page) {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab').first().waitFor();
  return page.getByRole('tab').allTextContents();
}

test('dragging a handle reorders the pager', async () => {
  const { page, problems } = await openManager();
  const from = await getCenter(page.getByLabel('Reorder Tampere'));
  const to = await getCenter(page.getByLabel('Reorder Helsinki'));

  await dragTouch(page, from, { ...to, y: to.y + 20 }, HOLD_MS);
  await page.waitForFunction(
    () => JSON.parse(localStorage['kolme.places']).state.savedPlaces[0].id !== 'tampere',
  );

  expect(await readPillsAfterBack(page)).toEqual(['Málaga', 'Helsinki', 'Tampere']);
  expect(problems).toEqual([]);
});

test('swiping a row reveals Delete, which removes the place from the pager', async () => {
  const { page, problems } = await openManager();

  await swipeMalagaLeft(page);
  await page.getByRole('button', { name: 'Delete Málaga' }).click();
  await page.getByText('Málaga deleted').waitFor();

  expect(await readPillsAfterBack(page)).toEqual(['Tampere', 'Helsinki']);
  expect(problems).toEqual([]);
});

test('Undo returns a swiped place to its index', async () => {
  const { page } = await openManager();
  await swipeMalagaLeft(page);
  await page.getByRole('button', { name: 'Delete Málaga' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  expect(await readPillsAfterBack(page)).toEqual(['Tampere', 'Málaga', 'Helsinki']);
});

test('a swipe with the mouse does not open the card', async () => {
  const { page } = await openManager();
  const { y } = await getCenter(page.getByRole('button', { name: /^Málaga, Andalusia/ }));

  await page.mouse.move(340, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Rename Málaga' }).click();

  expect(await page.getByLabel('Name', { exact: true }).inputValue()).toBe('Málaga');
});
