import { defineStrings } from '../defineStrings';

export const curves = defineStrings({
  en: {
    rangeLabel: 'Time range',
    range: { day: '24 hours', twoDays: '48 hours', tenDays: '10 days' },
    summaryTitle: { day: 'Next 24 hours', twoDays: 'Next 48 hours', tenDays: 'Next 10 days' },
    chartLabel: '%{title}, chart of %{range}',
    hourRange: '%{start}–%{end}',
    spell: {
      between: 'from %{start} to %{end}',
      from: 'from %{start} on',
      until: 'until %{end}',
      throughout: 'for the whole period',
    },
    spread: {
      within: 'The sources are within %{spread} of each other at this time.',
      equal: 'The sources agree at this time.',
      single: 'Only one source counts at this time.',
      none: 'No source in use has a value for this time.',
    },
    sourceRange: 'Range',
    focusHint: 'Tap a source to bring its line forward.',
    noValue: 'No value for this time',
    interpolated: 'From 6-hour steps',
  },
  fi: {
    rangeLabel: 'Aikaväli',
    range: { day: '24 h', twoDays: '48 h', tenDays: '10 vrk' },
    summaryTitle: {
      day: 'Seuraavat 24 tuntia',
      twoDays: 'Seuraavat 48 tuntia',
      tenDays: 'Seuraavat 10 päivää',
    },
    chartLabel: '%{title}, kaavio, %{range}',
    hourRange: 'klo %{start}–%{end}',
    spell: {
      between: '%{start} – %{end}',
      from: '%{start} alkaen',
      until: '%{end} asti',
      throughout: 'koko jakson ajan',
    },
    spread: {
      within: 'Lähteet eroavat tässä kohdassa enintään %{spread}.',
      equal: 'Lähteet ovat tässä kohdassa yksimielisiä.',
      single: 'Tässä kohdassa on mukana vain yksi lähde.',
      none: 'Käytössä olevilla lähteillä ei ole arvoa tälle ajalle.',
    },
    sourceRange: 'Hajonta',
    focusHint: 'Korosta lähde napauttamalla.',
    noValue: 'Ei arvoa tälle ajalle',
    interpolated: '6 tunnin jaksoista',
  },
});
