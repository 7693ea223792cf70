import type { QuickViewId } from '../../../src/domain/quickViewIds';
import { DELHI, MALAGA, OSLO, UTSJOKI } from '../../samplePlaces';
import { defineQuickViewScreenshots, type Screenshot } from '../Screenshot';

const VIEW_IDS: QuickViewId[] = ['airQuality', 'uvIndex', 'aurora', 'pollen'];
const JUNE_MORNING = '2026-06-21T08:20:00Z';
const JANUARY_NOON = '2027-01-12T10:20:00Z';

/** Loads the view, then opens it again without a connection at `time`. */
function defineOfflineScreenshots(viewId: QuickViewId, variant: string, time: string): Screenshot[] {
  return defineQuickViewScreenshots(viewId, variant).map((screenshot) => ({
    ...screenshot,
    prepare: (app) => app.restart({ path: screenshot.path, scenario: 'offline', time }),
  }));
}

export const screenshots: Screenshot[] = [
  ...VIEW_IDS.flatMap((viewId) => [
    ...defineQuickViewScreenshots(viewId, 'default'),
    ...defineQuickViewScreenshots(viewId, 'failed', { scenario: 'failingProviders' }),
    ...defineOfflineScreenshots(viewId, 'stale', '2026-09-24T09:20:00Z'),
    ...defineOfflineScreenshots(viewId, 'expired', '2026-10-01T09:20:00Z'),
  ]),
  ...defineQuickViewScreenshots('airQuality', 'polluted', { place: DELHI }),
  ...defineQuickViewScreenshots('uvIndex', 'summer', { place: MALAGA, time: JUNE_MORNING }),
  ...defineQuickViewScreenshots('uvIndex', 'night', { place: DELHI, time: '2026-09-23T16:20:00Z' }),
  ...defineQuickViewScreenshots('uvIndex', 'winter', { time: JANUARY_NOON }),
  ...defineQuickViewScreenshots('aurora', 'storm', { scenario: 'inSeason' }),
  ...defineQuickViewScreenshots('aurora', 'cloudy', { scenario: 'inSeason', place: OSLO }),
  ...defineQuickViewScreenshots('aurora', 'partial', { scenario: 'failingSource' }),
  ...defineQuickViewScreenshots('aurora', 'night', {
    scenario: 'inSeason',
    place: UTSJOKI,
    time: '2027-01-13T20:20:00Z',
  }),
  ...defineQuickViewScreenshots('aurora', 'summer', { scenario: 'inSeason', time: JUNE_MORNING }),
  ...defineQuickViewScreenshots('pollen', 'season', { scenario: 'inSeason', time: '2026-05-29T08:20:00Z' }),
  ...defineQuickViewScreenshots('pollen', 'winter', { time: JANUARY_NOON }),
];
