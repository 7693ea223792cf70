import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { MALAGA, SAMPLE_PLACES, TAMPERE } from '../../dev/samplePlaces';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { ProviderError } from '../../src/services/http/ProviderError';
import { buildForecastSources, buildHourPoints } from '../support/forecastBuilders';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

const places = [TAMPERE];

/** Three sources whose temperature is the number of hours since the test's start. */
function buildRisingSources() {
  const points = buildHourPoints(240, (hourIndex) => ({ tempC: hourIndex }));
  return buildForecastSources({ fmi: points, metno: points, openmeteo: points });
}

async function renderWithSources(forecastSources = buildRisingSources()) {
  await renderApp({ places, services: { forecastSources } });
  return forecastSources;
}

async function pullToRefresh() {
  await act(() => screen.getByTestId('place-card').props.refreshControl.props.onRefresh());
  await advanceTime();
}

describe('loading and failure', () => {
  test('a slow source holds a placeholder while the others show', async () => {
    await renderApp({ places, scenario: 'slowSource' });
    expect(screen.getByLabelText('MET Norway: loading')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Consensus:/)).toBeOnTheScreen();
  });

  test('the badge waits while only one source has answered', async () => {
    await renderApp({ places: [MALAGA], scenario: 'slowSource' });
    expect(screen.queryByText(/agreement$|^Single source$/)).toBeNull();

    await advanceTime(8000);
    expect(screen.getByText(/agreement$/)).toBeOnTheScreen();
  });

  test.each(['failingSource', 'emptySource'])(
    'in scenario %s only that column is empty',
    async (scenario) => {
      await renderApp({ places, scenario });
      expect(screen.getByLabelText('MET Norway: didn’t load')).toHaveTextContent(/—/);
      expect(screen.getByText(/^Two sources/)).toBeOnTheScreen();
    },
  );

  test('one source alone gets the badge Single source', async () => {
    await renderApp({ places: [MALAGA], scenario: 'failingSource' });
    expect(screen.getByText('Single source')).toBeOnTheScreen();
  });

  test('no data from FMI in Finland is an error', async () => {
    await renderWithSources(
      buildForecastSources({ metno: buildHourPoints(48), openmeteo: buildHourPoints(48) }),
    );
    expect(screen.getByLabelText('FMI: didn’t load')).toBeOnTheScreen();
  });

  test('offline without a cache asks for a pull', async () => {
    await renderApp({ places, scenario: 'offline' });
    expect(screen.getByText('No connection. Pull to retry')).toBeOnTheScreen();
  });

  test('a place that no enabled source covers links to the settings', async () => {
    const { getPathname } = await renderApp({ places: [MALAGA], settings: { consensusSources: ['fmi'] } });
    await fireEvent.press(screen.getByText('Choose sources'));
    expect(getPathname()).toBe('/settings');
  });

  test('a render error shows the recovery screen, which can start the app again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const forecastSources = buildRisingSources();
    forecastSources.fmi.fetchForecast.mockResolvedValueOnce({
      fetchedAt: Date.now(),
      isCovered: true,
      points: null,
    });
    await renderWithSources(forecastSources);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await fireEvent.press(screen.getByText('Try again'));
    await advanceTime();
    await advanceTime();
    expect(screen.getByText('High agreement')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('refresh', () => {
  test('is automatic after 30 minutes and not before, also across a restart', async () => {
    const forecastSources = await renderWithSources();
    const { fmi } = forecastSources;
    await restartApp({ services: { forecastSources } }, 30 * MINUTE_MS - 10_000);
    expect(fmi.fetchForecast).toHaveBeenCalledTimes(1);

    await advanceTime(10_000);
    expect(fmi.fetchForecast).toHaveBeenCalledTimes(2);
  });

  test('a pull updates the time', async () => {
    await renderWithSources();
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await pullToRefresh();
    expect(screen.getByText('Updated 14:25')).toBeOnTheScreen();
  });

  test('a failed one keeps that source with its own time', async () => {
    const { metno } = await renderWithSources();
    metno.fetchForecast.mockRejectedValue(new ProviderError('timeout', 'Timeout'));
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await pullToRefresh();
    expect(screen.getByLabelText('MET Norway: 0.0 degrees, from 14:20')).toBeOnTheScreen();
  });

  test('a source that answered 429 is not requested again when the table opens', async () => {
    const forecastSources = buildRisingSources();
    forecastSources.metno.fetchForecast.mockRejectedValue(new ProviderError('httpStatus', 'Throttled', 429));
    await renderWithSources(forecastSources);
    await fireEvent.press(screen.getByText('Compare'));
    await advanceTime(MINUTE_MS);
    expect(forecastSources.metno.fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('the current hour follows the clock', async () => {
    await renderWithSources();
    jest.setSystemTime(Date.now() + 40 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(within(screen.getByLabelText(/^Consensus:/)).getByText('1.0°')).toBeOnTheScreen();
  });

  test('a forecast older than 6 hours is marked stale, with its day', async () => {
    await renderApp({ places });
    await restartApp({ scenario: 'offline' }, 12 * HOUR_MS);
    expect(screen.getByText('Stale, from Wed 14:20')).toBeOnTheScreen();
  });
});

describe('pager', () => {
  test('mounts only the visible card and its neighbours', async () => {
    await renderApp({ places: SAMPLE_PLACES.slice(0, 5) });
    await fireEvent.press(screen.getByRole('tab', { name: SAMPLE_PLACES[3].name }));
    await advanceTime();
    expect(screen.getAllByTestId('place-card', { includeHiddenElements: true })).toHaveLength(3);
  });

  test('a swipe selects the next pill', async () => {
    await renderApp({ places: [TAMPERE, MALAGA] });
    await fireEvent(screen.getByTestId('place-pager'), 'pageSelected', { nativeEvent: { position: 1 } });
    expect(screen.getByRole('tab', { name: 'Málaga' })).toBeSelected();
  });
});

describe('days and table', () => {
  test('an expanded day shows the numbers of each source', async () => {
    await renderWithSources();
    await fireEvent.press(screen.getByLabelText(/^Thursday 24 September/));
    expect(screen.getAllByText('10° / 33°')).toHaveLength(3);
  });

  test('an expanded day opens the table at that day', async () => {
    await renderWithSources();
    await fireEvent.press(screen.getByLabelText(/^Monday 28 September/));
    await fireEvent.press(screen.getByText('Compare hour by hour'));
    await advanceTime();
    expect(screen.getByLabelText('Monday 00:00, high agreement')).toBeOnTheScreen();
  });

  test('a source tile opens the table', async () => {
    const { getPathname } = await renderApp({ places });
    await fireEvent.press(screen.getByLabelText(/^FMI:/));
    expect(getPathname()).toBe('/place/tampere/compare');
  });

  test('rain that only one source expects is highlighted against a dry consensus', async () => {
    const forecastSources = buildForecastSources({
      fmi: buildHourPoints(3),
      metno: buildHourPoints(3),
      openmeteo: buildHourPoints(3, () => ({ precipMm: 4 })),
    });
    await renderApp({ places, path: '/place/tampere/compare', services: { forecastSources } });
    expect(screen.getByLabelText(/^14:00, Consensus:/)).toHaveTextContent(/0\.0 mm/);
    expect(
      screen.getByLabelText(/^14:00, Open-Meteo: .*4\.0 millimetres, differs from the consensus/),
    ).toBeOnTheScreen();
  });

  test('a source without data shows a dash', async () => {
    await renderApp({ places: [MALAGA], path: '/place/malaga/compare' });
    expect(screen.getByLabelText('13:00, FMI: no data')).toHaveTextContent('—');
  });
});
