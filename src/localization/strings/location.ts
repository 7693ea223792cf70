import { defineStrings } from '../defineStrings';

export const location = defineStrings({
  en: {
    title: 'Current location',
    useLocation: 'Use my location',
    disabled: 'The weather wherever you are',
    locating: 'Finding your location…',
    unavailable: 'Not available',
    openSettings: 'Open settings',
    allow: 'Allow',
    problem: {
      undetermined: 'Kolme needs your permission to find where you are.',
      denied: 'Kolme isn’t allowed to use your location. Approximate location is enough.',
      off: 'Location is switched off on this phone.',
      timeout: 'Your location wasn’t found in time. It may help to go near a window.',
    },
  },
  fi: {
    title: 'Nykyinen sijainti',
    useLocation: 'Käytä sijaintiani',
    disabled: 'Sää siellä, missä olet',
    locating: 'Haetaan sijaintia…',
    unavailable: 'Ei saatavilla',
    openSettings: 'Avaa asetukset',
    allow: 'Salli',
    problem: {
      undetermined: 'Kolme tarvitsee luvan sijaintisi käyttöön.',
      denied: 'Sijainnin käyttö on estetty. Likimääräinen sijainti riittää.',
      off: 'Puhelimen sijainti on pois päältä.',
      timeout: 'Sijaintia ei löytynyt ajoissa. Kokeile ikkunan lähellä.',
    },
  },
});
