export type GroundTemperatureClient = object;
