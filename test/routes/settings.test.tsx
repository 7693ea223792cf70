import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { TAMPERE } from '../../dev/samplePlaces';
import { PROVIDER_URLS } from '../../src/domain/providers';
import { QUICK_VIEWS } from '../../src/quickViews/registry';
import { buildForecastSources, buildHourPoints } from '../support/forecastBuilders';
import { pressButton } from '../support/userActions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const getSwitch = (name: string) => screen.getByRole('switch', { name });

async function pressControl(role: 'switch' | 'radio', name: string) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

test('a source that is switched off stays off after a restart', async () => {
  await renderApp({ path: '/settings' });
  await pressControl('switch', 'MET Norway');

  await restartApp({ path: '/settings' });

  expect(getSwitch('MET Norway')).not.toBeChecked();
  expect(getSwitch('FMI')).toBeChecked();
});

test('the last source stays on, and the screen says why', async () => {
  await renderApp({ path: '/settings', settings: { consensusSources: ['fmi'] } });

  await pressControl('switch', 'FMI');

  expect(getSwitch('FMI')).toBeChecked();
  expect(screen.getByText('Stays on: at least one source is needed.')).toBeOnTheScreen();
});

test('the last worldwide quick view stays on although regional ones are on', async () => {
  const disabledQuickViews = QUICK_VIEWS.filter(
    ({ id, region }) => region === 'worldwide' && id !== 'wind',
  ).map(({ id }) => id);
  await renderApp({ path: '/settings/quick-views', settings: { disabledQuickViews } });

  await pressControl('switch', 'Wind');

  expect(getSwitch('Wind')).toBeChecked();
  expect(screen.getByText('Stays on: every place needs at least one quick view.')).toBeOnTheScreen();
});

test('a card whose quick view is switched off shows the next enabled one', async () => {
  await renderApp({ path: '/settings/quick-views', places: [TAMPERE] });

  await pressControl('switch', 'Wind');
  await pressButton('Back');

  expect(screen.getByLabelText('Cloudiness. Change quick view')).toBeOnTheScreen();
});

test('a hidden section leaves the card', async () => {
  await renderApp({ path: '/settings', places: [TAMPERE] });

  await pressControl('switch', 'Hourly');
  await pressButton('Back');

  expect(screen.queryByRole('heading', { name: 'Next 48 hours' })).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '10 days' })).toBeOnTheScreen();
});

describe('switching to °F and mph offline, with 5, 9 and 10 °C and 5 m/s cached', () => {
  beforeEach(async () => {
    const buildPoints = (tempC: number) => buildHourPoints(3, () => ({ tempC, windMs: 5 }));
    const forecastSources = buildForecastSources({
      fmi: buildPoints(5),
      metno: buildPoints(9),
      openmeteo: buildPoints(10),
    });
    await renderApp({ places: [TAMPERE], services: { forecastSources } });
    await restartApp({ path: '/settings', scenario: 'offline' });
    await pressControl('radio', '°F');
    await pressControl('radio', 'mph');
    await pressButton('Back');
  });

  test('converts the card and keeps its badge', () => {
    expect(screen.getAllByText('46°')).not.toHaveLength(0);
    expect(screen.getByText(/^The three are 9(\.0)?° apart/)).toBeOnTheScreen();
    expect(screen.getByText('Low agreement')).toBeOnTheScreen();
  });

  test('converts the comparison table and keeps its highlights', async () => {
    await pressButton('Compare');

    expect(
      screen.getAllByLabelText(/FMI: 41\.0 degrees, differs from the consensus, .* 11 miles per hour/),
    ).toHaveLength(3);
    expect(screen.getAllByLabelText(/differs from the consensus/)).toHaveLength(3);
  });
});

test('choosing Finnish translates the screen at once', async () => {
  await renderApp({ path: '/settings' });

  await pressButton(/^Language/);
  await pressControl('radio', 'Suomi');

  expect(screen.getByRole('heading', { name: 'Kieli' })).toBeOnTheScreen();
});

test('the explanation states the thresholds in the chosen units', async () => {
  await renderApp({
    path: '/settings/about',
    settings: { units: { temperature: 'fahrenheit', wind: 'mph' } },
  });

  expect(screen.getByText('Within 2.7°')).toBeOnTheScreen();
  expect(screen.getByText('Within 5.4°')).toBeOnTheScreen();
  expect(screen.getByText(/more than 3\.6°, 1\.0 mm or 6\.7 mph/)).toBeOnTheScreen();
});

test('every provider has a link that opens its page', async () => {
  await renderApp({ path: '/settings/about' });

  for (const link of screen.getAllByRole('link')) await fireEvent.press(link);

  const openedUrls = jest.mocked(openBrowserAsync).mock.calls.map(([url]) => url);
  expect(openedUrls).toEqual(expect.arrayContaining(Object.values(PROVIDER_URLS)));
});
