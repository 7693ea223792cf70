import { dragTouch } from '../../dev/browser/dragTouch';
import { TAMPERE } from '../../dev/samplePlaces';
import { getBox } from '../../dev/browser/locatorGeometry';
import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();
/** The fake ensemble has 34 days from 23 September. */
const INTERVAL_COUNT = 33;

test('a horizontal drag on the 35-day chart selects the day under the finger', async () => {
  const { page, problems } = await openApp({ places: [TAMPERE], path: '/place/tampere/view/longRange' });
  // The plot has no width until its first layout.
  await page.getByTestId('time-chart').locator('svg').waitFor();
  const chart = page.getByRole('slider');
  const box = await getBox(chart);
  const getPoint = (dayIndex: number) => ({
    x: box.x + (box.width * dayIndex) / INTERVAL_COUNT,
    y: box.y + box.height / 2,
  });

  await dragTouch(page, getPoint(2), getPoint(21));

  await page.getByText('Wednesday 14 October', { exact: true }).waitFor();
  expect(await chart.getAttribute('aria-valuetext')).toMatch(/^Wednesday 14 October: Median \d+ degrees/);
  expect(problems).toEqual([]);
});
