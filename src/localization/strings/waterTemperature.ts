import { defineStrings } from '../defineStrings';

export const waterTemperature = defineStrings({
  en: { title: 'Water temperature', loadFailed: 'The data didn’t load.' },
  fi: { title: 'Veden lämpötila', loadFailed: 'Tiedot eivät latautuneet.' },
});
