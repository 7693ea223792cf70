import { defineStrings } from '../defineStrings';

export const visibility = defineStrings({
  en: { title: 'Visibility', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Näkyvyys', loadFailed: 'Tiedot eivät latautuneet.' },
});
