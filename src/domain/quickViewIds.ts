/** In picker order. The ids are stored with places and settings, so renaming one needs a migration. */
export const QUICK_VIEW_IDS = [
  'wind',
  'cloudiness',
  'precipitation',
  'pressure',
  'visibility',
  'sunMoon',
  'longRange',
  'feelsLike',
  'airQuality',
  'uvIndex',
  'frost',
  'radar',
  'warnings',
  'waves',
  'waterTemperature',
  'snowDepth',
  'radiation',
  'pollen',
  'aurora',
] as const;

export type QuickViewId = (typeof QUICK_VIEW_IDS)[number];

export const DEFAULT_QUICK_VIEW_ID: QuickViewId = 'wind';
