import { HELSINKI } from '../../samplePlaces';
import { defineQuickViewScreenshots, type Screenshot } from '../Screenshot';

const VIEW_IDS = ['warnings', 'waves', 'waterTemperature', 'snowDepth', 'radiation'] as const;
const WINTER_TIME = '2027-01-20T11:20:00Z';
/** A day after the default time. */
const NEXT_DAY_TIME = '2026-09-24T11:20:00Z';

/** Waits for the view's data to be stored, then opens the same screen offline a day later. */
const restartOffline: Screenshot['prepare'] = async ({ page, restart }) => {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) =>
      /warnings|waveForecast|seaTemperature|snowDepth|radiation/.test(key),
    ),
  );
  await restart({ path: new URL(page.url()).pathname, scenario: 'offline', time: NEXT_DAY_TIME });
};

export const screenshots: Screenshot[] = [
  ...VIEW_IDS.flatMap((viewId) => [
    ...defineQuickViewScreenshots(viewId, 'in-season', {
      place: HELSINKI,
      scenario: 'inSeason',
      settings: { hiddenSections: ['hourly', 'daily', 'roadWeather'] },
      isFullHeight: true,
    }),
    ...defineQuickViewScreenshots(viewId, 'failed', { scenario: 'failingProviders' }),
    ...defineQuickViewScreenshots(viewId, 'stale', {
      place: HELSINKI,
      scenario: 'inSeason',
      prepare: restartOffline,
    }),
  ]),
  ...defineQuickViewScreenshots('warnings', 'none'),
  ...defineQuickViewScreenshots('warnings', 'winter', { time: WINTER_TIME }),
  ...defineQuickViewScreenshots('waves', 'inland'),
  ...defineQuickViewScreenshots('waves', 'winter', { place: HELSINKI, time: WINTER_TIME }),
  ...defineQuickViewScreenshots('waterTemperature', 'winter', { time: WINTER_TIME }),
  ...defineQuickViewScreenshots('snowDepth', 'none'),
  ...defineQuickViewScreenshots('snowDepth', 'winter', { time: WINTER_TIME }),
];
