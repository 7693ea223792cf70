import type { Coordinates } from './coordinates';

/** In order of flowering. */
export const POLLEN_SPECIES = ['hazel', 'alder', 'birch', 'grasses', 'mugwort', 'ragweed'] as const;
export type PollenSpecies = (typeof POLLEN_SPECIES)[number];

/** Ascending. */
export const POLLEN_LEVELS = ['none', 'low', 'moderate', 'high'] as const;
export type PollenLevel = (typeof POLLEN_LEVELS)[number];

/** A species without an entry has an unknown level, which is not `none`. */
export type PollenLevels = Partial<Record<PollenSpecies, PollenLevel>>;

/** The bulletin has no coordinates; these are the towns', not the samplers'. */
export const POLLEN_SITES = [
  { name: 'Turku', lat: 60.45, lon: 22.27 },
  { name: 'Helsinki', lat: 60.17, lon: 24.94 },
  { name: 'Imatra', lat: 61.17, lon: 28.75 },
  { name: 'Kuopio', lat: 62.89, lon: 27.68 },
  { name: 'Vaasa', lat: 63.1, lon: 21.62 },
  { name: 'Oulu', lat: 65.01, lon: 25.47 },
  { name: 'Rovaniemi', lat: 66.5, lon: 25.73 },
  { name: 'Utsjoki', lat: 69.76, lon: 27.01 },
];

export interface PollenSite extends Coordinates {
  name: string;
  observed: PollenLevels;
  /** One level for the whole forecast period. */
  forecast: PollenLevels;
}

/** Each date is noon UTC of a Finnish calendar day. The forecast includes both of its dates. */
export interface PollenBulletin {
  observedDate: number;
  forecastStartDate: number;
  forecastEndDate: number;
  sites: PollenSite[];
}
