import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeWavesClient } from '../../dev/fakes/wavesFake';
import { HELSINKI, TAMPERE } from '../../dev/samplePlaces';
import type { QuickViewId } from '../../src/domain/quickViewIds';
import type { Settings } from '../../src/domain/settings';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { ProviderError } from '../../src/services/http/ProviderError';
import { buildWarning, WINTER_TIME } from '../support/observationBuilders';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

const timeoutError = new ProviderError('timeout', 'No complete response within 10000 ms.');

/** The other sections would take most of each test's time. */
const settings: Partial<Settings> = { hiddenSections: ['hourly', 'daily', 'roadWeather'] };

function renderCard(quickViewId: QuickViewId, options: RenderOptions = {}) {
  return renderApp({ places: [{ ...HELSINKI, quickViewId }], settings, ...options });
}

function renderDetail(viewId: QuickViewId, options: RenderOptions = {}) {
  return renderCard(viewId, { path: `/place/${HELSINKI.id}/view/${viewId}`, ...options });
}

test.each([
  ['waves', /^Helsinki Suomenlinna, 6 kilometres away, measured at 13:00$/],
  ['waterTemperature', /degrees\. Tuusulanjärvi, 27 kilometres away, measured on 22 Sep$/],
  ['snowDepth', /^Helsinki Kaisaniemi, 0\.8 kilometres away, measured at 14:00$/],
  ['radiation', /^Helsinki Kaisaniemi, 0\.8 kilometres away, measured at 14:00$/],
] as const)('the %s card names its station, distance and measurement time', async (viewId, source) => {
  await renderCard(viewId, { scenario: 'inSeason' });
  expect(screen.getByLabelText(source)).toBeOnTheScreen();
});

test.each([
  ['waves', 'Wave data didn’t load.'],
  ['waterTemperature', 'Water temperatures didn’t load.'],
  ['snowDepth', 'Snow depths didn’t load.'],
  ['radiation', 'Radiation data didn’t load.'],
] as const)('the %s card says that its provider failed', async (viewId, message) => {
  await renderCard(viewId, { scenario: 'failingProviders' });
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each(['waves', 'waterTemperature', 'snowDepth', 'radiation'] as const)(
  'the chart of the %s detail steps to another value',
  async (viewId) => {
    await renderDetail(viewId, { scenario: 'inSeason' });
    const getSelection = () => screen.getByRole('slider').props['aria-valuetext'];
    const initialSelection = getSelection();
    const actionName = viewId === 'waves' ? 'increment' : 'decrement';
    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(getSelection()).not.toBe(initialSelection);
  },
);

test('a timeout of the warnings shows a retry message, never "No warnings"', async () => {
  const warnings = { fetchWarnings: () => Promise.reject(timeoutError) };
  await renderCard('warnings', { places: [{ ...TAMPERE, quickViewId: 'warnings' }], services: { warnings } });
  expect(screen.getByText('Warnings didn’t load, so some may be in force.')).toBeOnTheScreen();
  expect(screen.queryByText('No warnings')).toBeNull();
});

test('a retry loads the warnings', async () => {
  const fetchWarnings = jest
    .fn()
    .mockRejectedValueOnce(timeoutError)
    .mockResolvedValue({ warnings: [buildWarning()], isComplete: true });
  await renderCard('warnings', { services: { warnings: { fetchWarnings } } });
  await fireEvent.press(screen.getByText('Try again'));
  await advanceTime();
  expect(screen.getByText('1 in force')).toBeOnTheScreen();
});

test('a cached "No warnings" is withdrawn when its refresh fails', async () => {
  await renderCard('warnings');
  expect(screen.getByText('No warnings')).toBeOnTheScreen();
  await restartApp({ scenario: 'failingProviders' }, HOUR_MS);
  expect(screen.getByText('Warnings didn’t load, so some may be in force.')).toBeOnTheScreen();
});

test('the warnings detail separates those in force from upcoming ones', async () => {
  await renderDetail('warnings', { scenario: 'inSeason' });
  expect(
    screen.getByLabelText(/^Wind warning for land areas\. Orange · Dangerous\. in force/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Wind warning for sea areas\. Red · Very dangerous\. starts tomorrow/),
  ).toBeOnTheScreen();
});

test('cached warnings change language offline', async () => {
  await renderCard('warnings', { scenario: 'inSeason' });
  await restartApp({ scenario: 'offline', settings: { ...settings, language: 'fi' } }, HOUR_MS);
  expect(screen.getByText('Oranssi · Tuulivaroitus maa-alueille')).toBeOnTheScreen();
});

test('cached radiation is a past measurement when its refresh fails', async () => {
  await renderCard('radiation');
  await restartApp({ scenario: 'failingProviders' }, DAY_MS);
  expect(screen.getByText(/^No current measurement\. The last one was/)).toBeOnTheScreen();
  expect(screen.queryByText(/normal/i)).toBeNull();
});

test('the wave forecast is shown while the buoys are lifted', async () => {
  jest.setSystemTime(WINTER_TIME);
  await renderDetail('waves');
  expect(screen.getByText('The buoys are lifted for winter and return in spring.')).toBeOnTheScreen();
  expect(screen.getByRole('slider')).toBeOnTheScreen();
});

test('the wave forecast is shown when the buoys fail', async () => {
  const waves = { ...createFakeWavesClient('default'), fetchBuoys: () => Promise.reject(timeoutError) };
  await renderDetail('waves', { services: { waves } });
  expect(screen.getByText('Buoy readings didn’t load.')).toBeOnTheScreen();
  expect(screen.getByRole('slider')).toBeOnTheScreen();
});

test('sea temperatures are shown when the lakes fail', async () => {
  const lakeTemperature = { fetchReadings: () => Promise.reject(timeoutError) };
  await renderDetail('waterTemperature', { services: { lakeTemperature } });
  expect(screen.getByText('Helsinki Kaivopuisto')).toBeOnTheScreen();
  expect(screen.getByText('Lake temperatures didn’t load.')).toBeOnTheScreen();
});
