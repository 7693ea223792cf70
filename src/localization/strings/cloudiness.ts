import { defineStrings } from '../defineStrings';

export const cloudiness = defineStrings({
  en: {
    title: 'Cloudiness',
    loadFailed: 'The cloud forecast didn’t load.',
    sky: { clear: 'Mostly clear', overcast: 'Overcast' },
    turning: { clear: 'Overcast now, clearing %{moment}', overcast: 'Mostly clear now, overcast %{moment}' },
    variable: 'Partly cloudy, with no long clear or overcast spell',
    nextSpell: { clear: 'Clear spell', overcast: 'Overcast spell' },
    noSpell: 'None in this period',
    average: 'Average',
    eighths: '%{eighthCount}/8 of the sky covered',
    points: { one: '%{count} percentage point', other: '%{count} percentage points' },
  },
  fi: {
    title: 'Pilvisyys',
    loadFailed: 'Pilvisyysennuste ei latautunut.',
    sky: { clear: 'Melko selkeää', overcast: 'Pilvistä' },
    turning: {
      clear: 'Nyt pilvistä, selkenee %{moment}',
      overcast: 'Nyt melko selkeää, pilvistyy %{moment}',
    },
    variable: 'Vaihtelevaa pilvisyyttä',
    nextSpell: { clear: 'Selkeä jakso', overcast: 'Pilvinen jakso' },
    noSpell: 'Ei tällä aikavälillä',
    average: 'Keskimäärin',
    eighths: '%{eighthCount}/8 taivaasta pilvessä',
    points: { one: '%{count} prosenttiyksikön', other: '%{count} prosenttiyksikköä' },
  },
});
