import { SAMPLE_PLACES } from '../../dev/samplePlaces';
import type { PlaceCandidate } from '../../src/domain/place';

type PlaceRow = [
  name: string,
  lat: number,
  lon: number,
  adminArea: string,
  countryCode: string,
  countryName: string,
  timeZone: string,
];

const FINLAND = ['FI', 'Finland', 'Europe/Helsinki'] as const;

const FURTHER_PLACES: PlaceRow[] = [
  ['Espoo', 60.2052, 24.6522, 'Uusimaa', ...FINLAND],
  ['Jyväskylä', 62.2415, 25.7209, 'Central Finland', ...FINLAND],
  ['Joensuu', 62.6012, 29.7632, 'North Karelia', ...FINLAND],
  ['Vaasa', 63.096, 21.6158, 'Ostrobothnia', ...FINLAND],
  ['Tammela', 60.8104, 23.7682, 'Kanta-Häme', ...FINLAND],
  ['Kilpisjärvi', 69.0489, 20.7945, 'Lapland', ...FINLAND],
  // Namesakes in one region, labelled as the real client labels them.
  ['Pyhäjärvi', 63.6809, 25.9734, 'Nivala-Haapajärvi, North Ostrobothnia', ...FINLAND],
  ['Pyhäjärvi', 66.0667, 28.6667, 'Koillismaa, North Ostrobothnia', ...FINLAND],
  ['Tromsø', 69.6489, 18.9551, 'Troms', 'NO', 'Norway', 'Europe/Oslo'],
  ['Longyearbyen', 78.2233, 15.6469, 'Svalbard', 'SJ', '', 'Arctic/Longyearbyen'],
  ['Copenhagen', 55.6759, 12.5655, 'Capital Region', 'DK', 'Denmark', 'Europe/Copenhagen'],
  ['Berlin', 52.5244, 13.4105, 'Berlin', 'DE', 'Germany', 'Europe/Berlin'],
  ['London', 51.5085, -0.1257, 'England', 'GB', 'United Kingdom', 'Europe/London'],
  ['Paris', 48.8534, 2.3488, 'Île-de-France', 'FR', 'France', 'Europe/Paris'],
  ['Rome', 41.8919, 12.5113, 'Lazio', 'IT', 'Italy', 'Europe/Rome'],
  ['London', 42.9834, -81.233, 'Ontario', 'CA', 'Canada', 'America/Toronto'],
  ['New York', 40.7143, -74.006, 'New York', 'US', 'United States', 'America/New_York'],
  ['Tampa', 27.9475, -82.4584, 'Florida', 'US', 'United States', 'America/New_York'],
  ['San Francisco', 37.7749, -122.4194, 'California', 'US', 'United States', 'America/Los_Angeles'],
  ['Honolulu', 21.3069, -157.8583, 'Hawaii', 'US', 'United States', 'Pacific/Honolulu'],
  ['Mexico City', 19.4285, -99.1277, 'Mexico City', 'MX', 'Mexico', 'America/Mexico_City'],
  ['São Paulo', -23.5475, -46.6361, 'São Paulo', 'BR', 'Brazil', 'America/Sao_Paulo'],
  ['Ushuaia', -54.8108, -68.3159, 'Tierra del Fuego', 'AR', 'Argentina', 'America/Argentina/Ushuaia'],
  ['Cairo', 30.0626, 31.2497, 'Cairo', 'EG', 'Egypt', 'Africa/Cairo'],
  ['Cape Town', -33.9258, 18.4232, 'Western Cape', 'ZA', 'South Africa', 'Africa/Johannesburg'],
  ['Kathmandu', 27.7017, 85.3206, 'Bagmati Province', 'NP', 'Nepal', 'Asia/Kathmandu'],
  ['Bangkok', 13.754, 100.5014, 'Bangkok', 'TH', 'Thailand', 'Asia/Bangkok'],
  ['Tokyo', 35.6895, 139.6917, 'Tokyo', 'JP', 'Japan', 'Asia/Tokyo'],
  ['Auckland', -36.8485, 174.7635, 'Auckland', 'NZ', 'New Zealand', 'Pacific/Auckland'],
  ['McMurdo Station', -77.846, 166.676, '', 'AQ', 'Antarctica', 'Antarctica/McMurdo'],
];

/** The places that the fake geocoder finds. */
export const KNOWN_PLACES: PlaceCandidate[] = [
  ...SAMPLE_PLACES.map(({ name, lat, lon, adminArea, countryCode, countryName, timeZone }) => ({
    name,
    lat,
    lon,
    adminArea,
    countryCode,
    countryName,
    timeZone,
  })),
  ...FURTHER_PLACES.map(([name, lat, lon, adminArea, countryCode, countryName, timeZone]) => ({
    name,
    lat,
    lon,
    adminArea,
    countryCode,
    countryName,
    timeZone,
  })),
];
