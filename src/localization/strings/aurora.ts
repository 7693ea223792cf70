import { defineStrings } from '../defineStrings';

export const aurora = defineStrings({
  en: { title: 'Aurora', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Revontulet', loadFailed: 'Tiedot eivät latautuneet.' },
});
