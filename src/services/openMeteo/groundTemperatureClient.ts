import { object, string } from 'yup';

import { isPresent } from '../../domain/numbers';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { numberColumnSchema } from '../http/validation';
import type { GroundTemperatureClient } from '../interfaces/GroundTemperatureClient';
import { fetchPointData } from './fetchPointData';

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

const REQUEST = {
  url: 'https://api.open-meteo.com/v1/forecast',
  params: {
    hourly: 'surface_temperature',
    models: 'icon_seamless,gfs_seamless',
    timeformat: 'unixtime',
    timezone: 'GMT',
    // UTC days from today's midnight, so 7 whole days remain at any hour.
    forecast_days: 8,
  },
};

export function createGroundTemperatureClient(http: HttpClient): GroundTemperatureClient {
  return {
    async fetchHours(coordinates) {
      const { hourly, hourly_units: units } = await fetchPointData(
        http,
        REQUEST,
        coordinates,
        responseSchema,
      );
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
