import { defineStrings } from '../defineStrings';

export const pollen = defineStrings({
  en: { title: 'Pollen', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Siitepöly', loadFailed: 'Tiedot eivät latautuneet.' },
});
