import { NO_POLLEN } from '../../../../test/support/airAndAuroraBuilders';
import { describeClientFaults } from '../../../../test/support/describeClientFaults';
import { startLoopbackServer } from '../../../../test/support/loopbackServer';
import { createPollenClient } from '../pollenClient';

function buildBody({ date = '14.05.2027', observedRow = 'Turku L, KKK', lineBreak = '\n' } = {}) {
  const lines = [
    ...['Siitepölytiedote', 'TILANNE', date, observedRow, ' '],
    ...['ENNUSTE', '15.05.2027 - 17.05.2027', 'Turku C, KK, H, PP, TTT', '', 'Tunnukset: Leppä L'],
    ...['(TEKSTIT)', 'TILANNE', 'Koivu kukkii.', 'ENNUSTE', 'Kukinta jatkuu.', '(END)'],
  ];
  return Buffer.from(lines.join(lineBreak), 'latin1');
}

async function fetchBulletin(options?: Parameters<typeof buildBody>[0]) {
  const { http } = await startLoopbackServer(() => ({ body: buildBody(options) }));
  return createPollenClient(http).fetchBulletin();
}

async function fetchObservedLevels(observedRow: string) {
  const { sites } = await fetchBulletin({ observedRow });
  return sites.find((site) => site.name === 'Turku')?.observed;
}

test('reads the three dates', async () => {
  expect(await fetchBulletin()).toMatchObject({
    observedDate: Date.parse('2027-05-14T12:00:00Z'),
    forecastStartDate: Date.parse('2027-05-15T12:00:00Z'),
    forecastEndDate: Date.parse('2027-05-17T12:00:00Z'),
  });
});

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
])('reads both tables with %s line breaks', async (_, lineBreak) => {
  const { sites } = await fetchBulletin({ lineBreak });
  expect(sites[0]).toMatchObject({
    name: 'Turku',
    observed: { ...NO_POLLEN, alder: 'low', birch: 'high' },
    forecast: {
      hazel: 'low',
      alder: 'none',
      birch: 'moderate',
      grasses: 'low',
      mugwort: 'moderate',
      ragweed: 'high',
    },
  });
});

test('reads a site without tokens as free of pollen', async () => {
  expect(await fetchObservedLevels('Turku ')).toEqual(NO_POLLEN);
});

test('ignores an unknown species letter', async () => {
  expect(await fetchObservedLevels('Turku MM, K')).toEqual({ ...NO_POLLEN, birch: 'low' });
});

test.each([
  ['missing', 'Tampere KK'],
  ['unreadable', 'Turku ei tietoja'],
])('gives no levels for a site whose row is %s', async (_, row) => {
  expect(await fetchObservedLevels(row)).toEqual({});
});

test('gives no level for a token beyond the scale', async () => {
  expect(await fetchObservedLevels('Turku KKKK')).toEqual({ ...NO_POLLEN, birch: undefined });
});

test.each(['', '31.02.2027', '14.05.27'])('rejects the date "%s"', async (date) => {
  await expect(fetchBulletin({ date })).rejects.toMatchObject({ kind: 'invalidResponse' });
});

describeClientFaults('fetchBulletin', {
  hosts: ['siirto.siitepoly.fi'],
  getValidReply: () => ({ body: buildBody() }),
  call: (http) => createPollenClient(http).fetchBulletin(),
});
