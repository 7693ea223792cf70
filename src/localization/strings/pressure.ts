import { defineStrings } from '../defineStrings';

export const pressure = defineStrings({
  en: {
    title: 'Air pressure',
    loadFailed: 'The pressure forecast didn’t load.',
    spoken: '%{value} hectopascals',
    direction: {
      steady: 'Steady',
      rising: 'Rising',
      falling: 'Falling',
      risingFast: 'Rising quickly',
      fallingFast: 'Falling quickly',
    },
    trendSentence: '%{direction}, %{change} in the next 3 hours',
    steadySentence: 'Steady for the next 3 hours',
    change: '%{change} in 3 hours',
    noTrend: 'Trend not known',
    highest: 'Highest',
    lowest: 'Lowest',
  },
  fi: {
    title: 'Ilmanpaine',
    loadFailed: 'Ilmanpaine-ennuste ei latautunut.',
    spoken: '%{value} hehtopascalia',
    direction: {
      steady: 'Vakaa',
      rising: 'Nousee',
      falling: 'Laskee',
      risingFast: 'Nousee nopeasti',
      fallingFast: 'Laskee nopeasti',
    },
    trendSentence: '%{direction} %{change} seuraavassa 3 tunnissa',
    steadySentence: 'Pysyy vakaana seuraavat 3 tuntia',
    change: '%{change} / 3 tuntia',
    noTrend: 'Suunta ei tiedossa',
    highest: 'Korkein',
    lowest: 'Matalin',
  },
});
