import { object } from 'yup';

import { AIR_QUALITY_VARIABLES } from '../../domain/airQuality';
import { floorToHour, HOUR_MS } from '../../domain/time';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { numberColumnSchema } from '../http/validation';
import type { AirQualityClient } from '../interfaces/AirQualityClient';
import { fetchPointData } from './fetchPointData';

const responseSchema = object({
  hourly: object(
    Object.fromEntries(
      ['time', ...AIR_QUALITY_VARIABLES].map((name) => [name, numberColumnSchema.required()]),
    ),
  ).required(),
});

const REQUEST = {
  url: 'https://air-quality-api.open-meteo.com/v1/air-quality',
  params: {
    hourly: AIR_QUALITY_VARIABLES.join(),
    timeformat: 'unixtime',
    timezone: 'GMT',
    // The local day of any time zone starts within the previous or the current UTC day.
    past_days: 1,
    forecast_days: 5,
  },
};

export function createAirQualityClient(http: HttpClient): AirQualityClient {
  return {
    async fetchAirQuality(coordinates) {
      const { hourly } = await fetchPointData(http, REQUEST, coordinates, responseSchema);
      const { time: times = [], ...columns } = hourly;
      const startTime = floorToHour((times[0] ?? 0) * 1000);
      const isHourlySeries =
        times.length > 0 &&
        times.every((seconds, hourIndex) => seconds === (startTime + hourIndex * HOUR_MS) / 1000) &&
        Object.values(columns).every((column) => column.length === times.length);
      if (!isHourlySeries) {
        throw new ProviderError('invalidResponse', 'The columns are not one series of consecutive hours.');
      }
      return { startTime, columns };
    },
  };
}
