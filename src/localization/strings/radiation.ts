import { defineStrings } from '../defineStrings';

export const radiation = defineStrings({
  en: { title: 'Radiation', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Säteily', loadFailed: 'Tiedot eivät latautuneet.' },
});
