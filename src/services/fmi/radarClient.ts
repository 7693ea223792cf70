import { array, object, string } from 'yup';

import { roundCoordinates } from '../../domain/coordinates';
import { getSquareBounds, projectToMercator, type Bounds } from '../../domain/mercator';
import { RADAR_FRAME_RADIUS_KM } from '../../domain/radar';
import { createQueuedHttpClient } from '../http/createQueuedHttpClient';
import type { HttpClient } from '../http/HttpClient';
import { ProviderError } from '../http/ProviderError';
import { createXmlParser } from '../http/xml';
import type { RadarClient } from '../interfaces/RadarClient';

const WORKSPACE_URL = 'https://openwms.fmi.fi/geoserver/Radar';
const LAYER_NAME = 'radar_finland_cappi_rate';
/** One pixel for each cell of the layer's 1 km grid. */
const FRAME_SIZE_PX = 2 * RADAR_FRAME_RADIUS_KM;
const FRAME_CONCURRENCY = 2;

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_TRAILER = 'IEND\xaeB`\x82';
const MISSING_FRAME_PATTERN = /<ServiceException[\s\S]*Could not find a match for .?time/;

const parseXml = createXmlParser({ arrayElements: ['Dimension'], attributes: ['name'] });

const layerSchema = object({
  Dimension: array(object({ '@name': string().required(), '#text': string() })).required(),
}).required();

/** The per-layer document has a root layer that holds the one requested layer. */
const capabilitiesSchema = object({
  WMS_Capabilities: object({
    Capability: object({ Layer: object({ Layer: layerSchema }).required() }).required(),
  }).required(),
});

/** The dimension's text is a list of `start/end/period` intervals. Its `default` can be the word "current". */
function parseNewestTime(body: string): number {
  const layer = parseXml(capabilitiesSchema, body).WMS_Capabilities.Capability.Layer.Layer;
  const intervals = layer.Dimension.find((dimension) => dimension['@name'] === 'time')?.['#text'] ?? '';
  const newestTime = Math.max(...(intervals.match(/\d{4}-[\d-]+T[\d:.]+Z/g) ?? []).map(Date.parse));
  if (!Number.isFinite(newestTime)) {
    throw new ProviderError('invalidResponse', 'The capabilities hold no valid time dimension.');
  }
  return newestTime;
}

function serializeBoundingBox({ southWest, northEast }: Bounds): string {
  return [southWest, northEast]
    .map(projectToMercator)
    .flatMap(({ x, y }) => [Math.round(x), Math.round(y)])
    .join();
}

export function createRadarClient(http: HttpClient): RadarClient {
  const frameHttp = createQueuedHttpClient(http, FRAME_CONCURRENCY);
  return {
    async fetchNewestFrameTime() {
      const { body } = await http.get({
        url: `${WORKSPACE_URL}/${LAYER_NAME}/wms`,
        params: { service: 'WMS', version: '1.3.0', request: 'GetCapabilities' },
      });
      return parseNewestTime(body);
    },

    // The map components report no image errors, so the client downloads and checks the image itself.
    async fetchFrame(center, time, signal) {
      const bounds = getSquareBounds(roundCoordinates(center), RADAR_FRAME_RADIUS_KM);
      const { body } = await frameHttp.get({
        url: `${WORKSPACE_URL}/wms`,
        params: {
          service: 'WMS',
          version: '1.1.1',
          request: 'GetMap',
          layers: `Radar:${LAYER_NAME}`,
          styles: 'radar_rainrate_logaritmic',
          format: 'image/png',
          transparent: 'true',
          srs: 'EPSG:3857',
          bbox: serializeBoundingBox(bounds),
          width: FRAME_SIZE_PX,
          height: FRAME_SIZE_PX,
          time: new Date(time).toISOString(),
        },
        encoding: 'latin1',
        signal,
      });
      if (body.startsWith(PNG_SIGNATURE) && body.endsWith(PNG_TRAILER)) {
        return { time, image: { uri: `data:image/png;base64,${btoa(body)}`, bounds } };
      }
      if (MISSING_FRAME_PATTERN.test(body)) return { time, image: null };
      throw new ProviderError('invalidResponse', 'The radar frame is not a complete PNG image.');
    },
  };
}
