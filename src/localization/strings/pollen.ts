import { defineStrings } from '../defineStrings';

export const pollen = defineStrings({
  en: {
    title: 'Pollen',
    loadFailed: 'The pollen bulletin didn’t load.',
    species: {
      hazel: 'Hazel',
      alder: 'Alder',
      birch: 'Birch',
      grasses: 'Grasses',
      mugwort: 'Mugwort',
      ragweed: 'Ragweed',
    },
    level: { none: 'None', low: 'Low', moderate: 'Moderate', high: 'High' },
    levelPhrase: '%{level} level',
    noneReported: 'None reported',
    mainSpecies: 'Mostly %{species}. %{source}',
    allSpecies: 'All species',
    period: { observed: 'Observed', forecast: 'Forecast' },
    source: {
      observed: 'Observed %{dates} in %{site}, %{distance} away.',
      forecast: 'Forecast for %{dates} in %{site}, %{distance} away.',
    },
    offSeason: {
      headline: 'Off season',
      sentence: 'Last bulletin %{date}. They usually resume in March.',
    },
    noBulletin: {
      headline: 'No bulletin',
      sentence: 'There are no current pollen levels. The last bulletin was on %{date}.',
    },
    thresholds:
      'Low is under 10 grains per cubic metre. High is over 100 for trees and over 30 for the other plants.',
    otherSites: 'Other sites',
    calendarTitle: 'Usual season',
    calendarNote:
      'Approximate times in southern Finland; the north follows weeks later. Winds can bring pollen from abroad before the season starts.',
    spokenCalendar:
      'Usual season in southern Finland: hazel and alder from March, birch from late April, grasses from late May, mugwort from July and ragweed from August.',
    monthInitials: 'J F M A M J J A S O N D',
  },
  fi: {
    title: 'Siitepöly',
    loadFailed: 'Siitepölytiedote ei latautunut.',
    species: {
      hazel: 'Pähkinä',
      alder: 'Leppä',
      birch: 'Koivu',
      grasses: 'Heinät',
      mugwort: 'Pujo',
      ragweed: 'Tuoksukki',
    },
    level: { none: 'Ei lainkaan', low: 'Vähäinen', moderate: 'Kohtalainen', high: 'Runsas' },
    levelPhrase: '%{level} määrä',
    noneReported: 'Ei siitepölyä',
    mainSpecies: 'Eniten: %{species}. %{source}',
    allSpecies: 'Kaikki lajit',
    period: { observed: 'Havainto', forecast: 'Ennuste' },
    source: {
      observed: 'Havainto %{dates}, %{site}, %{distance}:n päässä.',
      forecast: 'Ennuste %{dates}, %{site}, %{distance}:n päässä.',
    },
    offSeason: {
      headline: 'Talvitauko',
      sentence: 'Viimeisin tiedote %{date} Kausi alkaa yleensä maaliskuussa.',
    },
    noBulletin: {
      headline: 'Ei tiedotetta',
      sentence: 'Ajantasaisia siitepölytietoja ei ole. Viimeisin tiedote annettiin %{date}',
    },
    thresholds:
      'Vähäinen määrä on alle 10 hiukkasta kuutiometrissä. Runsas on puilla yli 100 ja muilla kasveilla yli 30.',
    otherSites: 'Muut keräyspaikat',
    calendarTitle: 'Tavallinen siitepölykausi',
    calendarNote:
      'Ajat ovat suuntaa antavia ja koskevat Etelä-Suomea. Pohjoisessa kausi alkaa viikkoja myöhemmin. Kaukokulkeuma voi tuoda siitepölyä jo ennen kautta.',
    spokenCalendar:
      'Tavallinen kausi Etelä-Suomessa: pähkinäpensas ja leppä maaliskuusta, koivu huhtikuun lopusta, heinät toukokuun lopusta, pujo heinäkuusta ja tuoksukki elokuusta.',
    monthInitials: '1 2 3 4 5 6 7 8 9 10 11 12',
  },
});
