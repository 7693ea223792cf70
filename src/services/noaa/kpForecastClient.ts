import { array, number, object, string } from 'yup';

import type { HttpClient } from '../http/HttpClient';
import { parseJsonResponse, validateResponse } from '../http/validation';
import type { KpForecastClient } from '../interfaces/KpForecastClient';

const KP_FORECAST_URL = 'https://services.swpc.noaa.gov/products/noaa-planetary-k-index-forecast.json';

/** `time_tag` is UTC without a zone suffix. */
function parseTimeTag(timeTag: string): number {
  return Date.parse(`${timeTag.replace(' ', 'T')}Z`);
}

const rowsSchema = array(
  object({
    time_tag: string()
      .required()
      .test((timeTag) => Number.isFinite(parseTimeTag(String(timeTag)))),
    kp: number().min(0).max(9).nullable().defined(),
  }).required(),
)
  .min(1)
  .required();

const tableSchema = array(array(string().nullable()).required()).required();

/** NOAA's older format is a header row followed by arrays of strings. */
function convertTableToObjects(table: unknown) {
  const [header = [], ...rows] = validateResponse(tableSchema, table);
  return rows.map((row) => {
    const kpText = row[header.indexOf('kp')];
    return {
      time_tag: row[header.indexOf('time_tag')],
      kp: kpText === null ? null : parseFloat(kpText ?? ''),
    };
  });
}

export function createKpForecastClient(http: HttpClient): KpForecastClient {
  return {
    async fetchKpIntervals() {
      const { body } = await http.get({ url: KP_FORECAST_URL });
      const rows = parseJsonResponse(array().required(), body);
      // Rows marked `estimated` include the rest of the UTC day, so no row is dropped for its status.
      return validateResponse(rowsSchema, Array.isArray(rows[0]) ? convertTableToObjects(rows) : rows)
        .flatMap(({ time_tag, kp }) => (kp === null ? [] : [{ time: parseTimeTag(time_tag), kp }]))
        .sort((left, right) => left.time - right.time);
    },
  };
}
