import { defineStrings } from '../defineStrings';

export const radiation = defineStrings({
  en: {
    title: 'Radiation',
    loadFailed: 'Radiation data didn’t load.',
    spokenDoseRate: '%{value} microsieverts per hour',
    level: { normal: 'Normal', raised: 'Slightly high', elevated: 'Elevated' },
    sentence: {
      normal: 'Within the normal background level',
      raised: 'Slightly above normal. Heavy rain can cause this.',
      elevated: 'Above normal. See STUK for official information.',
    },
    higherNearby: 'Higher nearby: %{value} at %{name}',
    normalRange: 'Normal range',
    nearbyRange: 'Nearby stations',
    spokenRange: 'from %{minimum} to %{maximum}',
    historyTitle: 'Past three days',
    historyNote:
      'The green band is the normal range in Finland. Heavy rain raises the dose rate briefly, and snow lowers it.',
    note: 'The Radiation and Nuclear Safety Authority (STUK) monitors these stations. In an emergency, follow the authorities’ instructions.',
    openStuk: 'Open STUK’s website',
  },
  fi: {
    title: 'Säteily',
    loadFailed: 'Säteilytiedot eivät latautuneet.',
    spokenDoseRate: '%{value} mikrosievertiä tunnissa',
    level: { normal: 'Normaali', raised: 'Hieman koholla', elevated: 'Kohonnut' },
    sentence: {
      normal: 'Tavanomaisen taustasäteilyn tasolla',
      raised: 'Hieman tavallista korkeampi. Syynä voi olla rankkasade.',
      elevated: 'Tavallista korkeampi. Katso viralliset tiedot STUKilta.',
    },
    higherNearby: 'Lähistöllä korkeampi: %{name} %{value}',
    normalRange: 'Normaalisti',
    nearbyRange: 'Lähiasemilla',
    spokenRange: 'alimmillaan %{minimum}, ylimmillään %{maximum}',
    historyTitle: 'Viimeiset kolme päivää',
    historyNote:
      'Vihreä alue on Suomen normaali vaihteluväli. Rankkasade nostaa annosnopeutta hetkeksi, ja lumi laskee sitä.',
    note: 'Säteilyturvakeskus (STUK) valvoo näitä asemia. Vaaratilanteessa noudata viranomaisten ohjeita.',
    openStuk: 'Avaa STUKin sivusto',
  },
});
