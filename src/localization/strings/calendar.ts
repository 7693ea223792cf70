import { defineStrings } from '../defineStrings';

export const calendar = defineStrings({
  en: {
    now: 'Now',
    today: 'Today',
    tomorrow: 'tomorrow',
    am: 'AM',
    pm: 'PM',
    timeSeparator: ':',
    atTime: 'at %{time}',
    onDate: 'on %{date}',
    shortDate: '%{day} %{month}',
    longDate: '%{weekday} %{day} %{month}',
    shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat',
    longWeekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
    adverbialWeekdays: 'on Sunday, on Monday, on Tuesday, on Wednesday, on Thursday, on Friday, on Saturday',
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    longMonths: 'January February March April May June July August September October November December',
  },
  fi: {
    now: 'Nyt',
    today: 'Tänään',
    tomorrow: 'huomenna',
    am: 'ap.',
    pm: 'ip.',
    timeSeparator: '.',
    atTime: 'klo %{time}',
    onDate: '%{date}',
    shortDate: '%{day}.%{month}.',
    longDate: '%{weekday} %{day}. %{month}',
    shortWeekdays: 'su ma ti ke to pe la',
    longWeekdays: 'sunnuntai maanantai tiistai keskiviikko torstai perjantai lauantai',
    adverbialWeekdays:
      'sunnuntaina, maanantaina, tiistaina, keskiviikkona, torstaina, perjantaina, lauantaina',
    shortMonths: '1 2 3 4 5 6 7 8 9 10 11 12',
    longMonths:
      'tammikuuta helmikuuta maaliskuuta huhtikuuta toukokuuta kesäkuuta heinäkuuta elokuuta syyskuuta lokakuuta marraskuuta joulukuuta',
  },
});
