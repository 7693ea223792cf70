import { dragTouch } from '../../dev/browser/dragTouch';
import { TAMPERE } from '../../dev/samplePlaces';
import { getCenter } from '../../dev/browser/locatorGeometry';
import { setUpBrowser } from '../support/setUpBrowser';

const HOLD_MS = 500;

const openApp = setUpBrowser();

test('dragging Daily above Hourly reorders the card', async () => {
  const { page } = await openApp({ path: '/settings', places: [TAMPERE] });
  const from = await getCenter(page.getByLabel('Reorder Daily'));
  const to = await getCenter(page.getByLabel('Reorder Hourly'));

  await dragTouch(page, from, { x: to.x, y: to.y - 10 }, HOLD_MS);
  await page.waitForFunction(() => localStorage.getItem('kolme.settings')?.includes('"daily","hourly"'));
  await page.getByRole('button', { name: 'Back' }).tap();

  const headings = page.getByRole('heading', { name: /^(Next 48 hours|10 days)$/ });
  await headings.nth(1).waitFor();
  expect(await headings.allTextContents()).toEqual(['10 days', 'Next 48 hours']);
});
