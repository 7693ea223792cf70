import type { Agreement } from '../domain/forecast';
import type { WeatherSymbol } from '../domain/weatherSymbol';

// No field is null or undefined: iOS stores the entries in UserDefaults, which rejects null.

export interface WidgetHour {
  label: string;
  temperature: string;
  symbol: WeatherSymbol;
  isDaylight: boolean;
  agreement: Agreement;
  spokenLabel: string;
}

interface BaseEntry {
  /** The entry is shown from this time until the next entry's. */
  time: number;
  /** The route that a tap opens. */
  path: string;
  title: string;
}

interface MessageEntry extends BaseEntry {
  kind: 'message';
  message: string;
}

export interface ForecastEntry<Hour = WidgetHour> extends BaseEntry {
  kind: 'forecast';
  /** "Wed 14:00", for Android, where an entry can stay on screen after its hour. */
  hourName: string;
  currentHour: Hour;
  nextHours: Hour[];
  agreementLabel: string;
  shortAgreementLabel: string;
  updateLabel: string;
  isStale: boolean;
  spokenLabel: string;
}

export type TimelineEntry<Hour = WidgetHour> = MessageEntry | ForecastEntry<Hour>;

/** Ascending by time. The first entry is the current one. */
export type WidgetTimeline = [TimelineEntry, ...TimelineEntry[]];
