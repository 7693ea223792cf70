import { dragTouch } from '../../dev/browser/dragTouch';
import { TAMPERE } from '../../dev/samplePlaces';
import { getBox } from '../../dev/browser/locatorGeometry';
import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();
/** The 48 points of the curve have 47 intervals. */
const INTERVAL_COUNT = 47;

async function openWindDetail() {
  const { page, problems } = await openApp({ places: [TAMPERE], path: '/place/tampere/view/wind' });
  for (const sourceName of ['FMI', 'MET Norway', 'Open-Meteo'])
    await page.getByRole('button', { name: new RegExp(`^${sourceName}, \\d`) }).waitFor();
  // The plot has no width until its first layout.
  await page.getByTestId('time-chart').locator('svg').waitFor();
  const chart = page.getByRole('slider');
  const box = await getBox(chart);
  const getPoint = (hourIndex: number) => ({
    x: box.x + (box.width * hourIndex) / INTERVAL_COUNT,
    y: box.y + box.height / 2,
  });
  return { page, problems, chart, box, getPoint };
}

test('a horizontal drag moves the cursor to the hour under the finger, and nothing else moves', async () => {
  const { page, problems, chart, box, getPoint } = await openWindDetail();

  await dragTouch(page, getPoint(2), getPoint(15));

  await page.getByText('Thursday 05:00', { exact: true }).first().waitFor();
  expect(await chart.getAttribute('aria-valuetext')).toMatch(/^Thursday 05:00: /);
  expect(await getBox(chart)).toEqual(box);
  expect(problems).toEqual([]);
});

test('a tap selects its hour', async () => {
  const { page, chart, getPoint } = await openWindDetail();
  const { x, y } = getPoint(30);

  await page.touchscreen.tap(x, y);

  await page.getByLabel(/^Thursday 20:00: /).waitFor();
  expect(await chart.getAttribute('aria-valuetext')).toMatch(/^Thursday 20:00: /);
});

test('a vertical drag on the chart scrolls the screen and leaves the cursor', async () => {
  const { page, chart, box, getPoint } = await openWindDetail();
  const start = getPoint(20);

  await dragTouch(page, start, { x: start.x, y: start.y - 150 });

  await page.waitForFunction(
    (initialY) => (document.querySelector('[role=slider]')?.getBoundingClientRect().y ?? initialY) < initialY,
    box.y,
  );
  expect(await chart.getAttribute('aria-valuetext')).toMatch(/^Now: /);
});
