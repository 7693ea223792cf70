import { defineStrings } from '../defineStrings';

export const precipitation = defineStrings({
  en: {
    title: 'Precipitation',
    loadFailed: 'The precipitation forecast didn’t load.',
    today: '%{amount} today',
    dryToday: 'Dry today',
    type: { rain: 'Rain', sleet: 'Sleet', snow: 'Snow' },
    object: { rain: 'rain', sleet: 'sleet', snow: 'snow' },
    expect: {
      all: 'All three expect %{type}',
      both: 'Both sources expect %{type}',
      single: 'The only source expects %{type}',
      some: { one: '%{count} of %{total} expects %{type}', other: '%{count} of %{total} expect %{type}' },
      none: 'No source expects any',
    },
    sourceCount: {
      one: '%{count} of %{total} sources expects it',
      other: '%{count} of %{total} sources expect it',
    },
    dry: 'Dry',
    probablyDry: 'Probably dry',
    dryUntil: 'No rain or snow expected before %{time}',
    nextChance: 'Next chance of %{type} %{moment}',
    noneAhead: 'Dry as far as the forecast goes',
    totalsTitle: 'Total in %{range}',
    totalsNote:
      'Amounts are water: 1 mm makes about 1 cm of snow. The consensus is the median of the totals.',
  },
  fi: {
    title: 'Sade',
    loadFailed: 'Sade-ennuste ei latautunut.',
    today: '%{amount} tänään',
    dryToday: 'Tänään poutaa',
    type: { rain: 'Vettä', sleet: 'Räntää', snow: 'Lunta' },
    object: { rain: 'sadetta', sleet: 'räntää', snow: 'lunta' },
    expect: {
      all: 'Kaikki kolme ennustavat %{type}',
      both: 'Molemmat lähteet ennustavat %{type}',
      single: 'Ainoa lähde ennustaa %{type}',
      some: {
        one: '%{count} lähde %{total}:sta ennustaa %{type}',
        other: '%{count} lähdettä %{total}:sta ennustaa %{type}',
      },
      none: 'Sadetta ei ennusteta',
    },
    sourceCount: {
      one: '%{count} lähde %{total}:sta ennustaa',
      other: '%{count} lähdettä %{total}:sta ennustaa',
    },
    dry: 'Poutaa',
    probablyDry: 'Luultavasti poutaa',
    dryUntil: 'Poutaa ainakin %{time} asti',
    nextChance: 'Seuraavaksi ehkä %{type} %{moment}',
    noneAhead: 'Poutaa koko ennusteen ajan',
    totalsTitle: 'Kertymä, %{range}',
    totalsNote: 'Määrät ovat vettä: 1 mm vastaa noin 1 cm:ä lunta. Konsensus on kertymien mediaani.',
  },
});
