import type { QuickViewId } from '../../../src/domain/quickViewIds';
import { DELHI, MALAGA, OSLO, SAMPLE_PLACES, UTSJOKI } from '../../samplePlaces';
import { defineQuickViewScreenshots, type Screenshot } from '../Screenshot';

const FETCHING_VIEW_IDS = ['longRange', 'frost', 'airQuality', 'uvIndex', 'aurora', 'pollen'] as const;
const WINTER = '2027-01-20T10:00:00Z';
const MIDSUMMER = '2027-06-21T18:30:00Z';
const JUNE_MORNING = '2026-06-21T08:20:00Z';
const IMPERIAL = { units: { temperature: 'fahrenheit', wind: 'mph' } } as const;
/** Longer than the delay with which the query cache is stored. */
const CACHE_WRITE_MS = 1500;

function findPlace(placeId: string) {
  return SAMPLE_PLACES.find(({ id }) => id === placeId);
}

/** Hides the other sections, so that the picture ends with the whole card at any width and text size. */
const define: typeof defineQuickViewScreenshots = (viewId, variant, options) =>
  defineQuickViewScreenshots(viewId, variant, {
    ...options,
    isFullHeight: true,
    settings: { hiddenSections: ['hourly', 'daily', 'roadWeather'], ...options?.settings },
  });

/** Loads the view, then opens it again offline at `time`. */
function defineCached(viewId: QuickViewId, variant: string, time: string): Screenshot[] {
  return define(viewId, variant).map((screenshot) => ({
    ...screenshot,
    prepare: async ({ page, restart }) => {
      await page.waitForTimeout(CACHE_WRITE_MS);
      await restart({ path: screenshot.path, scenario: 'offline', time });
    },
  }));
}

export const screenshots: Screenshot[] = [
  ...FETCHING_VIEW_IDS.flatMap((viewId) => [
    ...define(viewId, 'default'),
    ...define(viewId, 'failed', { scenario: 'failingProviders' }),
    ...defineCached(viewId, 'stale', '2026-09-24T09:20:00Z'),
    ...defineCached(viewId, 'expired', '2026-10-02T09:20:00Z'),
  ]),
  ...define('sunMoon', 'day'),
  ...define('sunMoon', 'night', { time: '2027-01-12T19:00:00Z' }),
  ...define('sunMoon', 'polarNight', { place: UTSJOKI, time: '2026-12-21T09:00:00Z' }),
  ...define('sunMoon', 'midnightSun', { place: UTSJOKI, time: MIDSUMMER }),
  ...define('sunMoon', 'lateSunset', { place: findPlace('oulu'), time: MIDSUMMER }),
  ...define('sunMoon', 'southern', { place: findPlace('sydney'), time: '2027-01-12T01:00:00Z' }),
  ...define('longRange', 'fahrenheit', { time: WINTER, settings: IMPERIAL }),
  ...define('feelsLike', 'autumn'),
  ...define('feelsLike', 'winter', { place: UTSJOKI, time: WINTER }),
  ...define('feelsLike', 'humid', { place: DELHI, time: '2027-07-20T09:00:00Z' }),
  ...define('feelsLike', 'offline', { scenario: 'offline' }),
  ...define('frost', 'season', { scenario: 'inSeason' }),
  ...define('frost', 'unlikely', { place: MALAGA, settings: IMPERIAL }),
  ...define('frost', 'winter', { place: UTSJOKI, time: '2027-01-20T01:00:00Z' }),
  ...defineCached('frost', 'partial', '2026-09-28T09:00:00Z'),
  ...define('aurora', 'dawn', { time: '2027-01-20T04:20:00Z' }),
  ...define('airQuality', 'polluted', { place: DELHI }),
  ...define('uvIndex', 'summer', { place: MALAGA, time: JUNE_MORNING }),
  ...define('uvIndex', 'night', { place: DELHI, time: '2026-09-23T16:20:00Z' }),
  ...define('uvIndex', 'winter', { time: WINTER }),
  ...define('aurora', 'storm', { scenario: 'inSeason' }),
  ...define('aurora', 'cloudy', { scenario: 'inSeason', place: OSLO }),
  ...define('aurora', 'partial', { scenario: 'failingSource' }),
  ...define('aurora', 'night', {
    scenario: 'inSeason',
    place: UTSJOKI,
    time: '2027-01-13T20:20:00Z',
  }),
  ...define('aurora', 'summer', { scenario: 'inSeason', time: JUNE_MORNING }),
  ...define('pollen', 'season', { scenario: 'inSeason', time: '2026-05-29T08:20:00Z' }),
  ...define('pollen', 'winter', { time: WINTER }),
];
