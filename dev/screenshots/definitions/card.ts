import type { Translate } from '../../../src/localization/translator';
import type { AppPage } from '../../browser/openApp';
import { DELHI, MALAGA, SAMPLE_PLACES, TAMPERE, UTSJOKI } from '../../samplePlaces';
import { restartOffline } from '../restartOffline';
import type { Screenshot } from '../Screenshot';

const places = SAMPLE_PLACES.slice(0, 4);
const TABLE_PATH = '/place/tampere/compare';

/** Breaks the formatting of one-decimal numbers, which an expanded day shows. */
async function causeRenderError({ page, problems }: AppPage, translate: Translate) {
  await page.evaluate(`{
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (decimalCount) {
      return toFixed.call(this, decimalCount === 1 ? -1 : decimalCount);
    };
    document.querySelector('[aria-expanded]').click();
  }`);
  await page.getByText(translate('common.crashTitle')).waitFor();
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  problems.length = 0;
}

export const screenshots: Screenshot[] = [
  { name: 'card', places },
  {
    name: 'card-full',
    places,
    isFullHeight: true,
    prepare: ({ page }) => page.locator('[aria-expanded]').nth(3).click(),
  },
  { name: 'card-winter', places: [UTSJOKI], time: '2027-01-10T10:20:00Z', isFullHeight: true },
  {
    name: 'card-fractional-zone',
    places: [DELHI],
    settings: { units: { temperature: 'fahrenheit', wind: 'mph' } },
  },
  { name: 'card-late-evening', places: [TAMPERE], time: '2027-01-11T21:40:00Z' },
  { name: 'card-low-agreement', places, scenario: 'lowAgreement' },
  { name: 'card-slow-source', places: [MALAGA], scenario: 'slowSource', showsLoading: true },
  {
    name: 'card-loading',
    places,
    scenario: 'slowSource',
    settings: { consensusSources: ['metno'] },
    showsLoading: true,
  },
  { name: 'card-failed-source', places, scenario: 'failingSource' },
  { name: 'card-single-source', places, settings: { consensusSources: ['openmeteo'] } },
  { name: 'card-uncovered', places: [MALAGA], settings: { consensusSources: ['fmi'] } },
  {
    name: 'card-offline',
    places: [MALAGA],
    prepare: (app) => restartOffline(app, { time: '2026-09-23T11:40:00Z' }),
  },
  {
    name: 'card-stale',
    places: [TAMPERE],
    prepare: (app) => restartOffline(app, { time: '2026-09-24T05:00:00Z' }),
  },
  { name: 'card-no-connection', places, scenario: 'offline' },
  { name: 'card-deep-link', places: SAMPLE_PLACES, path: `/place/${UTSJOKI.id}` },
  { name: 'recovery', places: [TAMPERE], prepare: causeRenderError },
  { name: 'compare', places, path: TABLE_PATH },
  { name: 'compare-later-day', places, path: `${TABLE_PATH}?day=20725` },
  {
    name: 'compare-loading',
    places,
    path: TABLE_PATH,
    scenario: 'slowSource',
    settings: { consensusSources: ['metno'] },
    showsLoading: true,
  },
  {
    name: 'compare-offline',
    places: [TAMPERE],
    prepare: (app) => restartOffline(app, { path: TABLE_PATH, time: '2026-09-23T15:40:00Z' }),
  },
  { name: 'compare-two-sources', places, path: '/place/malaga/compare' },
];
