import { defineStrings } from '../defineStrings';

export const longRange = defineStrings({
  en: { title: '35 days', loadFailed: 'The data didn’t load.' },
  fi: { title: '35 päivää', loadFailed: 'Tiedot eivät latautuneet.' },
});
