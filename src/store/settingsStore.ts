import { array, mixed, object, string } from 'yup';

import { SOURCE_IDS } from '../domain/forecast';
import { isPresent } from '../domain/numbers';
import { QUICK_VIEW_IDS } from '../domain/quickViewIds';
import { DEFAULT_SETTINGS, LANGUAGES, SECTION_IDS, type Settings } from '../domain/settings';
import { TEMPERATURE_UNITS, WIND_UNITS } from '../domain/units';
import { createPersistedStore } from './createPersistedStore';
import type { StoredFields, ValidateField } from './parseStoredValue';

export const SETTINGS_STORAGE_KEY = 'kolme.settings';

const unitsSchema = object({ temperature: mixed().nullable(), wind: mixed().nullable() }).required();

function parseSettings(fields: StoredFields, validateField: ValidateField): Settings {
  function parseId<Id extends string, Fallback>(ids: readonly Id[], value: unknown, fallback: Fallback) {
    const id = validateField(string().required().oneOf(ids), value, null);
    return ids.find((knownId) => knownId === id) ?? fallback;
  }

  /** The valid elements of `value`, each once. */
  function parseIds<Id extends string>(ids: readonly Id[], value: unknown): Id[] {
    const elements = validateField(array().required(), value, []);
    return [...new Set(elements.map((element) => parseId(ids, element, null)).filter(isPresent))];
  }

  const units = validateField(unitsSchema, fields.units, null);
  const consensusSources = parseIds(SOURCE_IDS, fields.consensusSources);
  return {
    // A section that the stored order lacks goes last.
    sectionOrder: [...new Set([...parseIds(SECTION_IDS, fields.sectionOrder), ...SECTION_IDS])],
    hiddenSections: parseIds(SECTION_IDS, fields.hiddenSections),
    disabledQuickViews: parseIds(QUICK_VIEW_IDS, fields.disabledQuickViews),
    units: {
      temperature: parseId(TEMPERATURE_UNITS, units?.temperature, DEFAULT_SETTINGS.units.temperature),
      wind: parseId(WIND_UNITS, units?.wind, DEFAULT_SETTINGS.units.wind),
    },
    consensusSources: consensusSources.length > 0 ? consensusSources : DEFAULT_SETTINGS.consensusSources,
    language: parseId([...LANGUAGES, 'system'], fields.language, DEFAULT_SETTINGS.language),
    widgetPlaceId: validateField(string().defined().nullable(), fields.widgetPlaceId, null),
  };
}

export const {
  useStore: useSettingsStore,
  load: loadSettings,
  retry: retrySettings,
} = createPersistedStore(SETTINGS_STORAGE_KEY, parseSettings);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
