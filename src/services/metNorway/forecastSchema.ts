import { mixed, object, string } from 'yup';

/** A missing value is an absent key. The mapping checks the type of each value that it reads. */
type Details = Record<string, unknown>;

export interface Period {
  summary?: { symbol_code?: unknown };
  details?: Details;
}

export interface TimeseriesEntry {
  time: string;
  data: { instant: { details: Details }; next_1_hours?: Period; next_6_hours?: Period };
}

/** One predicate for all entries: a yup object for each would take most of the parsing time. */
function isTimeseries(value: unknown): value is TimeseriesEntry[] {
  return (
    Array.isArray(value) &&
    value.every((entry) => typeof entry?.time === 'string' && Boolean(entry.data?.instant?.details))
  );
}

function createUnitSchema(unit: string) {
  return string().oneOf([unit]);
}

export const forecastSchema = object({
  properties: object({
    meta: object({
      units: object({
        air_temperature: createUnitSchema('celsius').required(),
        precipitation_amount: createUnitSchema('mm').required(),
        wind_speed: createUnitSchema('m/s').required(),
        wind_speed_of_gust: createUnitSchema('m/s'),
        air_pressure_at_sea_level: createUnitSchema('hPa'),
        relative_humidity: createUnitSchema('%').required(),
      }).required(),
    }).required(),
    timeseries: mixed(isTimeseries).required(),
  }).required(),
});
