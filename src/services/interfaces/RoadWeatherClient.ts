export type RoadWeatherClient = object;
