export type SeaTemperatureClient = object;
