import { TAMPERE } from '../../dev/samplePlaces';
import { isRadarOutdated } from '../../src/domain/radar';
import { findNearby, ROAD_STATION_RADIUS_KM, summarizeRoadConditions } from '../../src/domain/roadWeather';
import { createRoadWeatherClient } from '../../src/services/digitraffic/roadWeatherClient';
import { createRadarClient } from '../../src/services/fmi/radarClient';
import { createHttpClient } from '../../src/services/http/createHttpClient';
import { TEST_USER_AGENT } from '../support/loopbackServer';

const http = createHttpClient({ userAgent: TEST_USER_AGENT });

test('Digitraffic has a named station with measurements near Tampere', async () => {
  const client = createRoadWeatherClient(http);
  const [station] = findNearby(await client.fetchStations(), TAMPERE, ROAD_STATION_RADIUS_KM);
  expect((await client.fetchStationNames(station.id)).fi).toBeDefined();
  expect(
    summarizeRoadConditions(await client.fetchMeasurements(station.id), Date.now()).measuredAt,
  ).not.toBeNull();
});

test('Digitraffic has a camera image near Tampere', async () => {
  const client = createRoadWeatherClient(http);
  const [camera] = findNearby(await client.fetchCameras(), TAMPERE, ROAD_STATION_RADIUS_KM);
  const { uri, headers } = await client.fetchCameraImage(camera);
  expect((await http.get({ url: uri, headers, encoding: 'latin1' })).headers['content-type']).toBe(
    'image/jpeg',
  );
});

test('FMI has a current radar frame', async () => {
  const client = createRadarClient(http);
  const time = await client.fetchNewestFrameTime();
  expect(isRadarOutdated(time, Date.now())).toBe(false);
  expect((await client.fetchFrame(TAMPERE, time)).image).not.toBeNull();
});
