import { defineStrings } from '../defineStrings';

export const cloudiness = defineStrings({
  en: { title: 'Cloudiness', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Pilvisyys', loadFailed: 'Tiedot eivät latautuneet.' },
});
