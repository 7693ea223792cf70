import type { Coordinates } from '../../src/domain/coordinates';
import { matchWarning, parseCapDocument } from '../../src/services/fmi/capDocument';
import { createWarningsClient } from '../../src/services/fmi/warningsClient';
import { startLoopbackServer } from '../support/loopbackServer';
import { readRecording } from '../support/readRecording';

const MARIEHAMN = { lat: 60.097, lon: 19.935 };
/** The end of the link to cap-sea-wind-aland.xml, the only recorded document of the index. */
const ALAND_LINK_SUFFIX = '72137552092521959079217482520904267603.xml';

test.each<[string, string, Coordinates, string | undefined]>([
  ['cap-land-wind-two-regions.xml', 'Helsinki', { lat: 60.1699, lon: 24.9384 }, 'Uusimaa'],
  ['cap-land-wind-two-regions.xml', 'Tampere', { lat: 61.4978, lon: 23.761 }, 'Pirkanmaa'],
  ['cap-land-wind-two-regions.xml', 'Rovaniemi', { lat: 66.5039, lon: 25.7294 }, undefined],
  [
    'cap-sea-wind-bothnia.xml',
    'the Bothnian Sea buoy',
    { lat: 61.8001, lon: 20.2327 },
    'Southern Sea of Bothnia',
  ],
  ['cap-sea-wind-bothnia.xml', 'Vaasa', { lat: 63.096, lon: 21.616 }, 'The Quark'],
  ['cap-sea-wind-aland.xml', 'Mariehamn', MARIEHAMN, 'Sea of Åland'],
])('matches %s for %s', (fileName, _, point, expectedAreaName) => {
  const document = parseCapDocument(readRecording(`fmi-warnings/${fileName}`).toString());
  expect(matchWarning(document, point)?.texts.en.areaName).toBe(expectedAreaName);
});

async function fetchRecordedFeed() {
  const { http, requests } = await startLoopbackServer(({ url }) => {
    if (url.pathname.endsWith('.rss')) return { body: readRecording('fmi-warnings/rss-en-GB.rss') };
    const isRecorded = url.pathname.endsWith(ALAND_LINK_SUFFIX);
    return isRecorded ? { body: readRecording('fmi-warnings/cap-sea-wind-aland.xml') } : { status: 404 };
  });
  return { report: await createWarningsClient(http).fetchWarnings(MARIEHAMN), requests };
}

test('requests the index and each of its 14 documents', async () => {
  expect((await fetchRecordedFeed()).requests).toHaveLength(15);
});

test('reads the warning that the index links to', async () => {
  expect((await fetchRecordedFeed()).report.warnings).toMatchObject([
    {
      eventCode: 'seaWind',
      level: 'yellow',
      start: Date.parse('2026-11-22T22:00:00Z'),
      end: Date.parse('2026-11-23T07:00:00Z'),
      texts: {
        en: { event: 'Wind warning for sea areas' },
        fi: {
          event: 'Tuulivaroitus merelle',
          areaName: 'Ahvenanmeri',
          impacts: 'Mahdollisesti vaarallinen huviveneille.',
        },
      },
    },
  ]);
});
