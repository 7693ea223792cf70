import { array, object, string } from 'yup';

import { ENSEMBLE_DAY_COUNT, summarizeMembers } from '../../domain/ensemble';
import { isPresent } from '../../domain/numbers';
import { DAY_MS } from '../../domain/time';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { numberColumnSchema, validateResponse } from '../http/validation';
import type { EnsembleClient } from '../interfaces/EnsembleClient';
import { fetchPointData } from './fetchPointData';

/** The key without a suffix is the control member, not the ensemble mean. */
const MEMBER_KEY_PATTERN = /^temperature_2m_mean(_member\d+)?$/;

const dateSchema = string()
  .required()
  .matches(/^\d{4}-\d\d-\d\d$/)
  .test((date) => Number.isFinite(Date.parse(date)));

const responseSchema = object({
  daily_units: object({ temperature_2m_mean: string().required().oneOf(['°C']) }).required(),
  daily: object({ time: array(dateSchema).required() }).required(),
});

const REQUEST = {
  url: 'https://ensemble-api.open-meteo.com/v1/ensemble',
  params: {
    models: 'ncep_gefs05',
    daily: 'temperature_2m_mean',
    forecast_days: ENSEMBLE_DAY_COUNT,
    timezone: 'auto',
  },
};

export function createEnsembleClient(http: HttpClient): EnsembleClient {
  return {
    async fetchDays(coordinates) {
      const { daily } = await fetchPointData(http, REQUEST, coordinates, responseSchema);
      const members = Object.entries(daily)
        .filter(([key]) => MEMBER_KEY_PATTERN.test(key))
        .map(([, column]) => validateResponse(numberColumnSchema.required(), column));

      const days = daily.time.flatMap((date, dayIndex) => {
        const tempsC = members.map((member) => member[dayIndex]).filter(isPresent);
        return tempsC.length > 0 ? [summarizeMembers(Date.parse(date) / DAY_MS, tempsC)] : [];
      });
      if (days.length === 0) throw new ProviderError('noData', 'The response has no day with members.');
      return days;
    },
  };
}
