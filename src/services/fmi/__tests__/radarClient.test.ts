import { encodePngDataUri } from '../../../../dev/fakes/encodePng';
import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { createRadarClient } from '../radarClient';

const FRAME_TIME = Date.parse('2026-09-23T11:15:00Z');
const PNG_URI = encodePngDataUri(4, ['#83C6D4'], (column) => (column % 2) - 1);
const PNG_BYTES = Buffer.from(PNG_URI.split(',')[1], 'base64');

function buildCapabilities(intervals = '2026-09-09T11:20:00.000Z/2026-09-23T11:15:00.000Z/PT5M') {
  return `<?xml version="1.0"?><WMS_Capabilities><Capability><Layer><Title>Radar</Title>
    <Layer><Name>radar_finland_cappi_rate</Name>
      <Dimension name="elevation" default="600.0">600.0</Dimension>
      <Dimension name="time" default="current" units="ISO8601">${intervals}</Dimension>
    </Layer></Layer></Capability></WMS_Capabilities>`;
}

async function createClient(body: string | Buffer) {
  const { http, requests } = await startLoopbackServer(() => ({ body }));
  return { client: createRadarClient(http), requests };
}

describe('fetchNewestFrameTime', () => {
  test('reads the end of the time interval', async () => {
    const { client } = await createClient(buildCapabilities());
    expect(await client.fetchNewestFrameTime()).toBe(FRAME_TIME);
  });

  test('takes the greatest time of several intervals', async () => {
    const { client } = await createClient(
      buildCapabilities('2026-09-23T11:15:00Z,2026-09-09T11:20:00Z/2026-09-23T10:00:00Z/PT5M'),
    );
    expect(await client.fetchNewestFrameTime()).toBe(FRAME_TIME);
  });

  test('rejects an empty time dimension', async () => {
    const { client } = await createClient(buildCapabilities(''));
    await expect(client.fetchNewestFrameTime()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});

describe('fetchFrame', () => {
  test('requests a Web Mercator square around the place at the given time', async () => {
    const { client, requests } = await createClient(PNG_BYTES);
    await client.fetchFrame({ lat: 60, lon: 0 }, FRAME_TIME);
    expect(Object.fromEntries(requests[0].url.searchParams)).toMatchObject({
      layers: 'Radar:radar_finland_cappi_rate',
      styles: 'radar_rainrate_logaritmic',
      transparent: 'true',
      srs: 'EPSG:3857',
      bbox: '-480000,7919738,480000,8879738',
      time: '2026-09-23T11:15:00.000Z',
    });
  });

  test('returns the unchanged bytes as a data URI', async () => {
    const { client } = await createClient(PNG_BYTES);
    expect((await client.fetchFrame(PRECISE_COORDINATES, FRAME_TIME)).image?.uri).toBe(PNG_URI);
  });

  test('rejects a truncated PNG', async () => {
    const { client } = await createClient(PNG_BYTES.subarray(0, -5));
    await expect(client.fetchFrame(PRECISE_COORDINATES, FRAME_TIME)).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  });

  test('returns no image for a time that the service lacks', async () => {
    const { client } = await createClient(
      '<ServiceExceptionReport><ServiceException>Could not find a match for time value</ServiceException></ServiceExceptionReport>',
    );
    expect(await client.fetchFrame(PRECISE_COORDINATES, FRAME_TIME)).toEqual({
      time: FRAME_TIME,
      image: null,
    });
  });

  test('sends no request for a cancelled frame', async () => {
    const { client, requests } = await createClient(PNG_BYTES);
    await client.fetchFrame(PRECISE_COORDINATES, FRAME_TIME, AbortSignal.abort()).catch(() => undefined);
    expect(requests).toHaveLength(0);
  });
});

describeClientFaults('fetchNewestFrameTime', {
  hosts: ['openwms.fmi.fi'],
  getValidReply: () => ({ body: buildCapabilities() }),
  call: (http) => createRadarClient(http).fetchNewestFrameTime(),
});

describeClientFaults('fetchFrame', {
  hosts: ['openwms.fmi.fi'],
  getValidReply: () => ({ body: PNG_BYTES }),
  call: (http) => createRadarClient(http).fetchFrame(PRECISE_COORDINATES, FRAME_TIME),
});
