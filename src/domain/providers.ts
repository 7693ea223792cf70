export const PROVIDER_URLS = {
  fmi: 'https://en.ilmatieteenlaitos.fi/open-data',
  metno: 'https://api.met.no/',
  openmeteo: 'https://open-meteo.com/',
  cams: 'https://atmosphere.copernicus.eu/',
  geonames: 'https://www.geonames.org/',
  noaa: 'https://www.swpc.noaa.gov/',
  digitraffic: 'https://www.digitraffic.fi/en/',
  syke: 'https://www.syke.fi/en',
  stuk: 'https://stuk.fi/en',
  turkuUniversity: 'https://norkko.fi/',
} as const;

export type ProviderId = keyof typeof PROVIDER_URLS;

export const LICENCE_URLS = {
  ccBy: 'https://creativecommons.org/licenses/by/4.0/',
  nlod: 'https://data.norge.no/nlod/en/2.0',
} as const;

type LicenceId = keyof typeof LICENCE_URLS | 'publicDomain' | 'copyright';

/** In display order. CAMS and GeoNames data arrives through Open-Meteo, and STUK's through FMI. */
export const PROVIDER_LICENCES: readonly { providerId: ProviderId; licenceIds: readonly LicenceId[] }[] = [
  { providerId: 'fmi', licenceIds: ['ccBy'] },
  { providerId: 'metno', licenceIds: ['ccBy', 'nlod'] },
  { providerId: 'openmeteo', licenceIds: ['ccBy'] },
  { providerId: 'cams', licenceIds: ['ccBy'] },
  { providerId: 'geonames', licenceIds: ['ccBy'] },
  { providerId: 'digitraffic', licenceIds: ['ccBy'] },
  { providerId: 'syke', licenceIds: ['ccBy'] },
  { providerId: 'stuk', licenceIds: ['ccBy'] },
  { providerId: 'turkuUniversity', licenceIds: ['copyright'] },
  { providerId: 'noaa', licenceIds: ['publicDomain'] },
];
