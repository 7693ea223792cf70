import { defineStrings } from '../defineStrings';

export const waterTemperature = defineStrings({
  en: {
    title: 'Water temperature',
    loadFailed: 'Water temperatures didn’t load.',
    sentence: { lake: 'Inland water is %{feel}', sea: 'The sea is %{feel}' },
    feel: {
      icy: 'ice-cold',
      cold: 'cold for swimming',
      cool: 'cool for swimming',
      pleasant: 'pleasant for swimming',
      warm: 'warm for swimming',
    },
    heading: { lake: 'Lakes and rivers', sea: 'Sea' },
    failed: { lake: 'Lake temperatures didn’t load.', sea: 'Sea temperatures didn’t load.' },
    missing: { lake: 'No current lake measurements.', sea: 'No current sea measurements.' },
    lakesFrozen: 'Frozen lakes aren’t measured.',
    emptyInWinter: 'Frozen lakes aren’t measured, and no sea station is reporting right now.',
    note: {
      lake: 'Measured near the shore at a depth of 20 cm, each morning of the open-water season.',
      sea: 'Measured at coastal stations and buoys. A shallow beach can be warmer.',
    },
    historyTitle: 'Past week',
  },
  fi: {
    title: 'Veden lämpötila',
    loadFailed: 'Veden lämpötilat eivät latautuneet.',
    sentence: { lake: 'Sisävesi on %{feel}', sea: 'Merivesi on %{feel}' },
    feel: {
      icy: 'jääkylmää',
      cold: 'uimarille kylmää',
      cool: 'uimarille viileää',
      pleasant: 'uimarille sopivaa',
      warm: 'uimarille lämmintä',
    },
    heading: { lake: 'Järvet ja joet', sea: 'Meri' },
    failed: { lake: 'Järvien lämpötilat eivät latautuneet.', sea: 'Meren lämpötilat eivät latautuneet.' },
    missing: { lake: 'Järviltä ei ole tuoreita mittauksia.', sea: 'Mereltä ei ole tuoreita mittauksia.' },
    lakesFrozen: 'Jäätyneitä järviä ei mitata.',
    emptyInWinter: 'Jäätyneitä järviä ei mitata, eikä meriasemilta juuri nyt saada mittauksia.',
    note: {
      lake: 'Mitataan avovesikaudella joka aamu rannan läheltä 20 cm:n syvyydestä.',
      sea: 'Mitataan rannikkoasemilla ja poijuilla. Matalalla rannalla vesi voi olla lämpimämpää.',
    },
    historyTitle: 'Kulunut viikko',
  },
});
