import { screen } from 'expo-router/testing-library';

import { OSLO, TAMPERE } from '../../dev/samplePlaces';
import { SOURCE_IDS, type BySource } from '../../src/domain/forecast';
import type { Place } from '../../src/domain/place';
import { throwServerError } from '../../dev/fakes/simulateRequest';
import { fetchRecordedForecast } from '../support/fetchRecordedForecast';
import { renderApp } from '../support/renderApp';

const TOULOUSE: Place = {
  ...OSLO,
  name: 'Toulouse',
  lat: 43.6,
  lon: 1.44,
  countryCode: 'FR',
  timeZone: 'Europe/Paris',
};
const FMI_RECORDING_TIME = Date.parse('2026-10-24T00:10:00Z');
const MET_RECORDING_TIME = Date.parse('2026-10-12T15:10:00Z');

/** The production clients fetch first, because a socket does not follow fake timers. Other sources fail. */
async function renderCard(place: Place, now: number, recordingPaths: BySource<string>) {
  jest.useRealTimers();
  const forecastSources = {};
  for (const sourceId of SOURCE_IDS) {
    const recordingPath = recordingPaths[sourceId];
    const forecast = recordingPath && (await fetchRecordedForecast(sourceId, recordingPath, now));
    forecastSources[sourceId] = { fetchForecast: async () => forecast ?? throwServerError() };
  }
  jest.useFakeTimers({ now });
  await renderApp({ places: [place], services: { forecastSources } });
}

test('the card shows the recorded FMI forecast for Tampere', async () => {
  await renderCard(TAMPERE, FMI_RECORDING_TIME, { fmi: 'fmi/edited-tampere-10-days.xml' });
  expect(screen.getByLabelText('FMI: 9.8 degrees')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Consensus: 9.8 degrees, Light rain/)).toBeOnTheScreen();
  expect(screen.getByText('Updated 03:10')).toBeOnTheScreen();
});

test('the card shows the recorded MET Norway forecast for Oslo', async () => {
  await renderCard(OSLO, MET_RECORDING_TIME, { metno: 'metno/complete-oslo.json' });
  expect(screen.getByLabelText('MET Norway: 9.4 degrees')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Consensus: 9.4 degrees, Clear/)).toBeOnTheScreen();
  expect(screen.getByText('Updated 17:10')).toBeOnTheScreen();
});

test('in France the card shows MET Norway, and FMI as not available', async () => {
  await renderCard(TOULOUSE, MET_RECORDING_TIME, {
    fmi: 'fmi/edited-outside-area-http-400.xml',
    metno: 'metno/complete-toulouse-no-gust.json',
  });
  expect(screen.getByLabelText('FMI: not available here')).toBeOnTheScreen();
  expect(screen.getByLabelText('MET Norway: 20.9 degrees')).toBeOnTheScreen();
});
