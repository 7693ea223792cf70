import { HOUR_MS } from './time';

export const POLLUTANTS = ['pm2_5', 'pm10', 'ozone', 'nitrogen_dioxide', 'sulphur_dioxide'] as const;
export type Pollutant = (typeof POLLUTANTS)[number];

/**
 * A pollutant's own column is its concentration in µg/m³, and `european_aqi_<pollutant>` is its index.
 * `european_aqi` is the highest of those indices.
 */
export const AIR_QUALITY_VARIABLES = [
  'european_aqi',
  'uv_index',
  'uv_index_clear_sky',
  ...POLLUTANTS,
  ...POLLUTANTS.map((pollutant) => `european_aqi_${pollutant}` as const),
] as const;
export type AirQualityVariable = (typeof AIR_QUALITY_VARIABLES)[number];

/** Stored as columns, which take a fifth of the space of one object per hour. */
export interface AirQualityForecast {
  /** A whole UTC hour. Element N of each column is the instant value N hours later. */
  startTime: number;
  columns: Partial<Record<AirQualityVariable, (number | null)[]>>;
}

/** The value at `time`, a whole UTC hour; null where the forecast has none. */
export function getHourlyValue(
  { startTime, columns }: AirQualityForecast,
  variable: AirQualityVariable,
  time: number,
): number | null {
  return columns[variable]?.[(time - startTime) / HOUR_MS] ?? null;
}
