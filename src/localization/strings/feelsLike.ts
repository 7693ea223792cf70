import { defineStrings } from '../defineStrings';

export const feelsLike = defineStrings({
  en: {
    title: 'Feels like',
    loadFailed: 'The forecast didn’t load.',
    empty: 'No source has a forecast for this hour.',
    caption: 'Feels like now',
    cause: {
      none: 'Feels the same as the air temperature',
      coldWind: 'A wind of %{wind} makes %{air} feel colder',
      hotWind: 'A hot wind of %{wind} makes %{air} feel hotter',
      humidAir: 'Humidity of %{humidity} makes %{air} feel warmer',
      dryAir: 'Dry air makes %{air} feel cooler',
    },
    air: 'Air',
    wind: 'Wind',
    humidity: 'Humidity',
    dewPoint: 'Dew point',
    noEffect: 'No effect',
    breakdown: 'Why it feels this way',
    formulaNote:
      'Calculated from the consensus with the Finnish Meteorological Institute’s formula, for the shade. Direct sun feels warmer.',
    comfort: {
      crisp: 'Crisp',
      pleasant: 'Pleasant',
      humid: 'Humid',
      muggy: 'Muggy',
      oppressive: 'Stifling',
    },
    dewPointTitle: 'Dew point %{temperature}',
    dewPointNote:
      'Moisture condenses when the air cools to %{temperature}. The higher the dew point, the muggier it feels.',
    dampNote: 'The air is close to its dew point, so fog, dew or hoar frost forms easily.',
    chartTitle: 'Next 24 hours (%{unit})',
  },
  fi: {
    title: 'Tuntuu kuin',
    loadFailed: 'Ennuste ei latautunut.',
    empty: 'Millään lähteellä ei ole ennustetta tälle tunnille.',
    caption: 'Tuntuu nyt kuin',
    cause: {
      none: 'Tuntuu samalta kuin mittari näyttää',
      coldWind: 'Tuulessa (%{wind}) %{air} tuntuu kylmemmältä',
      hotWind: 'Kuumassa tuulessa (%{wind}) %{air} tuntuu kuumemmalta',
      humidAir: 'Kosteassa ilmassa (%{humidity}) %{air} tuntuu lämpimämmältä',
      dryAir: 'Kuivassa ilmassa %{air} tuntuu viileämmältä',
    },
    air: 'Ilma',
    wind: 'Tuuli',
    humidity: 'Kosteus',
    dewPoint: 'Kastepiste',
    noEffect: 'Ei vaikuta',
    breakdown: 'Mistä tuntuma syntyy',
    formulaNote:
      'Laskettu konsensuksesta Ilmatieteen laitoksen kaavalla varjoon. Auringossa tuntuu lämpimämmältä.',
    comfort: {
      crisp: 'Raikas',
      pleasant: 'Mukava',
      humid: 'Kostea',
      muggy: 'Hiostava',
      oppressive: 'Tukala',
    },
    dewPointTitle: 'Kastepiste %{temperature}',
    dewPointNote:
      'Kosteus tiivistyy, kun ilma jäähtyy lukemaan %{temperature}. Mitä korkeampi kastepiste, sitä hiostavampi sää.',
    dampNote: 'Ilma on lähellä kastepistettään, joten sumua, kastetta tai kuuraa syntyy herkästi.',
    chartTitle: 'Seuraavat 24 tuntia (%{unit})',
  },
});
