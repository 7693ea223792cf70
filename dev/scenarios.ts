export const SCENARIOS = [
  'default',
  'savedPlaces',
  'placeLimit',
  'highAgreement',
  'lowAgreement',
  'slowSource',
  'failingSource',
  'emptySource',
  'offline',
  'failingProviders',
  'inSeason',
  'locationDenied',
  'locationOff',
  'locationTimeout',
] as const;

export type Scenario = (typeof SCENARIOS)[number];
