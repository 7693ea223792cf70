import { defineStrings } from '../defineStrings';

const formula = {
  pm2_5: 'PM2.5',
  pm10: 'PM10',
  ozone: 'O₃',
  nitrogen_dioxide: 'NO₂',
  sulphur_dioxide: 'SO₂',
};

const englishLevelsInSentence = {
  good: 'good',
  fair: 'fair',
  moderate: 'moderate',
  poor: 'poor',
  veryPoor: 'very poor',
  extremelyPoor: 'extremely poor',
};

export const airQuality = defineStrings({
  en: {
    title: 'Air quality',
    loadFailed: 'Air quality data didn’t load.',
    noCurrentData: 'There is no air quality forecast for this hour.',
    indexName: 'European air quality index',
    level: {
      good: 'Good',
      fair: 'Fair',
      moderate: 'Moderate',
      poor: 'Poor',
      veryPoor: 'Very poor',
      extremelyPoor: 'Extremely poor',
    },
    staysAt: englishLevelsInSentence,
    changesTo: englishLevelsInSentence,
    steady: { one: 'Stays %{level} for this hour', other: 'Stays %{level} for the next %{count} hours' },
    worsening: 'Worsens to %{level} %{moment}',
    improving: 'Improves to %{level} %{moment}',
    easing: 'Improves a little %{moment}',
    pollutant: {
      pm2_5: 'Fine particles',
      pm10: 'Inhalable particles',
      ozone: 'Ozone',
      nitrogen_dioxide: 'Nitrogen dioxide',
      sulphur_dioxide: 'Sulphur dioxide',
    },
    formula,
    shortPollutant: { ...formula, ozone: 'Ozone' },
    spokenConcentration: { one: '1 microgram per cubic metre', other: '%{count} micrograms per cubic metre' },
    mainPollutant:
      'The worst pollutant sets the index: at this hour, %{pollutant}. These are model forecasts, so a busy street can be worse.',
    pollutants: 'Pollutants',
    adviceTitle: 'What it means',
    advice: {
      good: 'The air is clean. Enjoy your usual outdoor activities.',
      fair: 'The air is fine for your usual outdoor activities.',
      moderate:
        'If you have asthma or a heart condition and notice symptoms, ease off hard exercise outdoors.',
      poor: 'Ease off hard exercise outdoors if your eyes or throat feel sore. People with asthma or a heart condition should take it easy.',
      veryPoor:
        'Cut down on exercise outdoors. People with asthma or a heart condition should spend less time outside.',
      extremelyPoor: 'Avoid exercise outdoors. People with asthma or a heart condition should stay indoors.',
    },
  },
  fi: {
    title: 'Ilmanlaatu',
    loadFailed: 'Ilmanlaatutiedot eivät latautuneet.',
    noCurrentData: 'Tälle tunnille ei ole ilmanlaatuennustetta.',
    indexName: 'Euroopan ilmanlaatuindeksi',
    level: {
      good: 'Hyvä',
      fair: 'Tyydyttävä',
      moderate: 'Välttävä',
      poor: 'Huono',
      veryPoor: 'Hyvin huono',
      extremelyPoor: 'Erittäin huono',
    },
    staysAt: {
      good: 'hyvänä',
      fair: 'tyydyttävänä',
      moderate: 'välttävänä',
      poor: 'huonona',
      veryPoor: 'hyvin huonona',
      extremelyPoor: 'erittäin huonona',
    },
    changesTo: {
      good: 'hyväksi',
      fair: 'tyydyttäväksi',
      moderate: 'välttäväksi',
      poor: 'huonoksi',
      veryPoor: 'hyvin huonoksi',
      extremelyPoor: 'erittäin huonoksi',
    },
    steady: { one: 'Pysyy %{level} tämän tunnin', other: 'Pysyy %{level} seuraavat %{count} tuntia' },
    worsening: 'Heikkenee %{level} %{moment}',
    improving: 'Paranee %{level} %{moment}',
    easing: 'Paranee hieman %{moment}',
    pollutant: {
      pm2_5: 'Pienhiukkaset',
      pm10: 'Hengitettävät hiukkaset',
      ozone: 'Otsoni',
      nitrogen_dioxide: 'Typpidioksidi',
      sulphur_dioxide: 'Rikkidioksidi',
    },
    formula,
    shortPollutant: { ...formula, ozone: 'Otsoni' },
    spokenConcentration: {
      one: '1 mikrogramma kuutiometrissä',
      other: '%{count} mikrogrammaa kuutiometrissä',
    },
    mainPollutant:
      'Indeksin määrää pahin epäpuhtaus: tällä tunnilla %{pollutant}. Luvut ovat malliennusteita, joten vilkkaalla kadulla ilma voi olla huonompaa.',
    pollutants: 'Epäpuhtaudet',
    adviceTitle: 'Mitä tämä tarkoittaa',
    advice: {
      good: 'Ilma on puhdasta. Voit ulkoilla huoletta.',
      fair: 'Voit ulkoilla tavalliseen tapaan.',
      moderate: 'Jos sinulla on astma tai sydänsairaus ja saat oireita, kevennä rasittavaa ulkoliikuntaa.',
      poor: 'Kevennä rasittavaa ulkoliikuntaa, jos silmät tai kurkku ärtyvät. Astmaa tai sydänsairautta sairastavien kannattaa välttää rasitusta.',
      veryPoor:
        'Vähennä ulkoliikuntaa. Astmaa tai sydänsairautta sairastavien kannattaa olla vähemmän ulkona.',
      extremelyPoor: 'Vältä ulkoliikuntaa. Astmaa tai sydänsairautta sairastavien kannattaa pysyä sisällä.',
    },
  },
});
