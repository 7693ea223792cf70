import type { Place, PlaceCandidate } from '../src/domain/place';
import { DEFAULT_QUICK_VIEW_ID } from '../src/domain/quickViewIds';

export function createCandidate(
  name: string,
  lat: number,
  lon: number,
  adminArea: string,
  countryCode = 'FI',
  countryName = 'Finland',
  timeZone = 'Europe/Helsinki',
): PlaceCandidate {
  return { name, lat, lon, adminArea, countryCode, countryName, timeZone };
}

function createPlace(id: string, ...fields: Parameters<typeof createCandidate>): Place {
  return {
    ...createCandidate(...fields),
    id,
    isCurrentLocation: false,
    quickViewId: DEFAULT_QUICK_VIEW_ID,
    createdAt: '2026-09-01T00:00:00.000Z',
  };
}

export const TAMPERE = createPlace('tampere', 'Tampere', 61.4991, 23.7871, 'Pirkanmaa');
export const MALAGA = createPlace(
  'malaga',
  'Málaga',
  36.7202,
  -4.4203,
  'Andalusia',
  'ES',
  'Spain',
  'Europe/Madrid',
);
export const HELSINKI = createPlace('helsinki', 'Helsinki', 60.1695, 24.9354, 'Uusimaa');
export const UTSJOKI = createPlace('utsjoki', 'Utsjoki', 69.9086, 27.0284, 'Lapland');
export const MARIEHAMN = createPlace(
  'mariehamn',
  'Mariehamn',
  60.0973,
  19.9348,
  'Mariehamn',
  'AX',
  '',
  'Europe/Mariehamn',
);
export const OSLO = createPlace('oslo', 'Oslo', 59.9127, 10.7461, 'Oslo', 'NO', 'Norway', 'Europe/Oslo');
export const DELHI = createPlace('delhi', 'Delhi', 28.6519, 77.2315, 'Delhi', 'IN', 'India', 'Asia/Kolkata');

export const SAMPLE_PLACES = [
  TAMPERE,
  MALAGA,
  HELSINKI,
  UTSJOKI,
  MARIEHAMN,
  OSLO,
  DELHI,
  createPlace('mantta', 'Mänttä-Vilppula', 62.0296, 24.6234, 'Pirkanmaa'),
  createPlace('oulu', 'Oulu', 65.0124, 25.4682, 'North Ostrobothnia'),
  createPlace('turku', 'Turku', 60.4515, 22.2687, 'Southwest Finland'),
  createPlace('kuopio', 'Kuopio', 62.8924, 27.677, 'North Savo'),
  createPlace('rovaniemi', 'Rovaniemi', 66.499, 25.6887, 'Lapland'),
  createPlace('hanko', 'Hanko', 59.8333, 22.95, 'Uusimaa'),
  createPlace('stockholm', 'Stockholm', 59.3294, 18.0687, 'Stockholm', 'SE', 'Sweden', 'Europe/Stockholm'),
  createPlace('tallinn', 'Tallinn', 59.437, 24.7535, 'Harju', 'EE', 'Estonia', 'Europe/Tallinn'),
  createPlace(
    'reykjavik',
    'Reykjavík',
    64.1355,
    -21.8954,
    'Capital Region',
    'IS',
    'Iceland',
    'Atlantic/Reykjavik',
  ),
  createPlace('madrid', 'Madrid', 40.4165, -3.7026, 'Madrid', 'ES', 'Spain', 'Europe/Madrid'),
  createPlace('toronto', 'Toronto', 43.7064, -79.3986, 'Ontario', 'CA', 'Canada', 'America/Toronto'),
  createPlace(
    'sydney',
    'Sydney',
    -33.8679,
    151.2073,
    'New South Wales',
    'AU',
    'Australia',
    'Australia/Sydney',
  ),
  createPlace('nairobi', 'Nairobi', -1.2833, 36.8167, 'Nairobi County', 'KE', 'Kenya', 'Africa/Nairobi'),
];
