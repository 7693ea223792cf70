import { defineStrings } from '../defineStrings';

export const airQuality = defineStrings({
  en: { title: 'Air quality', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Ilmanlaatu', loadFailed: 'Tiedot eivät latautuneet.' },
});
