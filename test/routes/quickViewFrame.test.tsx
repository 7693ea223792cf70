import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, ActionSheetIOS, Platform } from 'react-native';

import { MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { HOUR_MS } from '../../src/domain/time';
import { windCurve } from '../../src/quickViews/wind/windCurve';
import { buildForecastSources, buildHourPoints } from '../support/forecastBuilders';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const WIND_DETAIL_PATH = '/place/tampere/view/wind';

async function pressAndWait(label: string | RegExp) {
  await fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

describe('picker', () => {
  test('a screen reader gets the system sheet only on iOS', async () => {
    const showSystemSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
    await renderApp({ places: [TAMPERE] });
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

    await pressAndWait('Wind. Change quick view');
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);

    expect(showSystemSheet).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  test('the chosen quick view survives a restart', async () => {
    await renderApp({ places: [TAMPERE] });
    await pressAndWait('Wind. Change quick view');
    await pressAndWait('Air pressure');

    await restartApp();

    expect(screen.getByLabelText('Air pressure. Change quick view')).toBeOnTheScreen();
  });

  test('tells screen readers the current choice', async () => {
    await renderApp({ places: [TAMPERE] });
    await pressAndWait('Wind. Change quick view');

    expect(screen.getByLabelText('Wind (selected)')).toBeOnTheScreen();
  });

  test('omits a view that is disabled in Settings', async () => {
    await renderApp({ places: [TAMPERE], settings: { disabledQuickViews: ['cloudiness'] } });
    await pressAndWait('Wind. Change quick view');

    expect(screen.getByLabelText('Visibility')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Cloudiness')).toBeNull();
  });

  test('switches the view of an open detail', async () => {
    const { getPathname } = await renderApp({ places: [TAMPERE], path: WIND_DETAIL_PATH });
    await pressAndWait('Change quick view');
    await pressAndWait('Visibility');

    expect(getPathname()).toBe('/place/tampere/view/visibility');
  });
});

describe('card', () => {
  test('its body opens the detail', async () => {
    const { getPathname } = await renderApp({ places: [TAMPERE] });
    await fireEvent.press(screen.getByTestId('quick-view-body'));
    await advanceTime();

    expect(getPathname()).toBe(WIND_DETAIL_PATH);
  });

  test('says so when no enabled source has the quantity', async () => {
    await renderApp({
      places: [{ ...TAMPERE, quickViewId: 'visibility' }],
      settings: { consensusSources: ['metno'] },
    });

    expect(screen.getByText(/The sources in use don’t forecast this here/)).toBeOnTheScreen();
  });
});

describe('a render error in a view', () => {
  let describeRange: jest.SpyInstance;

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    describeRange = jest.spyOn(windCurve, 'describeRange').mockImplementation(() => {
      throw new Error('Render error.');
    });
  });
  afterEach(() => {
    describeRange.mockRestore();
    jest.mocked(console.error).mockRestore();
  });

  test('leaves the picker of its card working', async () => {
    await renderApp({ places: [TAMPERE] });
    expect(screen.getByText('The wind forecast didn’t load.')).toBeOnTheScreen();

    await pressAndWait('Wind. Change quick view');
    await pressAndWait('Air pressure');

    expect(screen.getByLabelText('Air pressure, chart of 48 hours')).toBeOnTheScreen();
  });

  test('leaves its detail able to try again', async () => {
    await renderApp({ places: [TAMPERE], path: WIND_DETAIL_PATH });

    describeRange.mockRestore();
    await pressButton('Try again');

    expect(screen.getByLabelText('Wind, chart of 48 hours')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('of a place that no enabled source covers links to the settings', async () => {
    const { getPathname } = await renderApp({
      places: [MALAGA],
      path: '/place/malaga/view/wind',
      settings: { consensusSources: ['fmi'] },
    });
    await pressButton('Choose sources');

    expect(getPathname()).toBe('/settings');
  });

  test('shows a skeleton until a source answers', async () => {
    const forecastSources = buildForecastSources({ fmi: buildHourPoints(48) });
    const response = await forecastSources.fmi.fetchForecast();
    // A short delay: every frame of the skeleton's animation costs test time.
    forecastSources.fmi.fetchForecast.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1000, response)),
    );
    await renderApp({ places: [TAMPERE], path: WIND_DETAIL_PATH, services: { forecastSources } });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByLabelText('Wind, chart of 48 hours')).toBeOnTheScreen();
  });

  test('loads after a failure when Try again is pressed', async () => {
    const forecastSources = buildForecastSources({ fmi: buildHourPoints(48) });
    const workingFetch = forecastSources.fmi.fetchForecast;
    forecastSources.fmi.fetchForecast = jest.fn().mockRejectedValue(new Error('Connection refused.'));
    await renderApp({ places: [TAMPERE], path: WIND_DETAIL_PATH, services: { forecastSources } });
    expect(screen.getByText('The wind forecast didn’t load.')).toBeOnTheScreen();

    forecastSources.fmi.fetchForecast = workingFetch;
    await fireEvent.press(screen.getByText('Try again'));
    await advanceTime();

    expect(screen.getByLabelText('Wind, chart of 48 hours')).toBeOnTheScreen();
  });

  test('marks old cached data as stale', async () => {
    await renderApp({ places: [TAMPERE], path: WIND_DETAIL_PATH });

    await restartApp({ path: WIND_DETAIL_PATH, scenario: 'offline' }, 8 * HOUR_MS);

    expect(screen.getByText('Not up to date. Showing data from 14:20.')).toBeOnTheScreen();
  });

  test('credits the providers', async () => {
    await renderApp({ places: [TAMPERE], path: WIND_DETAIL_PATH });

    expect(screen.getByText('Open-Meteo.com')).toBeOnTheScreen();
  });

  test('a link to a view outside its region leads to the card', async () => {
    const { getPathname } = await renderApp({ places: [MALAGA], path: '/place/malaga/view/radar' });

    expect(getPathname()).toBe('/');
  });
});
