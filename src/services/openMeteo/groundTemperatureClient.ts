import { object, string } from 'yup';

import { roundCoordinates } from '../../domain/coordinates';
import { isPresent } from '../../domain/numbers';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { numberColumnSchema, parseJsonResponse } from '../http/validation';
import type { GroundTemperatureClient } from '../interfaces/GroundTemperatureClient';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';
/** UTC days from today's midnight, so 7 whole days remain at any hour. */
const REQUEST_DAY_COUNT = 8;
/** In order of preference. The key has no model suffix when only one model answers. */
const COLUMN_KEYS = [
  'surface_temperature_icon_seamless',
  'surface_temperature_gfs_seamless',
  'surface_temperature',
] as const;

const responseSchema = object({
  hourly_units: object({
    time: string().required().oneOf(['unixtime']),
    surface_temperature_icon_seamless: string(),
    surface_temperature_gfs_seamless: string(),
    surface_temperature: string(),
  }).required(),
  hourly: object({
    time: numberColumnSchema.required(),
    surface_temperature_icon_seamless: numberColumnSchema,
    surface_temperature_gfs_seamless: numberColumnSchema,
    surface_temperature: numberColumnSchema,
  }).required(),
});

export function createGroundTemperatureClient(http: HttpClient): GroundTemperatureClient {
  return {
    async fetchHours(coordinates) {
      const { lat, lon } = roundCoordinates(coordinates);
      const { body } = await http.get({
        url: FORECAST_URL,
        params: {
          latitude: lat,
          longitude: lon,
          hourly: 'surface_temperature',
          models: 'icon_seamless,gfs_seamless',
          timeformat: 'unixtime',
          timezone: 'GMT',
          forecast_days: REQUEST_DAY_COUNT,
        },
      });
      const { hourly, hourly_units: units } = parseJsonResponse(responseSchema, body);
      const filledKeys = COLUMN_KEYS.filter((key) => hourly[key]?.some(isPresent));
      if (filledKeys.some((key) => units[key] !== '°C')) {
        throw new ProviderError('invalidResponse', 'The unit of surface_temperature is not °C.');
      }

      const hours = hourly.time.flatMap((unixSeconds, hourIndex) => {
        const tempC = filledKeys.map((key) => hourly[key]?.[hourIndex]).find(isPresent);
        return unixSeconds === null || tempC === undefined ? [] : [{ time: unixSeconds * 1000, tempC }];
      });
      if (hours.length === 0) throw new ProviderError('noData', 'The response has no surface_temperature.');
      return hours;
    },
  };
}
