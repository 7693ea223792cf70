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
      one: '%{sources} expects fog %{period}, down to %{distance}',
      other: '%{sources} expect fog %{period}, down to %{distance}',
    },
    lowestAt: 'Lowest %{time}, %{distance}. MET Norway has no visibility data.',
    lowestNow: 'Lowest now, %{distance}. MET Norway has no visibility data.',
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
      one: '%{sources} ennustaa sumua %{period}, näkyvyys vain %{distance}',
      other: '%{sources} ennustavat sumua %{period}, näkyvyys vain %{distance}',
    },
    lowestAt: 'Heikoin %{time}: %{distance}. MET Norway ei ennusta näkyvyyttä.',
    lowestNow: 'Heikoin nyt: %{distance}. MET Norway ei ennusta näkyvyyttä.',
    and: 'ja',
    fog: 'Sumu',
    fogBy: 'Sumua: %{sources}',
    noFog: 'Ei sumua',
    notForecast: 'Ei ennusta näkyvyyttä',
    lowest: 'Heikoin konsensus',
    highest: 'Paras konsensus',
  },
});
