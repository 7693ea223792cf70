export type PollenClient = object;
