import { defineStrings } from '../defineStrings';

export const precipitation = defineStrings({
  en: { title: 'Precipitation', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Sade', loadFailed: 'Tiedot eivät latautuneet.' },
});
