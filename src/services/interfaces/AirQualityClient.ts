export type AirQualityClient = object;
