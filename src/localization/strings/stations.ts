import { defineStrings } from '../defineStrings';

export const stations = defineStrings({
  en: {
    spokenSource: '%{name}, %{distance} away, measured %{moment}',
    spokenForecastSource: '%{name}, %{distance} away, %{moment}',
    nearby: 'Nearby stations',
    emptyTitle: 'No measurements',
    noneNearby: 'No station nearby is reporting right now.',
    outdated: 'No current measurement. The last one was %{value} (%{source}).',
    noHistory: 'This station’s history isn’t available right now.',
    spokenChart: '%{title}: from %{minimum} to %{maximum}',
  },
  fi: {
    spokenSource: '%{name}, etäisyys %{distance}, mitattu %{moment}',
    spokenForecastSource: '%{name}, etäisyys %{distance}, %{moment}',
    nearby: 'Lähimmät asemat',
    emptyTitle: 'Ei mittauksia',
    noneNearby: 'Lähiasemilta ei juuri nyt saada mittauksia.',
    outdated: 'Ei tuoretta mittausta. Viimeisin oli %{value} (%{source}).',
    noHistory: 'Aseman aiempia mittauksia ei juuri nyt ole saatavilla.',
    spokenChart: '%{title}: alimmillaan %{minimum}, ylimmillään %{maximum}',
  },
});
