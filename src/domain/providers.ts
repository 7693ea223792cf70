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
