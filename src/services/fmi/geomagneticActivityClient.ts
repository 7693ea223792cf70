import { number, object, string } from 'yup';

import type { Magnetometer } from '../../domain/spaceWeather';
import type { HttpClient } from '../http/HttpClient';
import { parseJsonResponse, validateResponse } from '../http/validation';
import type { GeomagneticActivityClient } from '../interfaces/GeomagneticActivityClient';

const R_INDEX_URL = 'https://space.fmi.fi/MIRACLE/RWC/data/r_index_latest_en.json';

/** FMI separates the date and the time with a space, which Hermes does not parse. */
function parseTime(text: string): number {
  return Date.parse(text.replace(' ', 'T'));
}

const responseSchema = object({ data: object().required() });
const indexSchema = number().min(0).lessThan(Infinity);
const stationSchema = object({
  Station: string().required(),
  Time: string()
    .required()
    .matches(/[+-]\d\d:\d\d$/)
    .test((text = '') => Number.isFinite(parseTime(String(text)))),
  'R-index': indexSchema.nullable().defined(),
  'Geographic latitude': number().min(-90).max(90).required(),
  'Geographic longitude': number().min(-180).max(180).required(),
  'Limit value lower': indexSchema.required(),
  'Limit value higher': indexSchema.required(),
}).required();

function readMagnetometer(value: unknown): Magnetometer[] {
  const station = validateResponse(stationSchema, value);
  if (station['R-index'] === null) return [];
  return [
    {
      name: station.Station,
      lat: station['Geographic latitude'],
      lon: station['Geographic longitude'],
      measuredAt: parseTime(station.Time),
      rIndex: station['R-index'],
      lowerLimit: station['Limit value lower'],
      upperLimit: station['Limit value higher'],
    },
  ];
}

export function createGeomagneticActivityClient(http: HttpClient): GeomagneticActivityClient {
  return {
    async fetchMagnetometers() {
      const { body } = await http.get({ url: R_INDEX_URL });
      return Object.values(parseJsonResponse(responseSchema, body).data).flatMap(readMagnetometer);
    },
  };
}
