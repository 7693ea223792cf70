import { describeClientFaults, PRECISE_COORDINATES } from '../../../../test/support/describeClientFaults';
import {
  startLoopbackServer,
  type RecordedRequest,
  type Reply,
} from '../../../../test/support/loopbackServer';
import { MINUTE_MS } from '../../../domain/time';
import { createWarningsClient } from '../warningsClient';

const CAP_URL = 'https://alerts.fmi.fi/cap/';
const SQUARE = '61,23 62,23 62,24 61,24 61,23';
const DISTANT_SQUARE = '65,25 66,25 66,26 65,26 65,25';
const INSIDE = { lat: 61.5, lon: 23.5 };

/** A synthetic CAP document with a Finnish and an English block. */
function buildAlert({
  id = 'a',
  status = 'Actual',
  msgType = 'Update',
  referencedId = 'older',
  eventCode = 'wind',
  severity = 'Moderate',
  polygons = [SQUARE],
  hasInfo = true,
} = {}) {
  const buildInfo = (language: string, event: string, areaName: string) => `<info>
    <language>${language}</language><event>${event}</event><severity>${severity}</severity>
    <eventCode><valueName>profile</valueName><value>${eventCode}</value></eventCode>
    <onset>2026-10-24T20:00:00+03:00</onset><expires>2026-10-25T08:00:00+02:00</expires>
    <description>Gusts &gt; 20 m/s</description>
    <parameter><valueName>typicalImpacts</valueName><value>Fallen trees</value></parameter>
    <area><areaDesc>Lapland</areaDesc><polygon>${DISTANT_SQUARE}</polygon></area>
    <area><areaDesc>${areaName}</areaDesc>${polygons.map((ring) => `<polygon>${ring}</polygon>`).join('')}</area>
  </info>`;
  const infos = buildInfo('fi-FI', 'Tuulivaroitus', 'Häme') + buildInfo('en-GB', 'Wind warning', 'Tavastia');
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
    <identifier>${id}</identifier><status>${status}</status><msgType>${msgType}</msgType>
    <references>fmi,oldest,2026-10-24T08:00:00+03:00 fmi,${referencedId},2026-10-24T09:00:00+03:00</references>
    ${hasInfo ? infos : ''}</alert>`;
}

function buildIndex(links: string[]): string {
  const items = links.map((link) => `<item><link>${link}</link></item>`);
  return `<rss version="2.0"><channel><title>Warnings</title>${items.join('')}</channel></rss>`;
}

function getFeedReply({ url }: RecordedRequest, documents: (string | Reply)[]): Reply {
  if (url.pathname.endsWith('.rss'))
    return { body: buildIndex(documents.map((_, index) => CAP_URL + index)) };
  const document = documents[Number(url.href.replace(CAP_URL, ''))] ?? '';
  return typeof document === 'string' ? { body: document } : document;
}

async function startFeed(documents: (string | Reply)[]) {
  const { http, requests } = await startLoopbackServer((request) => getFeedReply(request, documents));
  return { client: createWarningsClient(http), requests };
}

async function fetchReport(documents: (string | Reply)[], point = INSIDE) {
  return (await startFeed(documents)).client.fetchWarnings(point);
}

function advanceClock(durationMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

test('returns a matching warning in both languages, without its geometry', async () => {
  const text = { description: 'Gusts > 20 m/s', impacts: 'Fallen trees' };
  expect(await fetchReport([buildAlert()])).toEqual({
    isComplete: true,
    warnings: [
      {
        id: 'a',
        eventCode: 'wind',
        level: 'yellow',
        start: Date.parse('2026-10-24T17:00:00Z'),
        end: Date.parse('2026-10-25T06:00:00Z'),
        texts: {
          en: { event: 'Wind warning', areaName: 'Tavastia', ...text },
          fi: { event: 'Tuulivaroitus', areaName: 'Häme', ...text },
        },
      },
    ],
  });
});

test.each([
  ['Moderate', ['yellow']],
  ['Severe', ['orange']],
  ['Extreme', ['red']],
  ['Minor', []],
])('maps severity %s to %j', async (severity, expectedLevels) => {
  const { warnings } = await fetchReport([buildAlert({ severity })]);
  expect(warnings.map(({ level }) => level)).toEqual(expectedLevels);
});

test.each([
  ['wind', 'inside', 61.5, 1],
  ['wind', '1 km outside', 62.009, 0],
  ['seaWind', 'inside', 61.5, 1],
  ['seaWind', '4 km outside', 62.036, 1],
  ['seaWind', '6 km outside', 62.054, 0],
])('matches a %s warning for a point %s its polygon', async (eventCode, _, lat, expectedCount) => {
  const { warnings } = await fetchReport([buildAlert({ eventCode })], { lat, lon: 23.5 });
  expect(warnings).toHaveLength(expectedCount);
});

test('treats a second ring as another part of the area', async () => {
  const { warnings } = await fetchReport([buildAlert({ polygons: [DISTANT_SQUARE, SQUARE] })]);
  expect(warnings).toHaveLength(1);
});

test.each([
  ['an index without items', []],
  ['a test message', [buildAlert({ status: 'Test' })]],
  [
    'a cancelled warning',
    [buildAlert(), buildAlert({ id: 'b', msgType: 'Cancel', referencedId: 'a', hasInfo: false })],
  ],
])('reports no warnings for %s', async (_, documents) => {
  expect(await fetchReport(documents)).toEqual({ warnings: [], isComplete: true });
});

test('drops a warning that another one updates', async () => {
  const { warnings } = await fetchReport([buildAlert(), buildAlert({ id: 'b', referencedId: 'a' })]);
  expect(warnings.map(({ id }) => id)).toEqual(['b']);
});

test.each([
  ['fails', { status: 500 }],
  ['is truncated', buildAlert({ id: 'b' }).replace('</alert>', '')],
  ['has a malformed polygon', buildAlert({ id: 'b', polygons: ['61,23 62, 62,24 61,24 61,23'] })],
  ['has no info', buildAlert({ id: 'b', hasInfo: false })],
])('marks the report incomplete when a document %s', async (_, document) => {
  expect(await fetchReport([buildAlert(), document])).toMatchObject({
    warnings: [{ id: 'a' }],
    isComplete: false,
  });
});

test('rejects when a document is refused, so that automatic retries stop', async () => {
  await expect(fetchReport([buildAlert(), { status: 429 }])).rejects.toMatchObject({ status: 429 });
});

test('does not follow a link outside the CAP directory', async () => {
  const { http, requests } = await startLoopbackServer(() => ({
    body: buildIndex(['https://alerts.fmi.fi/other']),
  }));
  await expect(createWarningsClient(http).fetchWarnings(INSIDE)).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
  expect(requests).toHaveLength(1);
});

test('shares one download between places', async () => {
  const { client, requests } = await startFeed([buildAlert()]);
  await Promise.all([client.fetchWarnings(INSIDE), client.fetchWarnings({ lat: 65.5, lon: 25.5 })]);
  expect(requests).toHaveLength(2);
});

test('requests the index again after 10 minutes, but not a known document', async () => {
  const { client, requests } = await startFeed([buildAlert()]);
  await client.fetchWarnings(INSIDE);
  advanceClock(10 * MINUTE_MS);
  await client.fetchWarnings(INSIDE);
  expect(requests.slice(2).map(({ url }) => url.pathname)).toEqual(['/cap/feed/rss_en-GB.rss']);
});

test('drops a warning that has left the index', async () => {
  const documents = [buildAlert()];
  const { client } = await startFeed(documents);
  await client.fetchWarnings(INSIDE);
  documents.pop();
  advanceClock(10 * MINUTE_MS);
  expect((await client.fetchWarnings(INSIDE)).warnings).toEqual([]);
});

test('requests a failed document again', async () => {
  const documents = [buildAlert(), { status: 500 }];
  const { client } = await startFeed(documents);
  await client.fetchWarnings(INSIDE);
  documents[1] = buildAlert({ id: 'b' });
  expect((await client.fetchWarnings(INSIDE)).isComplete).toBe(true);
});

test('requests a failed index again at once', async () => {
  const replies = [{ status: 500 }, { body: buildIndex([]) }];
  const client = createWarningsClient((await startLoopbackServer(() => replies.shift())).http);
  await expect(client.fetchWarnings(INSIDE)).rejects.toMatchObject({ status: 500 });
  expect((await client.fetchWarnings(INSIDE)).isComplete).toBe(true);
});

describeClientFaults('fetchWarnings', {
  hosts: ['alerts.fmi.fi'],
  getValidReply: (request) => getFeedReply(request, [buildAlert()]),
  call: (http) => createWarningsClient(http).fetchWarnings(PRECISE_COORDINATES),
});
