import { dragTouch } from '../../dev/browser/dragTouch';
import { SAMPLE_STATIONS } from '../../dev/fakes/roadWeatherFake';
import { HELSINKI, TAMPERE } from '../../dev/samplePlaces';
import { getCenter } from '../../dev/browser/locatorGeometry';
import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('dragging the radar scrubber to its start shows the oldest frame', async () => {
  const { page } = await openApp({ places: [TAMPERE], path: '/place/tampere/view/radar' });
  const start = await getCenter(page.getByRole('slider'));

  await dragTouch(page, start, { x: 10, y: start.y });

  await page.getByText(/^2\sh \d+\smin ago$/).waitFor();
  expect(await page.getByRole('slider').getAttribute('aria-valuetext')).toBe('12:15');
});

test('a swipe that starts on the radar card goes to the pager', async () => {
  const { page } = await openApp({ places: [{ ...TAMPERE, quickViewId: 'radar' }, HELSINKI] });
  const { y } = await getCenter(page.getByTestId('schematic-map'));

  await dragTouch(page, { x: 320, y }, { x: 20, y });

  const pager = await page.getByTestId('place-pager').elementHandle();
  await page.waitForFunction((element) => element.scrollLeft === element.clientWidth, pager);
  expect(new URL(page.url()).pathname).toBe('/');
});

test('a drag pans the zoomed schematic map', async () => {
  const { page } = await openApp({ places: [TAMPERE], path: '/place/tampere/roads' });
  const marker = page.getByLabel(/^Road 3 Tampere, Lakalaiva:/);
  await page.getByLabel('Zoom in').tap();
  const initialPoint = await getCenter(marker);

  await dragTouch(page, { x: 60, y: 100 }, { x: 180, y: 100 });

  expect((await getCenter(marker)).x).toBeGreaterThan(initialPoint.x + 60);
});

test('dragging the station sheet down closes it', async () => {
  const path = `/place/tampere/roads?stationId=${SAMPLE_STATIONS.working.id}`;
  const { page } = await openApp({ places: [TAMPERE], path });
  await page.getByText(/^Photo /).waitFor();
  const start = await getCenter(page.getByTestId('sheet').getByRole('heading'));

  await dragTouch(page, start, { x: start.x, y: start.y + 220 });

  await page.getByTestId('sheet').waitFor({ state: 'detached' });
  expect(new URL(page.url()).searchParams.has('stationId')).toBe(false);
});
