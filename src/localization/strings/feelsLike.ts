import { defineStrings } from '../defineStrings';

export const feelsLike = defineStrings({
  en: { title: 'Feels like', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Tuntuu kuin', loadFailed: 'Tiedot eivät latautuneet.' },
});
