import { isDaylightHour } from '../../src/domain/daylight';
import { FINLAND_RINGS } from '../../src/domain/geography/outlines';
import { TOWNS } from '../../src/domain/geography/towns';
import { roundTo } from '../../src/domain/numbers';
import { isInsideRing } from '../../src/domain/polygon';
import type { RoadMeasurement, RoadQuantity, RoadStation } from '../../src/domain/roadWeather';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { RoadWeatherClient } from '../../src/services/interfaces/RoadWeatherClient';
import type { Scenario } from '../scenarios';
import { drawRoadScene } from './drawRoadScene';
import { simulateProviderRequest } from './simulateRequest';
import { hashToUnit, sampleWeather } from './weatherModel';

/** Tampere's stations, of which the later ones each show one designed state. */
export const SAMPLE_STATIONS = {
  working: { id: 1, name: 'vt3_Tampere_Lakalaiva', lat: 61.4635, lon: 23.769 },
  secondWorking: { id: 2, name: 'vt12_Tampere_Alasjärvi', lat: 61.513, lon: 23.905 },
  oldImage: { id: 3, name: 'kt65_Tampere_Lielahti', lat: 61.528, lon: 23.655 },
  noCamera: { id: 4, name: 'vt3_Pirkkala_Sankila', lat: 61.42, lon: 23.6 },
  failingImage: { id: 5, name: 'vt9_Kangasala_Ruutana', lat: 61.565, lon: 24.04 },
  noSurfaceSensor: { id: 6, name: 'st338_Tampere_Aitolahti', lat: 61.63, lon: 23.87 },
  oldReading: { id: 7, name: 'vt3_Lempäälä_Sääksjärvi', lat: 61.375, lon: 23.8 },
} satisfies Record<string, RoadStation>;

const SITE_NAMES = ['Myllykylä', 'Kangas', 'Harju', 'Koivisto', 'Ristimäki', 'Peltola', 'Kivisilta', 'Niemi'];
const ROAD_NAMES = ['vt4', 'kt45', 'vt9', 'st130', 'vt12', 'vt5', 'kt58'];
const LARGE_TOWN_COUNT = 20;
/** Utsjoki has no station within 30 km in reality either. */
const MAX_LATITUDE = 69.5;
const MEASUREMENT_STEP_MS = 5 * MINUTE_MS;

function generateStations(): RoadStation[] {
  return TOWNS.filter(({ name }) => name !== 'Tampere').flatMap((town, townIndex) =>
    Array.from({ length: townIndex < LARGE_TOWN_COUNT ? 8 : 2 }, (_, siteIndex) => {
      const id = 100 + townIndex * 10 + siteIndex;
      const distanceDeg = 0.045 + 0.02 * siteIndex;
      const angle = townIndex + 2.4 * siteIndex;
      return {
        id,
        name: `${ROAD_NAMES[id % ROAD_NAMES.length]}_${town.name}_${SITE_NAMES[id % SITE_NAMES.length]}`,
        lat: roundTo(town.lat + distanceDeg * Math.sin(angle), 4),
        lon: roundTo(town.lon + 2 * distanceDeg * Math.cos(angle), 4),
      };
    }).filter((site) => site.lat < MAX_LATITUDE && FINLAND_RINGS.some((ring) => isInsideRing(site, ring))),
  );
}

let stations: RoadStation[] | undefined;

function getStations(): RoadStation[] {
  stations ??= [...Object.values(SAMPLE_STATIONS), ...generateStations()];
  return stations;
}

function getStation(stationId: number): RoadStation {
  const station = getStations().find(({ id }) => id === stationId);
  if (!station) throw new RangeError(`No fake station has stationId ${stationId}.`);
  return station;
}

/** The latest 5-minute step, or an earlier one for a station that has stopped reporting. */
function getReportTime(isDelayed: boolean): number {
  const time = (Math.floor(Date.now() / MEASUREMENT_STEP_MS) - 1) * MEASUREMENT_STEP_MS;
  return isDelayed ? time - 3 * HOUR_MS : time;
}

