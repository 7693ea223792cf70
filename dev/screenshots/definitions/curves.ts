import type { QuickViewId } from '../../../src/domain/quickViewIds';
import type { Translate } from '../../../src/localization/translator';
import { dragTouch } from '../../browser/dragTouch';
import type { AppPage } from '../../browser/openApp';
import { HELSINKI, MALAGA, TAMPERE, UTSJOKI } from '../../samplePlaces';
import { restartOffline } from '../restartOffline';
import { defineQuickViewScreenshots, type Screenshot } from '../Screenshot';

const CURVE_IDS = ['wind', 'cloudiness', 'precipitation', 'pressure', 'visibility'] as const;
/** Sleet turns to snow in Helsinki. */
const WINTER_TIME = '2026-11-12T11:20:00Z';
const EIGHT_HOURS_LATER = '2026-09-23T19:20:00Z';

function defineDetailScreenshot(
  viewId: QuickViewId,
  variant: string,
  options: Parameters<typeof defineQuickViewScreenshots>[2],
): Screenshot[] {
  return defineQuickViewScreenshots(viewId, variant, options).filter(({ name }) => name.endsWith('-detail'));
}

/** Drags the cursor to `fraction` of the plot's width. */
async function scrubChart({ page }: AppPage, fraction: number) {
  // The plot has no width until its first layout.
  await page.getByTestId('time-chart').locator('svg').waitFor();
  const box = await page.getByRole('slider').boundingBox();
  if (!box) throw new Error('The chart is not visible.');
  const y = box.y + box.height / 2;
  await dragTouch(page, { x: box.x + 4, y }, { x: box.x + box.width * fraction, y });
}

async function showTenDays(app: AppPage, translate: Translate) {
  await app.page.getByRole('radio', { name: translate('curves.range.tenDays') }).click();
  await scrubChart(app, 0.6);
}

async function openPicker({ page }: AppPage, translate: Translate) {
  await page.getByLabel(translate('quickView.change')).first().click();
}

export const screenshots: Screenshot[] = [
  ...CURVE_IDS.flatMap((viewId) => {
    const place = viewId === 'visibility' ? TAMPERE : UTSJOKI;
    return [
      ...defineQuickViewScreenshots(viewId, 'content', { place }),
      ...defineDetailScreenshot(viewId, 'scrubbing', { place, prepare: (app) => scrubChart(app, 0.28) }),
      ...defineDetailScreenshot(viewId, 'tenDays', { place, prepare: showTenDays }),
    ];
  }),
  ...defineDetailScreenshot('wind', 'focusedSource', {
    settings: { units: { temperature: 'celsius', wind: 'kmh' } },
    prepare: async ({ page }, translate) => {
      await page.getByRole('radio', { name: translate('curves.range.day') }).click();
      await page.getByRole('button', { name: /^MET Norway,/ }).click();
    },
  }),
  ...defineQuickViewScreenshots('precipitation', 'dry'),
  ...defineQuickViewScreenshots('precipitation', 'snow', { place: HELSINKI, time: WINTER_TIME }),
  ...defineQuickViewScreenshots('visibility', 'singleSource', { place: MALAGA }),
  ...defineQuickViewScreenshots('visibility', 'empty', { settings: { consensusSources: ['metno'] } }),
  ...defineQuickViewScreenshots('wind', 'switchedOff', { settings: { consensusSources: ['fmi'] } }),
  ...defineDetailScreenshot('wind', 'uncovered', { place: MALAGA, settings: { consensusSources: ['fmi'] } }),
  ...defineDetailScreenshot('wind', 'failingSource', { scenario: 'failingSource' }),
  ...defineQuickViewScreenshots('wind', 'failed', { scenario: 'offline' }),
  ...defineQuickViewScreenshots('wind', 'loading', {
    scenario: 'slowSource',
    settings: { consensusSources: ['metno'] },
    showsLoading: true,
  }),
  ...defineDetailScreenshot('wind', 'stale', {
    prepare: (app) => restartOffline(app, { path: '/place/tampere/view/wind', time: EIGHT_HOURS_LATER }),
  }),
  { name: 'picker-finland', places: [TAMPERE], prepare: openPicker },
  {
    name: 'picker-spain',
    places: [MALAGA],
    prepare: async (app, translate) => {
      await openPicker(app, translate);
      await app.page.getByLabel(translate('common.cancel')).scrollIntoViewIfNeeded();
    },
  },
];
