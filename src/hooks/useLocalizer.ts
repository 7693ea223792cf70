import {
  getCalendars,
  getLocales,
  useCalendars,
  useLocales,
  type Calendar,
  type Locale,
} from 'expo-localization';
import { createContext, use, useMemo } from 'react';

import type { Settings } from '../domain/settings';
import { resolveDeviceTimeZone } from '../domain/time';
import { createLocalizer, resolveLanguage, type Localizer } from '../localization/localizer';
import { useSettingsStore } from '../store/settingsStore';

export const LocalizerContext = createContext<Localizer | null>(null);

/** Without `timeZone`, times are in the phone's zone. */
export function createDeviceLocalizer(
  { language, units }: Pick<Settings, 'language' | 'units'>,
  timeZone?: string,
  locales: readonly Locale[] = getLocales(),
  [calendar]: readonly Calendar[] = getCalendars(),
): Localizer {
  return createLocalizer({
    language: resolveLanguage(
      language,
      locales.map((locale) => locale.languageCode),
    ),
    units,
    timeZone: timeZone ?? resolveDeviceTimeZone(calendar?.timeZone),
    uses24HourClock: calendar?.uses24hourClock ?? true,
  });
}

/** The value for a LocalizerContext; follows the settings and the phone's language and clock format. */
export function useDeviceLocalizer(timeZone?: string): Localizer {
  const language = useSettingsStore((settings) => settings.language);
  const units = useSettingsStore((settings) => settings.units);
  const locales = useLocales();
  const calendars = useCalendars();
  return useMemo(
    () => createDeviceLocalizer({ language, units }, timeZone, locales, calendars),
    [language, units, timeZone, locales, calendars],
  );
}

/** Inside a place's card or screen, times are in that place's zone. */
export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer must be called inside <LocalizerProvider>.');
  return localizer;
}
