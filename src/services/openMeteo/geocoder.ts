import { array, number, object, string, type InferType } from 'yup';

import { roundCoordinates } from '../../domain/coordinates';
import type { PlaceCandidate } from '../../domain/place';
import { isValidTimeZone } from '../../domain/time';
import type { HttpClient } from '../http/HttpClient';
import { parseJsonResponse } from '../http/validation';
import type { Geocoder } from '../interfaces/Geocoder';

const SEARCH_URL = 'https://geocoding-api.open-meteo.com/v1/search';
const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';
const RESULT_COUNT = 10;
const SUBREGION_FIELDS = ['admin2', 'admin3', 'admin4'] as const;

// The service omits every empty field, and `results` when nothing matches.
const resultSchema = object({
  name: string().required(),
  latitude: number().min(-90).max(90).required(),
  longitude: number().min(-180).max(180).required(),
  timezone: string(),
  country_code: string(),
  country: string(),
  admin1: string(),
  admin2: string(),
  admin3: string(),
  admin4: string(),
});
const searchSchema = object({ results: array(resultSchema.required()) });

const timeZoneSchema = object({ timezone: string().required().test(isValidTimeZone) });

type SearchResult = InferType<typeof resultSchema>;

function hasValidTimeZone(result: SearchResult): result is SearchResult & { timezone: string } {
  return result.timezone !== undefined && isValidTimeZone(result.timezone);
}

function areNamesakes(left: SearchResult, right: SearchResult): boolean {
  return left.name === right.name && left.admin1 === right.admin1 && left.country_code === right.country_code;
}

/** "63.68°N 25.97°E" */
function formatPosition({ latitude, longitude }: SearchResult): string {
  const latitudeText = `${Math.abs(latitude).toFixed(2)}°${latitude < 0 ? 'S' : 'N'}`;
  return `${latitudeText} ${Math.abs(longitude).toFixed(2)}°${longitude < 0 ? 'W' : 'E'}`;
}

/** The service can list one place twice, for example as a town and as a municipality. */
function isFirstAtPosition(result: SearchResult, index: number, results: readonly SearchResult[]): boolean {
  return !results
    .slice(0, index)
    .some((other) => areNamesakes(result, other) && formatPosition(result) === formatPosition(other));
}

/** The region. For namesakes in one region, a subregion or the position that tells them apart comes first. */
function getAdminArea(result: SearchResult, results: readonly SearchResult[]): string {
  const namesakes = results.filter((other) => other !== result && areNamesakes(result, other));
  if (namesakes.length === 0) return result.admin1 ?? '';
  const uniqueField = SUBREGION_FIELDS.find(
    (field) => result[field] && namesakes.every((other) => other[field] !== result[field]),
  );
  const qualifier = uniqueField ? result[uniqueField] : formatPosition(result);
  return [qualifier, result.admin1].filter(Boolean).join(', ');
}

function mapResults(results: readonly SearchResult[]): PlaceCandidate[] {
  const usableResults = results.filter(hasValidTimeZone).filter(isFirstAtPosition);
  return usableResults.map((result) => ({
    name: result.name,
    ...roundCoordinates({ lat: result.latitude, lon: result.longitude }),
    countryCode: result.country_code ?? '',
    countryName: result.country ?? '',
    adminArea: getAdminArea(result, usableResults),
    timeZone: result.timezone,
  }));
}

export function createGeocoder(http: HttpClient): Geocoder {
  return {
    async searchPlaces(query, language, signal) {
      const { body } = await http.get({
        url: SEARCH_URL,
        params: { name: query.trim(), count: RESULT_COUNT, language, format: 'json' },
        // Keeps the search text out of the phone's HTTP cache.
        headers: { 'Cache-Control': 'no-store' },
        signal,
      });
      return mapResults(parseJsonResponse(searchSchema, body).results ?? []);
    },

    async fetchTimeZone(coordinates) {
      const { lat, lon } = roundCoordinates(coordinates);
      const { body } = await http.get({
        url: FORECAST_URL,
        params: { latitude: lat, longitude: lon, timezone: 'auto' },
      });
      return parseJsonResponse(timeZoneSchema, body).timezone;
    },
  };
}
