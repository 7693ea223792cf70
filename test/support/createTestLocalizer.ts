import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createLocalizer, type LocalizerOptions } from '../../src/localization/localizer';

/** English, metric, Finnish time and a 24-hour clock unless `options` says otherwise. */
export function createTestLocalizer(options: Partial<LocalizerOptions> = {}) {
  return createLocalizer({
    language: 'en',
    units: DEFAULT_SETTINGS.units,
    timeZone: 'Europe/Helsinki',
    uses24HourClock: true,
    ...options,
  });
}
