import { defineStrings } from '../defineStrings';

export const warnings = defineStrings({
  en: { title: 'Warnings', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Varoitukset', loadFailed: 'Tiedot eivät latautuneet.' },
});
