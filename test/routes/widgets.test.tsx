import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { HELSINKI, MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { SECTION_IDS } from '../../src/domain/settings';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { useSettingsStore } from '../../src/store/settingsStore';
import { refreshWidgets } from '../../src/widgets/refreshWidgets';
import { createWidgetRecorder } from '../support/createWidgetRecorder';
import { createWidgetServices } from '../support/createWidgetServices';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

const places = [TAMPERE, MALAGA, HELSINKI];
/** A card with only its header renders much faster. */
const hiddenSections = [...SECTION_IDS];

async function startApp(options: Parameters<typeof renderApp>[0] = {}) {
  const services = createWidgetServices();
  await renderApp({ places, services, ...options, settings: { hiddenSections, ...options.settings } });
  return services;
}

async function pressControl(role: 'switch' | 'radio', name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

describe('publishing', () => {
  test('a start publishes once, when every source has answered', async () => {
    const { widgets } = await startApp();

    expect(widgets.publish).toHaveBeenCalledTimes(1);
    expect(widgets.getCurrentEntry()).toMatchObject({ title: 'Tampere', currentHour: { temperature: '8°' } });
  });

  test('an offline start publishes the cached forecast and nothing before it', async () => {
    await startApp();
    const widgets = createWidgetRecorder();

    await restartApp({ scenario: 'offline', services: { widgets } }, HOUR_MS);

    expect(widgets.publish.mock.calls[0]?.[0][0]).toMatchObject({
      hourName: 'Wed 15:00',
      updateLabel: 'Updated 14:20',
    });
  });

  test('a refreshed forecast is published', async () => {
    await startApp();
    const { forecastSources, widgets } = createWidgetServices();

    await restartApp({ services: { forecastSources, widgets } }, 31 * MINUTE_MS);

    expect(widgets.getCurrentEntry()).toMatchObject({ updateLabel: 'Updated 14:51' });
  });

  test('a change of unit is published', async () => {
    const { widgets } = await startApp({ path: '/settings' });

    await pressControl('radio', '°F');

    expect(widgets.getCurrentEntry()).toMatchObject({ currentHour: { temperature: '46°' } });
  });

  test('a change of sources is published', async () => {
    const { widgets } = await startApp({ path: '/settings' });

    await pressControl('switch', 'FMI');

    expect(widgets.getCurrentEntry()).toMatchObject({ agreementLabel: 'High agreement' });
  });

  test('a change of language is published', async () => {
    const { widgets } = await startApp({ path: '/settings/language' });

    await pressControl('radio', 'Suomi');

    expect(widgets.getCurrentEntry()).toMatchObject({ agreementLabel: 'Suuria eroja' });
  });

  test('the chosen place is published and previewed in its own time zone', async () => {
    const { widgets } = await startApp({ path: '/settings/widget' });

    await pressControl('radio', /^Málaga/);

    const spokenLabel = 'Málaga, 13:00, 8 degrees, Partly cloudy, Low agreement. Updated 13:20';
    expect(widgets.getCurrentEntry()).toMatchObject({ spokenLabel });
    expect(screen.getByLabelText(spokenLabel)).toBeOnTheScreen();
  });

  test('a widget place that no longer exists falls back to the first place', async () => {
    const { widgets } = await startApp({ path: '/settings/widget', settings: { widgetPlaceId: 'deleted' } });

    expect(widgets.getCurrentEntry()).toMatchObject({ title: 'Tampere' });
    expect(screen.getByRole('radio', { name: /^Tampere/ })).toBeChecked();
  });

  test('a failed read of the places leaves the widgets as they are', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Disk I/O error.'));

    const { widgets } = await startApp();

    expect(widgets.publish).not.toHaveBeenCalled();
  });

  test('without a place the widget invites the user to add one', async () => {
    const { widgets } = await startApp({ places: [] });

    expect(widgets.getCurrentEntry()).toMatchObject({ message: 'Add a place to see its weather here.' });
  });
});

describe('a widget link', () => {
  function expectOnlyPager(placeName: string) {
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(placeName);
    expect(router.canGoBack()).toBe(false);
  }

  test('opens its place from a cold start', async () => {
    await startApp({ path: '/place/helsinki' });

    expectOnlyPager('Helsinki');
  });

  test('closes the screens above the pager in a running app', async () => {
    await startApp({ path: '/settings/about' });

    await act(() => router.navigate('/place/malaga'));
    await advanceTime();

    expectOnlyPager('Málaga');
  });

  test.each(['deleted', '%E0%A4%A', '%', '__proto__'])(
    'with the id %s opens the first card',
    async (placeId) => {
      await startApp({ path: '/place/helsinki' });

      await restartApp({ path: `/place/${placeId}` });

      expectOnlyPager('Tampere');
    },
  );
});

describe('the background refresh', () => {
  async function runRefresh() {
    jest.setSystemTime(Date.now() + HOUR_MS);
    await act(() => refreshWidgets(createWidgetServices(20, 19)));
  }

  test('stores its forecasts where the app reads them', async () => {
    await startApp({ settings: { widgetPlaceId: MALAGA.id } });
    await screen.unmount();
    await runRefresh();

    await renderApp({ path: '/settings/widget', scenario: 'offline' });

    expect(screen.getByText('Málaga 16°')).toBeOnTheScreen();
  });

  test('updates the cache of a running app', async () => {
    await startApp({ path: '/settings/widget' });

    await runRefresh();
    await advanceTime();

    expect(screen.getByText('Tampere 16°')).toBeOnTheScreen();
  });

  test('does not reload the stores of a running app', async () => {
    await startApp();
    const liveSettings = useSettingsStore.getState();

    await runRefresh();

    expect(useSettingsStore.getState()).toBe(liveSettings);
  });
});
