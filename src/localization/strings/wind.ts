import { defineStrings } from '../defineStrings';

export const wind = defineStrings({
  en: { title: 'Wind', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Tuuli', loadFailed: 'Tiedot eivät latautuneet.' },
});
