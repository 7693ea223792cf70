export type RadarClient = object;
