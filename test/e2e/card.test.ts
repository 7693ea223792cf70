import { dragTouch } from '../../dev/browser/dragTouch';
import { MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('a swipe on the header shows the next place', async () => {
  const { page, problems } = await openApp({ places: [TAMPERE, MALAGA] });
  await page.getByRole('button', { name: /^FMI: \d/ }).waitFor();

  await dragTouch(page, { x: 350, y: 150 }, { x: 30, y: 150 });

  await page.getByRole('tab', { name: 'Málaga', selected: true }).waitFor();
  expect(problems).toEqual([]);
});

test('a pull refreshes the card', async () => {
  const { page } = await openApp({ places: [TAMPERE] });
  await page.getByText(/^Updated 14:2/).waitFor();
  await page.clock.setSystemTime(new Date('2026-09-23T11:41:00Z'));

  await dragTouch(page, { x: 200, y: 150 }, { x: 200, y: 400 });

  expect(await page.getByText(/^Updated 14:4/).textContent()).toBe('Updated 14:41');
});

test('the day header stays at the top of the scrolled table', async () => {
  const { page } = await openApp({ places: [TAMPERE], path: '/place/tampere/compare' });
  await page
    .getByLabel(/^14:00, Consensus:/)
    .first()
    .waitFor();

  await dragTouch(page, { x: 200, y: 600 }, { x: 200, y: 350 });

  const header = await page.getByText('Today, Wednesday 23 September').last().boundingBox();
  const table = await page.getByTestId('comparison-table').boundingBox();
  expect(header.y - table.y).toBeGreaterThanOrEqual(0);
  expect(header.y - table.y).toBeLessThan(20);
});
