import { buildRealisticResponse } from '../../../dev/benchmark/realisticResponses';
import { TAMPERE } from '../../../dev/samplePlaces';
import { createForecastSources } from '../../../test/support/createForecastSources';
import { buildForecast } from '../../../test/support/forecastBuilders';
import {
  buildFmiResponse,
  buildMetResponse,
  buildOpenMeteoResponse,
} from '../../../test/support/forecastResponses';
import { freezeClock } from '../../../test/support/freezeClock';
import { startLoopbackServer } from '../../../test/support/loopbackServer';
import { isDeviating } from '../../domain/consensus';
import { SOURCE_IDS } from '../../domain/forecast';
import { MAX_PLACE_COUNT } from '../../domain/place';
import { HOUR_MS } from '../../domain/time';

async function fetchForecasts(buildBody: (url: URL) => string | object) {
  const { http } = await startLoopbackServer(({ url }) => ({ body: buildBody(url) }));
  const sources = createForecastSources(http);
  return Promise.all(SOURCE_IDS.map((id) => sources[id].fetchForecast({ coordinates: TAMPERE })));
}

beforeEach(() => freezeClock());

test('rain from 12:00 to 13:00 UTC is in the 12:00 row of every source, without a highlight', async () => {
  const rainStart = Date.parse('2026-09-23T12:00:00Z');
  const getAmount = (time: number, stampTime: number) => (time === stampTime ? 2 : 0);
  const [fmi, metno, openmeteo] = await fetchForecasts((url) => {
    if (url.host === 'api.met.no') {
      return buildMetResponse((time) => ({ period: { precipitation_amount: getAmount(time, rainStart) } }));
    }
    return url.host === 'opendata.fmi.fi'
      ? buildFmiResponse(url, (time) => ({ Precipitation1h: getAmount(time, rainStart + HOUR_MS) }))
      : buildOpenMeteoResponse(url, (time) => ({ precipitation: getAmount(time, rainStart + HOUR_MS) }));
  });

  const { hours } = buildForecast({ fmi: fmi.points, metno: metno.points, openmeteo: openmeteo.points });
  const wetCells = hours.flatMap(({ points, consensus }) =>
    Object.values(points)
      .filter(({ precipMm }) => precipMm > 0)
      .map((point) => [point.time, point.precipMm, isDeviating(point, consensus, 'precipMm')]),
  );
  expect(wetCells).toEqual(Array(3).fill([rainStart, 2, false]));
});

test('the forecasts of 20 places take less than 3.2 MB of storage', async () => {
  const forecasts = await fetchForecasts(buildRealisticResponse);
  expect(JSON.stringify(forecasts).length * MAX_PLACE_COUNT).toBeLessThan(3_200_000);
});

test.each(['metno', 'openmeteo'] as const)(
  '%s passes the priority of the place to its request',
  async (id) => {
    const get = jest.fn().mockRejectedValue(new Error('No connection.'));
    const hasPriority = () => false;
    await Promise.allSettled([
      createForecastSources({ get })[id].fetchForecast({ coordinates: TAMPERE, hasPriority }),
    ]);
    expect(get).toHaveBeenCalledWith(expect.objectContaining({ hasPriority }));
  },
);
