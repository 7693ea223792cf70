import type { Place } from '../../../src/domain/place';
import { DELHI, MALAGA, SAMPLE_PLACES, UTSJOKI } from '../../samplePlaces';
import { defineQuickViewScreenshots as define, type Screenshot } from '../Screenshot';

const WINTER = '2027-01-20T10:00:00Z';
const MIDSUMMER = '2027-06-21T18:30:00Z';
const IMPERIAL = { units: { temperature: 'fahrenheit', wind: 'mph' } } as const;

function findPlace(placeId: string): Place | undefined {
  return SAMPLE_PLACES.find(({ id }) => id === placeId);
}

/** Loads the view, then opens it again offline at `time`. */
function defineCached(viewId: 'longRange' | 'frost', variant: string, time: string): Screenshot[] {
  return define(viewId, variant).map((screenshot) => ({
    ...screenshot,
    prepare: async ({ page, restart }) => {
      await page.waitForFunction(
        (queryName) => Object.keys(localStorage).some((key) => key.includes(queryName)),
        viewId === 'frost' ? 'groundTemperature' : 'ensemble',
      );
      await restart({ path: screenshot.path, scenario: 'offline', time });
    },
  }));
}

export const screenshots: Screenshot[] = [
  ...define('sunMoon', 'day'),
  ...define('sunMoon', 'night', { time: '2027-01-12T19:00:00Z' }),
  ...define('sunMoon', 'polarNight', { place: UTSJOKI, time: '2026-12-21T09:00:00Z' }),
  ...define('sunMoon', 'midnightSun', { place: UTSJOKI, time: MIDSUMMER }),
  ...define('sunMoon', 'lateSunset', { place: findPlace('oulu'), time: MIDSUMMER }),
  ...define('sunMoon', 'southern', { place: findPlace('sydney'), time: '2027-01-12T01:00:00Z' }),
  ...define('longRange', 'autumn'),
  ...define('longRange', 'fahrenheit', { time: WINTER, settings: IMPERIAL }),
  ...define('longRange', 'failed', { scenario: 'failingProviders' }),
  ...defineCached('longRange', 'stale', '2026-09-27T09:00:00Z'),
  ...define('feelsLike', 'autumn'),
  ...define('feelsLike', 'winter', { place: UTSJOKI, time: WINTER }),
  ...define('feelsLike', 'humid', { place: DELHI, time: '2027-07-20T09:00:00Z' }),
  ...define('feelsLike', 'offline', { scenario: 'offline' }),
  ...define('frost', 'season', { scenario: 'inSeason' }),
  ...define('frost', 'unlikely', { place: MALAGA, settings: IMPERIAL }),
  ...define('frost', 'winter', { place: UTSJOKI, time: '2027-01-20T01:00:00Z' }),
  ...define('frost', 'failed', { scenario: 'failingProviders' }),
  ...defineCached('frost', 'partial', '2026-09-28T09:00:00Z'),
  ...defineCached('frost', 'expired', '2026-10-02T09:00:00Z'),
];
