export type KpForecastClient = object;
