import { defineStrings } from '../defineStrings';

export const quickView = defineStrings({
  en: {
    pickerTitle: 'Quick view for %{place}',
    selectedOption: '%{title} (selected)',
    change: 'Change quick view',
    openDetail: 'Open %{title}',
    regionNote: {
      finland: 'Available in Finland',
      nordicBaltic: 'Available in the Nordic and Baltic countries',
    },
    uncovered: 'The sources in use don’t forecast this here.',
    offline: 'No connection.',
    stale: 'Not up to date. Showing data from %{time}.',
  },
  fi: {
    pickerTitle: 'Pikanäkymä: %{place}',
    selectedOption: '%{title} (valittu)',
    change: 'Vaihda pikanäkymää',
    openDetail: 'Avaa %{title}',
    regionNote: { finland: 'Saatavilla Suomessa', nordicBaltic: 'Saatavilla Pohjoismaissa ja Baltiassa' },
    uncovered: 'Valitsemasi lähteet eivät ennusta tätä täällä.',
    offline: 'Ei yhteyttä.',
    stale: 'Ei ajan tasalla. Tiedot haettu %{time}.',
  },
});
