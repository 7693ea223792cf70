import { defineStrings } from '../defineStrings';

export const frost = defineStrings({
  en: { title: 'Frost risk', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Hallanvaara', loadFailed: 'Tiedot eivät latautuneet.' },
});
