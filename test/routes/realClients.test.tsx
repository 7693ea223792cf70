import { act, screen } from 'expo-router/testing-library';

import { MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { MINUTE_MS } from '../../src/domain/time';
import type { HttpClient } from '../../src/services/http/HttpClient';
import { ProviderError } from '../../src/services/http/ProviderError';
import { buildFmiExceptionReply } from '../support/buildCoverageXml';
import { buildRequestUrl } from '../support/buildRequestUrl';
import { createForecastSources } from '../support/createForecastSources';
import { buildForecastResponse } from '../support/forecastResponses';
import type { Reply } from '../support/loopbackServer';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

const FMI_HOST = 'opendata.fmi.fi';
const MET_HOST = 'api.met.no';
const OPEN_METEO_HOST = 'api.open-meteo.com';
const LATENCY_MS = 100;
/** Longer than the three retries that the query library makes by default. */
const RETRY_WINDOW_MS = 10_000;

/** The real clients on an in-memory transport, because a socket does not follow fake timers. */
function createProviders(repliesByHost: Record<string, Reply> = {}) {
  const requestedHosts: string[] = [];
  const http: HttpClient = {
    async get(request) {
      const url = buildRequestUrl(request);
      requestedHosts.push(url.host);
      await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
      const { status = 200, headers = {}, body = buildForecastResponse(url) } = repliesByHost[url.host] ?? {};
      if (status !== 200 && !request.acceptedStatuses?.includes(status)) {
        throw new ProviderError('httpStatus', `Unexpected HTTP status ${status}.`, status);
      }
      return { status, headers, body: typeof body === 'string' ? body : JSON.stringify(body) };
    },
  };
  const countRequests = (host: string) => requestedHosts.filter((requested) => requested === host).length;
  return { services: { forecastSources: createForecastSources(http) }, requestedHosts, countRequests };
}

async function pullToRefresh(pullCount = 1) {
  const { onRefresh } = screen.getByTestId('place-card').props.refreshControl.props;
  await act(async () => Array.from({ length: pullCount }, () => onRefresh()));
  await advanceTime();
}

function getSourceLabels(): string[] {
  return screen
    .getAllByLabelText(/^(FMI|MET Norway|Open-Meteo): /)
    .map((tile) => tile.props['aria-label'] ?? tile.props.accessibilityLabel);
}

test('a place costs 4 requests, and a restart within 30 minutes costs none', async () => {
  const { services, requestedHosts } = createProviders();
  await renderApp({ places: [TAMPERE], services });
  await restartApp({ services }, 29 * MINUTE_MS);
  expect(requestedHosts.sort()).toEqual([MET_HOST, OPEN_METEO_HOST, FMI_HOST, FMI_HOST]);
});

test('five refreshes at once make one request to MET Norway', async () => {
  const { services, countRequests } = createProviders();
  await renderApp({ places: [TAMPERE], services });
  await pullToRefresh(5);
  expect(countRequests(MET_HOST)).toBe(2);
});

test('a refresh before Expires skips MET Norway, also after a restart', async () => {
  const headers = { expires: new Date(Date.now() + 20 * MINUTE_MS).toUTCString() };
  await renderApp({ places: [TAMPERE], services: createProviders({ [MET_HOST]: { headers } }).services });
  const { services, requestedHosts } = createProviders();
  await restartApp({ services });
  await pullToRefresh();
  expect(requestedHosts.sort()).toEqual([OPEN_METEO_HOST, FMI_HOST, FMI_HOST]);
});

test('after HTTP 429 MET Norway gets no retry, and the other sources show', async () => {
  const { services, countRequests } = createProviders({ [MET_HOST]: { status: 429 } });
  await renderApp({ places: [TAMPERE], services });
  await pullToRefresh(5);
  await advanceTime(RETRY_WINDOW_MS);
  expect(countRequests(MET_HOST)).toBe(1);
  expect(getSourceLabels()).toEqual([
    'FMI: 10.0 degrees',
    'MET Norway: didn’t load',
    'Open-Meteo: 10.0 degrees',
  ]);
});

test('a truncated response marks only its own source and keeps its stored forecast', async () => {
  await renderApp({ places: [TAMPERE], services: createProviders().services });
  const { services } = createProviders({ [OPEN_METEO_HOST]: { body: '{"hourly":{"time":[17' } });
  await restartApp({ services }, 31 * MINUTE_MS);
  await restartApp({ services });
  expect(getSourceLabels()).toEqual([
    'FMI: 10.0 degrees',
    'MET Norway: 10.0 degrees',
    'Open-Meteo: 10.0 degrees, from 14:20',
  ]);
});

test.each([
  ['"No data available" in Spain', 'not available here', MALAGA, undefined],
  ['"No data available" in Finland', 'didn’t load', TAMPERE, undefined],
  ['another text', 'didn’t load', MALAGA, 'Invalid time interval!'],
])('after HTTP 400 with %s, FMI reads "%s"', async (_, expectedNote, place, exceptionText) => {
  const { services } = createProviders({ [FMI_HOST]: buildFmiExceptionReply(exceptionText) });
  await renderApp({ places: [place], services });
  expect(getSourceLabels()[0]).toBe(`FMI: ${expectedNote}`);
  expect(screen.getByText(/^Two sources/)).toBeOnTheScreen();
});
