import type { Language } from './settings';
import type { TimeRange } from './time';

/** From the least to the most severe. */
export const WARNING_LEVELS = ['yellow', 'orange', 'red'] as const;
export type WarningLevel = (typeof WARNING_LEVELS)[number];

export interface WarningText {
  event: string;
  description: string;
  /** Empty when FMI states none. */
  impacts: string;
  /** The warning's areas that contain the place. */
  areaName: string;
}

export interface WeatherWarning extends TimeRange {
  id: string;
  /** FMI's warning type, such as `wind` or `seaIcing`. */
  eventCode: string;
  level: WarningLevel;
  /** Every language is stored, so that changing the language needs no request. */
  texts: Record<Language, WarningText>;
}

export interface WarningReport {
  warnings: WeatherWarning[];
  /** False when a document did not load, so the place may have more warnings. */
  isComplete: boolean;
}
