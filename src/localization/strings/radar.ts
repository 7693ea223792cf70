import { defineStrings } from '../defineStrings';

export const radar = defineStrings({
  en: {
    title: 'Radar',
    loadFailed: 'The radar image didn’t load.',
    summary: 'Scanned %{age}. Colours show rain and snow.',
    age: { minutes: '%{minutes} min ago', hours: '%{hours} h ago', both: '%{hours} h %{minutes} min ago' },
    outdatedHeadline: 'Old image',
    outdated: 'The newest image is from %{time}. It doesn’t show the weather now.',
    frameMissing: 'There is no radar image for %{time}.',
    frameFailed: 'The %{time} image didn’t load.',
    mapLabel: 'Radar map around %{place} at %{time}',
    play: 'Play',
    pause: 'Pause',
    timeline: 'Time of the radar image',
    legendTitle: 'Rain and snow, mm per hour',
    legendLabel:
      'Colour scale in millimetres per hour. Blue and green are light, under 1. Yellow and orange are moderate, up to 5. Red and purple are heavy.',
    light: 'Light',
    moderate: 'Moderate',
    heavy: 'Heavy',
    legendNote: 'Snow is shown as melted water. Areas beyond the radars’ reach also have no colour.',
  },
  fi: {
    title: 'Sadetutka',
    loadFailed: 'Tutkakuva ei latautunut.',
    summary: 'Mitattu %{age}. Sade näkyy värinä.',
    age: {
      minutes: '%{minutes} min sitten',
      hours: '%{hours} h sitten',
      both: '%{hours} h %{minutes} min sitten',
    },
    outdatedHeadline: 'Vanha kuva',
    outdated: 'Uusin kuva on ajalta %{time}. Se ei kerro tämänhetkisestä säästä.',
    frameMissing: 'Ajalta %{time} ei ole tutkakuvaa.',
    frameFailed: 'Kuva ajalta %{time} ei latautunut.',
    mapLabel: 'Sadetutkan kartta, %{place}, %{time}',
    play: 'Toista',
    pause: 'Keskeytä',
    timeline: 'Tutkakuvan aika',
    legendTitle: 'Sade, mm tunnissa',
    legendLabel:
      'Väriasteikko millimetreinä tunnissa. Sininen ja vihreä ovat heikkoa sadetta, alle 1. Keltainen ja oranssi ovat kohtalaista, enintään 5. Punainen ja violetti ovat voimakasta.',
    light: 'Heikko',
    moderate: 'Kohtalainen',
    heavy: 'Voimakas',
    legendNote:
      'Lumisade näkyy vedeksi sulatettuna. Myös tutkien kantaman ulkopuoliset alueet ovat värittömiä.',
  },
});
