import { defineStrings } from '../defineStrings';

export const visibility = defineStrings({
  en: {
    title: 'Visibility',
    loadFailed: 'The visibility forecast didn’t load.',
    spokenMetres: '%{value} metres',
    class: {
      veryPoor: 'Very poor visibility',
      poor: 'Poor visibility',
      moderate: 'Moderate visibility',
      good: 'Good visibility',
      veryGood: 'Very good visibility',
    },
    fogSpell: {
      one: '%{sources} expects fog %{period}',
      other: '%{sources} expect fog %{period}',
    },
    lowestAt: 'Down to %{distance} around %{time}. No MET Norway data.',
    lowestNow: 'Lowest now, %{distance}. No MET Norway data.',
    and: 'and',
    fog: 'Fog',
    fogBy: 'Fog: %{sources}',
    noFog: 'No fog expected',
    notForecast: 'Doesn’t forecast visibility',
    lowest: 'Lowest consensus',
    highest: 'Highest consensus',
  },
  fi: {
    title: 'Näkyvyys',
    loadFailed: 'Näkyvyysennuste ei latautunut.',
    spokenMetres: '%{value} metriä',
    class: {
      veryPoor: 'Erittäin huono näkyvyys',
      poor: 'Huono näkyvyys',
      moderate: 'Kohtalainen näkyvyys',
      good: 'Hyvä näkyvyys',
      veryGood: 'Erittäin hyvä näkyvyys',
    },
    fogSpell: {
      one: '%{sources} ennustaa sumua %{period}',
      other: '%{sources} ennustavat sumua %{period}',
    },
    lowestAt: 'Heikoin %{time}: %{distance}. Ei MET Norwayn tietoja.',
    lowestNow: 'Heikoin nyt: %{distance}. Ei MET Norwayn tietoja.',
    and: 'ja',
    fog: 'Sumu',
    fogBy: 'Sumua: %{sources}',
    noFog: 'Ei sumua',
    notForecast: 'Ei ennusta näkyvyyttä',
    lowest: 'Heikoin konsensus',
    highest: 'Paras konsensus',
  },
});
