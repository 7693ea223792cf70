import { defineStrings } from '../defineStrings';

export const longRange = defineStrings({
  en: {
    title: '35 days',
    loadFailed: 'The 35-day forecast didn’t load.',
    empty: 'The forecast has no coming days. Check again later.',
    trend: { warming: 'Warming', cooling: 'Cooling', steady: 'Little change' },
    change: 'About %{first} this week, %{last} by %{date}',
    steady: 'About %{first} this week, and the same by %{date}',
    caption: 'Daily mean temperature',
    chart: 'Daily mean temperature: about %{first} this week and %{last} in the last week',
    chartTitle: 'Day by day (%{unit})',
    chartNote:
      '8 of 10 model runs fall inside the band, and the white line is their median. A wider band means a less certain forecast.',
    freezingNote: 'The dashed line is freezing.',
    median: 'Median',
    range: 'Likely range',
    rangeValue: '%{low} to %{high}',
    freezing: 'Below %{temperature}',
    weeks: 'Week by week',
    weeksNote:
      'From the 31 runs of NOAA’s GEFS model. After about two weeks, read it as a direction, not as a forecast for one day.',
  },
  fi: {
    title: '35 päivää',
    loadFailed: '35 päivän ennuste ei latautunut.',
    empty: 'Ennusteessa ei ole tulevia päiviä. Katso myöhemmin uudelleen.',
    trend: { warming: 'Lämpenee', cooling: 'Kylmenee', steady: 'Tasaista' },
    change: 'Lähipäivinä %{first} ja %{date} mennessä %{last}',
    steady: 'Noin %{first} lähipäivinä ja vielä %{date}',
    caption: 'Keskilämpötila',
    chart: 'Vuorokauden keskilämpötila: tällä viikolla noin %{first} ja viimeisellä viikolla %{last}',
    chartTitle: 'Päivä päivältä (%{unit})',
    chartNote:
      'Kahdeksan kymmenestä malliajosta osuu värialueelle, ja valkoinen viiva on niiden mediaani. Mitä leveämpi alue, sitä epävarmempi ennuste.',
    freezingNote: 'Katkoviiva on pakkasraja.',
    median: 'Mediaani',
    range: 'Vaihteluväli',
    rangeValue: '%{low}…%{high}',
    freezing: 'Alle %{temperature}',
    weeks: 'Viikko viikolta',
    weeksNote:
      'Perustuu NOAA:n GEFS-mallin 31 ajoon. Parin viikon jälkeen ennuste kertoo suunnan, ei yksittäisen päivän säätä.',
  },
});
