export type WeatherMapProps = object;
