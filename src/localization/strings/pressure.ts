import { defineStrings } from '../defineStrings';

export const pressure = defineStrings({
  en: { title: 'Air pressure', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Ilmanpaine', loadFailed: 'Tiedot eivät latautuneet.' },
});