/** `inSeason` is a winter day whatever the date. */
function sampleRoadWeather(station: RoadStation, time: number, scenario: Scenario) {
  const weather = sampleWeather(station, time);
  return { ...weather, tempC: (scenario === 'inSeason' ? -4 : weather.tempC) + 0.8 * hashToUnit(station.id) };
}

/** Digitraffic's surface code and a friction that is typical for it. */
function selectSurface(stationId: number, roadTempC: number, isRaining: boolean) {
  const winterSurfaces = [
    { code: 1, friction: 0.8 },
    { code: 6, friction: 0.41 },
    { code: 7, friction: 0.24 },
    { code: 5, friction: 0.66 },
    { code: 4, friction: 0.74 },
  ];
  const winterSurface = roadTempC <= 0 ? winterSurfaces[stationId % winterSurfaces.length] : undefined;
  if (winterSurface) return winterSurface;
  if (isRaining) return { code: 3, friction: 0.76 };
  return stationId % 3 === 0 ? { code: 2, friction: 0.8 } : { code: 1, friction: 0.82 };
}

function buildMeasurements(station: RoadStation, scenario: Scenario): RoadMeasurement[] {
  const time = getReportTime(station === SAMPLE_STATIONS.oldReading);
  const { tempC, precipMm } = sampleRoadWeather(station, time, scenario);
  const roadTempC = tempC + 0.6 + hashToUnit(station.id + 0.5);
  const surface = selectSurface(station.id, roadTempC, precipMm > 0.1);
  const measure = (quantity: RoadQuantity, value: number) => ({ quantity, value: roundTo(value, 2), time });

  if (station === SAMPLE_STATIONS.noSurfaceSensor) return [measure('airTemperature', tempC)];
  return [
    measure('airTemperature', tempC),
    measure('roadTemperature', roadTempC),
    measure('surfaceCode', surface.code),
    measure('friction', surface.friction),
  ];
}

function drawCameraImage(station: RoadStation, time: number, scenario: Scenario): string {
  if (station === SAMPLE_STATIONS.failingImage) return `data:image/jpeg;base64,${btoa('Not an image')}`;
  const { tempC, cloudPct } = sampleRoadWeather(station, time, scenario);
  return drawRoadScene({
    seed: station.id,
    isDark: !isDaylightHour(time, station),
    isOvercast: cloudPct > 60,
    hasSnow: tempC < -1,
  });
}

export function createFakeRoadWeatherClient(scenario: Scenario): RoadWeatherClient {
  return {
    fetchStations: () => simulateProviderRequest(scenario, getStations),
    fetchStationNames: (stationId) =>
      simulateProviderRequest(scenario, () => {
        const [road = '', town, site] = getStation(stationId).name.split('_');
        const name = `${road.slice(2)} ${town}, ${site}`;
        return { en: `Road ${name}`, fi: `Tie ${name}` };
      }),
    fetchMeasurements: (stationId) =>
      simulateProviderRequest(scenario, () => buildMeasurements(getStation(stationId), scenario)),
    fetchCameras: () =>
      simulateProviderRequest(scenario, () =>
        getStations()
          .filter((station) => station !== SAMPLE_STATIONS.noCamera)
          .map(({ id, name, lat, lon }) => ({
            id: String(id),
            presetId: `${id}01`,
            name,
            lat: lat + 0.003,
            lon,
          })),
      ),
    fetchCameraImage: (camera) =>
      simulateProviderRequest(scenario, () => {
        const station = getStation(Number(camera.id));
        const capturedAt = getReportTime(station === SAMPLE_STATIONS.oldImage) - 2 * MINUTE_MS;
        return { uri: drawCameraImage(station, capturedAt, scenario), headers: {}, capturedAt };
      }),
  };
}
