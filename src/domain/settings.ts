import { SOURCE_IDS, type SourceId } from './forecast';
import type { QuickViewId } from './quickViewIds';
import type { Units } from './units';

export const SECTION_IDS = ['quickView', 'hourly', 'daily', 'roadWeather'] as const;
export type SectionId = (typeof SECTION_IDS)[number];

export const LANGUAGES = ['en', 'fi'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  sectionOrder: SectionId[];
  hiddenSections: SectionId[];
  /** Stored as the disabled ids, so that a view added by a later release starts enabled. */
  disabledQuickViews: QuickViewId[];
  units: Units;
  consensusSources: SourceId[];
  language: Language | 'system';
  /** null selects the first place. */
  widgetPlaceId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  sectionOrder: [...SECTION_IDS],
  hiddenSections: [],
  disabledQuickViews: [],
  units: { temperature: 'celsius', wind: 'ms' },
  consensusSources: [...SOURCE_IDS],
  language: 'system',
  widgetPlaceId: null,
};
