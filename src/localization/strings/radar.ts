import { defineStrings } from '../defineStrings';

export const radar = defineStrings({
  en: { title: 'Radar', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Sadetutka', loadFailed: 'Tiedot eivät latautuneet.' },
});
