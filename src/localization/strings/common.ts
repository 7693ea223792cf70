import { defineStrings } from '../defineStrings';

export const common = defineStrings({
  en: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    loading: 'Loading',
    retry: 'Try again',
    noData: 'no data',
    updated: 'Updated %{time}',
    earlier: 'Earlier',
    later: 'Later',
    moveUp: 'Move up',
    moveDown: 'Move down',
    crashTitle: 'Something went wrong',
    crashBody: 'Your places and settings are safe.',
  },
  fi: {
    back: 'Takaisin',
    cancel: 'Peruuta',
    close: 'Sulje',
    loading: 'Ladataan',
    retry: 'Yritä uudelleen',
    noData: 'ei tietoja',
    updated: 'Päivitetty %{time}',
    earlier: 'Aiemmin',
    later: 'Myöhemmin',
    moveUp: 'Siirrä ylemmäs',
    moveDown: 'Siirrä alemmas',
    crashTitle: 'Jokin meni vikaan',
    crashBody: 'Paikkasi ja asetuksesi ovat tallessa.',
  },
});
