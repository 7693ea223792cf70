import { computeDistanceKm, type Coordinates } from '../../src/domain/coordinates';
import { FINLAND_TIME_ZONE } from '../../src/domain/stations';
import { getLocalDayNumber, getTimeOnLocalDay, HOUR_MS } from '../../src/domain/time';
import type { WarningLevel, WeatherWarning } from '../../src/domain/warnings';
import type { WarningsClient } from '../../src/services/interfaces/WarningsClient';
import type { Scenario } from '../scenarios';
import { SEA_STATIONS } from './finnishStations';
import { simulateProviderRequest } from './simulateRequest';
import { getClimateTempC } from './weatherModel';

const MAX_COAST_DISTANCE_KM = 15;
const MIN_FIRE_WEATHER_TEMP_C = 15;

/** Event, description and impacts, in English and in Finnish. */
const TEXTS = {
  wind: [
    [
      'Wind warning for land areas',
      'Southwest wind gusts can exceed 20 m/s.',
      'Fallen trees and power cuts.',
    ],
    [
      'Tuulivaroitus maa-alueille',
      'Lounaistuulen nopeus voi olla puuskissa yli 20 m/s.',
      'Kaatuneita puita ja sähkökatkoja.',
    ],
  ],
  rain: [
    ['Heavy rain warning', 'More than 50 mm of rain can fall in 24 hours.', 'Underpasses may flood.'],
    ['Sadevaroitus', 'Vettä voi sataa yli 50 mm vuorokaudessa.', 'Alikulut voivat tulvia.'],
  ],
  trafficWeather: [
    ['Traffic weather warning', 'Road conditions are bad because of snowfall.', ''],
    ['Liikennesää', 'Ajokeli on huono lumisateen vuoksi.', ''],
  ],
  forestFireWeather: [
    ['Wildfire warning', 'The terrain is dry and fires spread easily.', 'Open fires are forbidden.'],
    ['Maastopalovaroitus', 'Maasto on kuivaa, ja tuli leviää helposti.', 'Avotulen teko on kielletty.'],
  ],
  seaWind: [
    ['Wind warning for sea areas', 'Southwest storm 26 m/s.', 'Very dangerous for all vessels.'],
    ['Tuulivaroitus merelle', 'Lounaismyrskyä 26 m/s.', 'Erittäin vaarallinen kaikille aluksille.'],
  ],
} as const;

/** `startHour` and `endHour` count from the last local midnight. */
function buildWarning(
  eventCode: keyof typeof TEXTS,
  level: WarningLevel,
  startHour: number,
  endHour: number,
): WeatherWarning {
  const midnight = getTimeOnLocalDay(getLocalDayNumber(Date.now(), FINLAND_TIME_ZONE), 0, FINLAND_TIME_ZONE);
  const [english, finnish] = TEXTS[eventCode];
  const isSea = eventCode === 'seaWind';
  const buildText = ([event, description, impacts]: readonly [string, string, string], areaName: string) => ({
    event,
    description,
    impacts,
    areaName,
  });
  return {
    id: `${eventCode}-${startHour}`,
    eventCode,
    level,
    start: midnight + startHour * HOUR_MS,
    end: midnight + endHour * HOUR_MS,
    texts: {
      en: buildText(english, isSea ? 'Coastal waters' : 'Most of the country'),
      fi: buildText(finnish, isSea ? 'Rannikkovedet' : 'Suuri osa maasta'),
    },
  };
}

function buildWarnings(coordinates: Coordinates, scenario: Scenario): WeatherWarning[] {
  if (scenario === 'inSeason') {
    const isCoastal = SEA_STATIONS.some(
      (site) => computeDistanceKm(site, coordinates) <= MAX_COAST_DISTANCE_KM,
    );
    return [
      buildWarning('wind', 'orange', 0, 33),
      buildWarning('rain', 'yellow', 0, 27),
      buildWarning('rain', 'yellow', 78, 102),
      isCoastal ? buildWarning('seaWind', 'red', 26, 44) : buildWarning('wind', 'yellow', 33, 60),
    ];
  }
  const climateTempC = getClimateTempC(coordinates, Date.now());
  if (climateTempC < 0) return [buildWarning('trafficWeather', 'yellow', 29, 48)];
  return climateTempC > MIN_FIRE_WEATHER_TEMP_C ? [buildWarning('forestFireWeather', 'yellow', 0, 72)] : [];
}

export function createFakeWarningsClient(scenario: Scenario): WarningsClient {
  return {
    fetchWarnings: (coordinates) =>
      simulateProviderRequest(scenario, () => ({
        warnings: buildWarnings(coordinates, scenario),
        isComplete: true,
      })),
  };
}
