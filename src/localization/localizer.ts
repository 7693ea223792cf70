import type { Language, Settings } from '../domain/settings';
import type { Units } from '../domain/units';
import { createQuantityFormatters } from './quantityFormatters';
import { createTimeFormatters } from './timeFormatters';
import { createTranslator } from './translator';

export interface LocalizerOptions {
  language: Language;
  units: Units;
  timeZone: string;
  uses24HourClock: boolean;
}

export type Localizer = ReturnType<typeof createLocalizer>;

/** Every string and formatter, bound to one language, one set of units and one time zone. */
export function createLocalizer(options: LocalizerOptions) {
  const translate = createTranslator(options.language);
  return {
    ...options,
    translate,
    ...createQuantityFormatters(translate, options.units),
    ...createTimeFormatters(translate, options.timeZone, options.uses24HourClock),
  };
}

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: readonly (string | null)[],
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCodes.find((code) => code === 'en' || code === 'fi') ?? 'en';
}
