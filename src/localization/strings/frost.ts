import { defineStrings } from '../defineStrings';

export const frost = defineStrings({
  en: {
    title: 'Frost risk',
    loadFailed: 'The frost forecast didn’t load.',
    empty: 'The forecast doesn’t reach the coming nights, so the risk is unknown.',
    risk: { likely: 'Likely', possible: 'Possible', unlikely: 'Unlikely', unknown: 'Unknown' },
    headline: { likely: 'Likely %{night}', possible: 'Possible %{night}', everyNight: 'Likely every night' },
    sentence: {
      lowest: 'The ground cools to %{temperature} by about %{time}',
      earlier: 'Down to %{temperature}. Possible as early as %{night}.',
      everyNight: 'The ground freezes nightly, down to %{temperature} %{night}',
      unlikely: {
        one: 'The ground stays at %{temperature} or more for one night',
        other: 'The ground stays at %{temperature} or more for %{count} nights',
      },
      unknown: 'The forecast doesn’t cover the whole night',
    },
    phrase: { morning: 'this morning', tonight: 'tonight', later: '%{evening} night' },
    column: { morning: 'Morning', tonight: 'Tonight', later: '%{evening}' },
    caption: 'Frost in the next %{count} nights',
    chartTitle: 'Ground temperature (%{unit})',
    chartNote:
      'Nights are shaded. Frost is likely at %{likely} or below, and possible at %{possible} or below.',
    ground: 'Ground',
    nights: 'Lowest each night',
    coldestAt: '%{risk} · coldest at %{time}',
    nightsNote:
      'The forecast is for the ground over a wide area. Grass, hollows and windscreens can be a few degrees colder on a clear, calm night.',
  },
  fi: {
    title: 'Hallanvaara',
    loadFailed: 'Hallaennuste ei latautunut.',
    empty: 'Ennuste ei ulotu tuleviin öihin, joten hallanvaarasta ei ole tietoa.',
    risk: {
      likely: 'Todennäköinen',
      possible: 'Mahdollinen',
      unlikely: 'Vähäinen',
      unknown: 'Ei tietoa',
    },
    headline: { likely: 'Hallaa %{night}', possible: 'Ehkä hallaa %{night}', everyNight: 'Pakkasta joka yö' },
    sentence: {
      lowest: 'Maanpinnassa alimmillaan %{temperature} noin klo %{time}',
      earlier: 'Maassa %{temperature}. Hallaa voi olla jo %{night}.',
      everyNight: 'Maanpinnassa on kylmintä %{night}, %{temperature}',
      unlikely: {
        one: 'Maanpinnassa vähintään %{temperature} yhden yön ajan',
        other: 'Maanpinnassa vähintään %{temperature} seuraavat %{count} yötä',
      },
      unknown: 'Ennuste ei kata koko yötä',
    },
    phrase: { morning: 'tänä aamuna', tonight: 'tänä yönä', later: '%{evening}–%{morning}' },
    column: { morning: 'Aamu', tonight: 'Tämä yö', later: '%{evening}–%{morning}' },
    caption: 'Halla, seuraavat %{count} yötä',
    chartTitle: 'Maanpinnan lämpötila (%{unit})',
    chartNote:
      'Yöt on varjostettu. Halla on todennäköinen, kun lämpötila on enintään %{likely}, ja mahdollinen, kun se on enintään %{possible}.',
    ground: 'Maanpinta',
    nights: 'Öiden alimmat',
    coldestAt: '%{risk} · kylmintä klo %{time}',
    nightsNote:
      'Ennuste koskee laajan alueen maanpintaa. Nurmikko, notkot ja tuulilasit voivat olla selkeänä, tyynenä yönä muutaman asteen kylmempiä.',
  },
});
