import { TAMPERE } from '../../dev/samplePlaces';
import { SOURCE_IDS, type BySource, type HourPoint, type SourceId } from '../../src/domain/forecast';
import type { Place } from '../../src/domain/place';
import { buildPlaceForecast } from '../../src/domain/placeForecast';
import { resolveSourceStates } from '../../src/domain/sourceState';
import { floorToHour, HOUR_MS } from '../../src/domain/time';
import { TEST_TIME } from './testTime';

export function buildHourPoint(values: Partial<HourPoint> = {}): HourPoint {
  return {
    time: floorToHour(TEST_TIME),
    tempC: 10,
    precipMm: 0,
    windMs: 3,
    gustMs: null,
    windDirectionDeg: 180,
    humidityPct: 70,
    pressureHpa: 1013,
    cloudPct: 50,
    visibilityM: null,
    dewPointC: 5,
    symbol: 'partlyCloudy',
    ...values,
  };
}

/** `hourCount` consecutive points from the hour of `startTime`. */
export function buildHourPoints(
  hourCount: number,
  getValues: (hourIndex: number) => Partial<HourPoint> = () => ({}),
  startTime = TEST_TIME,
): HourPoint[] {
  return Array.from({ length: hourCount }, (_, hourIndex) =>
    buildHourPoint({ time: floorToHour(startTime) + hourIndex * HOUR_MS, ...getValues(hourIndex) }),
  );
}

interface ForecastOptions {
  place?: Place;
  now?: number;
  enabledSourceIds?: readonly SourceId[];
}

/** A place's forecast from each source's points. A source without points does not cover the place. */
export function buildForecast(
  pointsBySource: BySource<HourPoint[]>,
  { place = TAMPERE, now = TEST_TIME, enabledSourceIds = SOURCE_IDS }: ForecastOptions = {},
) {
  const buildResult = (points?: HourPoint[]) => ({
    forecast: { fetchedAt: now, isCovered: points !== undefined, points: points ?? [] },
    hasFailed: false,
  });
  const results = {
    fmi: buildResult(pointsBySource.fmi),
    metno: buildResult(pointsBySource.metno),
    openmeteo: buildResult(pointsBySource.openmeteo),
  };
  return buildPlaceForecast(place, resolveSourceStates(results, enabledSourceIds, now), now);
}

/** `forecastSources` for renderApp that answer at once with the given points. */
export function buildForecastSources(pointsBySource: BySource<HourPoint[]>) {
  const buildSource = (points?: HourPoint[]) => ({
    fetchForecast: jest.fn(async () => ({
      fetchedAt: Date.now(),
      isCovered: points !== undefined,
      points: points ?? [],
    })),
  });
  return {
    fmi: buildSource(pointsBySource.fmi),
    metno: buildSource(pointsBySource.metno),
    openmeteo: buildSource(pointsBySource.openmeteo),
  };
}
