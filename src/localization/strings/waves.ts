import { defineStrings } from '../defineStrings';

export const waves = defineStrings({
  en: { title: 'Waves', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Aallokko', loadFailed: 'Tiedot eivät latautuneet.' },
});
