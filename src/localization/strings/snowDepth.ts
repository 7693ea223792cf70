import { defineStrings } from '../defineStrings';

export const snowDepth = defineStrings({
  en: { title: 'Snow depth', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Lumensyvyys', loadFailed: 'Tiedot eivät latautuneet.' },
});
