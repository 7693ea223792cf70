import { defineStrings } from '../defineStrings';

export const widgets = defineStrings({
  en: {
    appName: 'Kolme',
    noPlace: 'Add a place to see its weather here.',
    noForecast: 'Open Kolme to update the forecast.',
    uncovered: 'Your sources don’t cover this place.',
    stale: 'Outdated · %{time}',
    title: 'Widget',
    place: 'Widget place',
    lockScreen: 'Lock Screen',
    guide: {
      title: 'How to add a widget',
      ios: {
        open: 'Touch and hold the Home Screen or the Lock Screen.',
        find: 'Tap Edit or Customise, then Add Widget.',
        choose: 'Choose Kolme and a size.',
      },
      android: {
        open: 'Touch and hold an empty spot on the home screen.',
        find: 'Tap Widgets and find Kolme.',
        choose: 'Drag the small or the wide widget into place.',
      },
      note: 'Your phone decides when a widget updates. MET Norway’s forecast updates only when you open Kolme.',
    },
  },
  fi: {
    appName: 'Kolme',
    noPlace: 'Lisää paikka, niin näet sen sään tässä.',
    noForecast: 'Päivitä ennuste avaamalla Kolme.',
    uncovered: 'Lähteesi eivät kata tätä paikkaa.',
    stale: 'Vanhentunut · %{time}',
    title: 'Widget',
    place: 'Widgetin paikka',
    lockScreen: 'Lukittu näyttö',
    guide: {
      title: 'Näin lisäät widgetin',
      ios: {
        open: 'Paina Koti-valikkoa tai lukittua näyttöä pitkään.',
        find: 'Napauta Muokkaa ja sitten Lisää widget.',
        choose: 'Valitse Kolme ja sopiva koko.',
      },
      android: {
        open: 'Paina aloitusnäytön tyhjää kohtaa pitkään.',
        find: 'Napauta Widgetit ja etsi Kolme.',
        choose: 'Vedä pieni tai leveä widget paikalleen.',
      },
      note: 'Puhelin päättää, milloin widget päivittyy. MET Norwayn ennuste päivittyy vain, kun avaat sovelluksen.',
    },
  },
});
