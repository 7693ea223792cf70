import { sortByDistance, type Coordinates } from '../../src/domain/coordinates';
import { roundTo } from '../../src/domain/numbers';
import type { Measurement } from '../../src/domain/stations';
import { DAY_MS } from '../../src/domain/time';
import type { Scenario } from '../scenarios';
import { getClimateTempC, getPositionSeed, sampleNoise } from './weatherModel';

type Site = Coordinates & { name: string };

const NEARBY_STATION_COUNT = 6;
const IN_SEASON_WATER_TEMP_C = 19;
/** Water follows the air about three weeks late. */
const WATER_LAG_MS = 20 * DAY_MS;

function defineSites(rows: [name: string, lat: number, lon: number][]): Site[] {
  return rows.map(([name, lat, lon]) => ({ name, lat, lon }));
}

const WEATHER_STATIONS = defineSites([
  ['Helsinki Kaisaniemi', 60.175, 24.945],
  ['Helsinki Kumpula', 60.203, 24.961],
  ['Espoo Nuuksio', 60.294, 24.567],
  ['Vantaa lentoasema', 60.329, 24.973],
  ['Porvoo Harabacka', 60.392, 25.607],
  ['Hanko Tvärminne', 59.844, 23.249],
  ['Turku Artukainen', 60.454, 22.179],
  ['Jomala Jomalaby', 60.178, 19.987],
  ['Tampere Härmälä', 61.466, 23.747],
  ['Tampere Siilinkari', 61.518, 23.754],
  ['Pirkkala lentoasema', 61.419, 23.623],
  ['Juupajoki Hyytiälä', 61.846, 24.287],
  ['Hattula Lepaa', 61.114, 24.33],
  ['Jämsä Halli', 61.856, 24.802],
  ['Lappeenranta Lepola', 61.057, 28.209],
  ['Kuopio Savilahti', 62.892, 27.633],
  ['Joensuu Linnunlahti', 62.602, 29.724],
  ['Vaasa Klemettilä', 63.099, 21.639],
  ['Oulu Kaukovainio', 64.997, 25.523],
  ['Kuusamo Ruka', 66.166, 29.152],
  ['Rovaniemi rautatieasema', 66.498, 25.709],
  ['Sodankylä Tähtelä', 67.367, 26.629],
  ['Inari Saariselkä', 68.415, 27.413],
  ['Utsjoki Kevo', 69.756, 27.007],
  ['Utsjoki Nuorgam', 70.082, 27.897],
]);

export const SEA_STATIONS = defineSites([
  ['Helsinki Kaivopuisto', 60.154, 24.956],
  ['Porvoo Emäsalo Vaarlahti', 60.206, 25.625],
  ['Hamina Pitäjänsaari', 60.563, 27.179],
  ['Hanko Pikku Kolalahti', 59.823, 22.977],
  ['Turku Ruissalo Saaronniemi', 60.428, 22.101],
  ['Föglö Degerby', 60.032, 20.385],
  ['Rauma Petäjäs', 61.134, 21.443],
  ['Pori Mäntyluoto Kallo', 61.594, 21.463],
  ['Vaasa Vaskiluoto', 63.082, 21.571],
  ['Oulu Toppila', 65.04, 25.418],
  ['Kemi Ajos', 65.673, 24.515],
]);

export const LAKE_SITES = defineSites([
  ['Tuusulanjärvi', 60.41, 25.04],
  ['Lohjanjärvi', 60.22, 23.87],
  ['Pääjärvi, Lammi', 61.05, 25.12],
  ['Säkylän Pyhäjärvi', 61.11, 22.17],
  ['Näsijärvi, Kyrönlahti', 61.71, 23.55],
  ['Längelmävesi, Kaivanto', 61.41, 24.14],
  ['Päijänne, Sysmä', 61.47, 25.62],
  ['Saimaa, Lauritsala', 61.08, 28.27],
  ['Kallavesi, Kuopio', 62.9, 27.73],
  ['Oulujärvi, Manamansalo', 64.4, 27.17],
  ['Unari, Sodankylä', 67.13, 25.74],
  ['Inari, Nellim', 68.85, 28.3],
  ['Kevojärvi, Kevoniemi', 69.76, 27],
]);

/** The nearest weather stations with the value at `time`; the nearest one also has `historyTimes`. */
export function buildNearbyReadings(
  origin: Coordinates,
  time: number,
  historyTimes: number[],
  sampleValue: (site: Coordinates, time: number) => number,
) {
  return sortByDistance(WEATHER_STATIONS, origin)
    .slice(0, NEARBY_STATION_COUNT)
    .map((site, siteIndex) => ({
      ...site,
      time,
      value: sampleValue(site, time),
      history: siteIndex === 0 ? sampleHistory(site, historyTimes, sampleValue) : undefined,
    }));
}

export function sampleHistory(
  site: Coordinates,
  times: number[],
  sampleValue: (site: Coordinates, time: number) => number,
): Measurement[] {
  return times.map((time) => ({ time, value: sampleValue(site, time) }));
}

/** `count` times that are `stepMs` apart and end at `lastTime`. */
export function listPastTimes(lastTime: number, stepMs: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => lastTime - (count - 1 - index) * stepMs);
}

/** 0 is frozen water. */
export function sampleWaterTempC(site: Coordinates, time: number, scenario: Scenario): number {
  const meanTempC =
    scenario === 'inSeason' ? IN_SEASON_WATER_TEMP_C : getClimateTempC(site, time - WATER_LAG_MS) + 2;
  return roundTo(Math.max(0, meanTempC + 2 * sampleNoise(time, 90, getPositionSeed(site))), 1);
}
