import type { AnySchema } from 'yup';

import { version } from '../../../package.json';
import { roundCoordinates } from '../../domain/coordinates';
import type { RoadQuantity } from '../../domain/roadWeather';
import { createQueuedHttpClient } from '../http/createQueuedHttpClient';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { parseJsonResponse } from '../http/validation';
import type { RoadWeatherClient } from '../interfaces/RoadWeatherClient';
import {
  cameraDataSchema,
  cameraListSchema,
  stationDataSchema,
  stationDetailSchema,
  stationListSchema,
} from './schemas';

const STATIONS_URL = 'https://tie.digitraffic.fi/api/weather/v2/stations';
const CAMERAS_URL = 'https://tie.digitraffic.fi/api/weathercam/v1/stations';
const CAMERA_IMAGES_URL = 'https://weathercam.digitraffic.fi';
/** Without this header Digitraffic allows only 60 requests a minute. */
const HEADERS = { 'Digitraffic-User': `Kolme/${version}` };
const CONCURRENCY = 3;
/** The preset that is usually a close-up of the asphalt. */
const CLOSE_UP_PRESET_SUFFIX = '09';

const SENSORS: { quantity: RoadQuantity; ids: number[] }[] = [
  { quantity: 'airTemperature', ids: [1] },
  { quantity: 'roadTemperature', ids: [3, 5, 101, 111] },
  { quantity: 'opticalRoadTemperature', ids: [172] },
  { quantity: 'surfaceCode', ids: [27, 28, 105, 115, 174, 184] },
  { quantity: 'coarseSurfaceCode', ids: [167, 168] },
  { quantity: 'warningCode', ids: [29, 30, 106, 116, 175, 185] },
  { quantity: 'friction', ids: [176, 186] },
];

interface SiteFeature {
  geometry: { coordinates: [lon: number, lat: number] } | null;
  properties: { name: string; collectionStatus?: string | null };
}

/** `null` for a station or a camera that is out of use or has no position. */
function readOperatingSite({ geometry, properties }: SiteFeature) {
  if (!geometry || properties.collectionStatus !== 'GATHERING') return null;
  const [lon, lat] = geometry.coordinates;
  return { name: properties.name, ...roundCoordinates({ lat, lon }) };
}

/** An empty nationwide list is an outage, and must not be cached as "none nearby". */
function requireSites<Site>(sites: Site[]): Site[] {
  if (sites.length === 0) throw new ProviderError('noData', 'The list holds no operating site.');
  return sites;
}

export function createRoadWeatherClient(http: HttpClient): RoadWeatherClient {
  const queuedHttp = createQueuedHttpClient(http, CONCURRENCY);

  async function fetchJson<Schema extends AnySchema>(url: string, schema: Schema) {
    const { body } = await queuedHttp.get({ url, headers: HEADERS });
    return parseJsonResponse(schema, body);
  }

  return {
    async fetchStations() {
      const { features } = await fetchJson(STATIONS_URL, stationListSchema);
      return requireSites(
        features.flatMap((feature) => {
          const site = readOperatingSite(feature);
          return site ? [{ id: feature.id, ...site }] : [];
        }),
      );
    },

    async fetchStationNames(stationId) {
      const { names } = (await fetchJson(`${STATIONS_URL}/${stationId}`, stationDetailSchema)).properties;
      return { en: names?.en || undefined, fi: names?.fi || undefined };
    },

    async fetchMeasurements(stationId) {
      const { sensorValues } = await fetchJson(`${STATIONS_URL}/${stationId}/data`, stationDataSchema);
      return sensorValues.flatMap(({ id, value, measuredTime, reliability }) => {
        const sensor = SENSORS.find(({ ids }) => ids.includes(id));
        if (!sensor || reliability === 'FAULTY') return [];
        return [{ quantity: sensor.quantity, value, time: Date.parse(measuredTime) }];
      });
    },

    async fetchCameras() {
      const { features } = await fetchJson(CAMERAS_URL, cameraListSchema);
      return requireSites(
        features.flatMap((feature) => {
          const site = readOperatingSite(feature);
          const presets = feature.properties.presets.filter(({ inCollection }) => inCollection);
          const preset = presets.find(({ id }) => !id.endsWith(CLOSE_UP_PRESET_SUFFIX)) ?? presets[0];
          return site && preset ? [{ id: feature.id, presetId: preset.id, ...site }] : [];
        }),
      );
    },

    async fetchCameraImage({ id, presetId }) {
      const { presets } = await fetchJson(`${CAMERAS_URL}/${encodeURIComponent(id)}/data`, cameraDataSchema);
      const measuredTime = presets.find((preset) => preset.id === presetId)?.measuredTime;
      return {
        uri: `${CAMERA_IMAGES_URL}/${encodeURIComponent(presetId)}.jpg`,
        headers: HEADERS,
        capturedAt: measuredTime ? Date.parse(measuredTime) : null,
      };
    },
  };
}
