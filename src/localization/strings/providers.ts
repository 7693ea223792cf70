import { defineStrings } from '../defineStrings';

export const providers = defineStrings({
  en: {
    creditPrefix: 'Data by',
    name: {
      fmi: 'FMI',
      metno: 'MET Norway',
      openmeteo: 'Open-Meteo.com',
      cams: 'CAMS ENSEMBLE',
      geonames: 'GeoNames',
      noaa: 'NOAA SWPC',
      digitraffic: 'Fintraffic / digitraffic.fi',
      syke: 'Finnish Environment Institute',
      stuk: 'STUK',
      turkuUniversity: 'University of Turku',
    },
  },
  fi: {
    creditPrefix: 'Tiedot:',
    name: {
      fmi: 'Ilmatieteen laitos',
      metno: 'MET Norway',
      openmeteo: 'Open-Meteo.com',
      cams: 'CAMS ENSEMBLE',
      geonames: 'GeoNames',
      noaa: 'NOAA SWPC',
      digitraffic: 'Fintraffic / digitraffic.fi',
      syke: 'Suomen ympäristökeskus',
      stuk: 'STUK',
      turkuUniversity: 'Turun yliopisto',
    },
  },
});
