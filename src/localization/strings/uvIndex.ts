import { defineStrings } from '../defineStrings';

export const uvIndex = defineStrings({
  en: { title: 'UV index', loadFailed: 'The data didn’t load.' },
  fi: { title: 'UV-indeksi', loadFailed: 'Tiedot eivät latautuneet.' },
});
