import { defineStrings } from '../defineStrings';

export const sunMoon = defineStrings({
  en: { title: 'Sun and moon', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Aurinko ja kuu', loadFailed: 'Tiedot eivät latautuneet.' },
});
