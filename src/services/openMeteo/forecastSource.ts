import { mixed, object, type InferType } from 'yup';

import type { HourPoint } from '../../domain/forecast';
import { isPresent } from '../../domain/numbers';
import { HOUR_MS } from '../../domain/time';
import { createHourPoint, createSourceForecast } from '../forecastPoints';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { numberColumnSchema } from '../http/validation';
import type { ForecastSource } from '../interfaces/ForecastSource';
import { fetchPointData } from './fetchPointData';
import { WMO_SYMBOLS } from './forecastSymbols';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';

/** In order of preference. The default model is MET Norway's own forecast in the Nordic countries. */
const MODELS = ['icon_seamless', 'gfs_seamless'];

const UNITS_BY_VARIABLE = {
  temperature_2m: '°C',
  precipitation: 'mm',
  wind_speed_10m: 'm/s',
  wind_gusts_10m: 'm/s',
  wind_direction_10m: '°',
  relative_humidity_2m: '%',
  pressure_msl: 'hPa',
  cloud_cover: '%',
  visibility: 'm',
  dew_point_2m: '°C',
  weather_code: 'wmo code',
};
const VARIABLES = Object.keys(UNITS_BY_VARIABLE);

/** A key ends in the model's name, unless only one model answered. */
function getColumnKeys(variable: string): string[] {
  return [...MODELS.map((model) => `${variable}_${model}`), variable];
}

const COLUMN_KEYS = ['time', ...VARIABLES.flatMap(getColumnKeys)];

const forecastSchema = object({
  hourly_units: mixed((value): value is Record<string, unknown> => typeof value === 'object').required(),
  hourly: object(Object.fromEntries(COLUMN_KEYS.map((key) => [key, numberColumnSchema]))).required(),
});

type ForecastResponse = InferType<typeof forecastSchema>;

/** For each hour, the value of the first model that has one. */
function mergeModelColumns(response: ForecastResponse, variable: keyof typeof UNITS_BY_VARIABLE) {
  const expectedUnit = UNITS_BY_VARIABLE[variable];
  const [preferred = [], fallback = []] = getColumnKeys(variable).flatMap((key) => {
    const column = response.hourly[key];
    // A model that lacks the variable has only nulls, with the unit "undefined".
    if (!column?.some(isPresent)) return [];
    if (response.hourly_units[key] !== expectedUnit || column.length !== response.hourly.time?.length) {
      throw new ProviderError('invalidResponse', `${key} is not one value in ${expectedUnit} for each time.`);
    }
    return [column];
  });
  return preferred.map((value, row) => value ?? fallback[row]);
}

/** Precipitation, gust and weather code are stamped at the end of their hour, so they come from the next row. */
function mapResponse(response: ForecastResponse): (HourPoint | null)[] {
  const times = response.hourly.time?.map((seconds) => (seconds ?? NaN) * 1000) ?? [];
  const temperatures = mergeModelColumns(response, 'temperature_2m');
  const amounts = mergeModelColumns(response, 'precipitation');
  const windSpeeds = mergeModelColumns(response, 'wind_speed_10m');
  const gusts = mergeModelColumns(response, 'wind_gusts_10m');
  const directions = mergeModelColumns(response, 'wind_direction_10m');
  const humidities = mergeModelColumns(response, 'relative_humidity_2m');
  const pressures = mergeModelColumns(response, 'pressure_msl');
  const cloudCovers = mergeModelColumns(response, 'cloud_cover');
  const visibilities = mergeModelColumns(response, 'visibility');
  const dewPoints = mergeModelColumns(response, 'dew_point_2m');
  const weatherCodes = mergeModelColumns(response, 'weather_code');

  return times.map((time, row) => {
    const nextRow = row + 1;
    if (times[nextRow] !== time + HOUR_MS) return null;
    return createHourPoint({
      time,
      tempC: temperatures[row],
      precipMm: amounts[nextRow],
      windMs: windSpeeds[row],
      gustMs: gusts[nextRow],
      windDirectionDeg: directions[row],
      humidityPct: humidities[row],
      pressureHpa: pressures[row],
      cloudPct: cloudCovers[row],
      visibilityM: visibilities[row],
      dewPointC: dewPoints[row],
      symbol: WMO_SYMBOLS[weatherCodes[nextRow] ?? NaN],
    });
  });
}

export function createOpenMeteoForecastSource(http: HttpClient): ForecastSource {
  return {
    async fetchForecast({ coordinates, hasPriority }) {
      const request = {
        url: FORECAST_URL,
        params: {
          hourly: VARIABLES.join(),
          models: MODELS.join(),
          wind_speed_unit: 'ms',
          timeformat: 'unixtime',
          // A zone with a fractional offset would move the stamps off whole UTC hours.
          timezone: 'GMT',
          // 11 UTC days hold 10 local days in any zone.
          forecast_days: 11,
        },
        hasPriority,
      };
      const response = await fetchPointData(http, request, coordinates, forecastSchema);
      return createSourceForecast(mapResponse(response), Date.now());
    },
  };
}
