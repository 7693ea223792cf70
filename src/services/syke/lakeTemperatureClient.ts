import { array, mixed, number, object, string, type InferType } from 'yup';

import { FINLAND_TIME_ZONE, type Measurement, type StationReading } from '../../domain/stations';
import { DAY_MS, getTimeOnLocalDay } from '../../domain/time';
import { isPlausibleWaterTemperature } from '../../domain/waterTemperature';
import type { HttpClient } from '../http/HttpClient';
import { parseJsonResponse } from '../http/validation';
import type { LakeTemperatureClient } from '../interfaces/LakeTemperatureClient';

const BASE_URL = 'https://rajapinnat.ymparisto.fi/api/Hydrologiarajapinta/1.1/odata';
/** Quantity 11 is surface temperature and state 1 is active. */
const ACTIVE_SITE_FILTER = 'Suure_Id eq 11 and Tila_Id eq 1';
/** 36 sites with 8 daily values each fit one page of 500 rows. */
const HISTORY_MS = 7 * DAY_MS;
const MEASUREMENT_HOUR = 8;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

const siteSchema = object({
  Paikka_Id: number().required(),
  Nimi: string().required(),
  KoordLat: string().nullable(),
  KoordLong: string().nullable(),
});
const rowSchema = object({
  Paikka_Id: number().required(),
  Aika: string().required(),
  Arvo: mixed().nullable(),
});
const sitesSchema = object({ value: array(siteSchema).required() }).required();
const rowsSchema = object({ value: array(rowSchema).required() }).required();

/** "612803" is 61° 28′ 03″. Any other form gives NaN. */
function parseDegreesMinutesSeconds(text: string | null | undefined): number {
  const [, degrees, minutes, seconds] = text?.match(/^(\d\d)(\d\d)(\d\d)$/) ?? [];
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

/** `Aika` is a date label without a time zone, and `Arvo` is a number in a string. */
function readMeasurement({ Aika, Arvo }: InferType<typeof rowSchema>): Measurement[] {
  const dayNumber = Date.parse(`${Aika.slice(0, DATE_LENGTH)}T00:00:00Z`) / DAY_MS;
  const value = parseFloat(String(Arvo));
  if (!Number.isInteger(dayNumber) || !isPlausibleWaterTemperature(value)) return [];
  return [{ time: getTimeOnLocalDay(dayNumber, MEASUREMENT_HOUR, FINLAND_TIME_ZONE), value }];
}

function readSite(site: InferType<typeof siteSchema>, rows: InferType<typeof rowSchema>[]): StationReading[] {
  const history = rows
    .filter((row) => row.Paikka_Id === site.Paikka_Id)
    .flatMap(readMeasurement)
    .sort((left, right) => left.time - right.time);
  const latest = history.at(-1);
  const lat = parseDegreesMinutesSeconds(site.KoordLat);
  const lon = parseDegreesMinutesSeconds(site.KoordLong);
  if (!latest || Number.isNaN(lat + lon)) return [];
  // Some names have a trailing space or no space after the comma.
  const name = site.Nimi.trim().replace(/,\s*/g, ', ');
  return [{ name, lat, lon, ...latest, isDaily: true, history }];
}

export function createLakeTemperatureClient(http: HttpClient): LakeTemperatureClient {
  async function fetchEntities(entityName: string, filter: string): Promise<string> {
    const { body } = await http.get({
      // `params` would encode each space as "+".
      url: `${BASE_URL}/${entityName}?$filter=${encodeURI(filter)}`,
      headers: { Accept: 'application/json' },
    });
    return body;
  }

  return {
    async fetchReadings() {
      const startDate = new Date(Date.now() - HISTORY_MS).toISOString().slice(0, DATE_LENGTH);
      const rowsBody = await fetchEntities('LampoPintavesi', `Aika ge datetime'${startDate}T00:00:00'`);
      const rows = parseJsonResponse(rowsSchema, rowsBody).value;
      if (rows.length === 0) return [];
      const sites = parseJsonResponse(sitesSchema, await fetchEntities('Paikka', ACTIVE_SITE_FILTER)).value;
      return sites.flatMap((site) => readSite(site, rows));
    },
  };
}
