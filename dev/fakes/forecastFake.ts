import type { Coordinates } from '../../src/domain/coordinates';
import type { HourPoint, SourceForecast, SourceId } from '../../src/domain/forecast';
import { clamp, roundTo } from '../../src/domain/numbers';
import { floorToHour, HOUR_MS } from '../../src/domain/time';
import { getSkySymbol, MIN_PRECIPITATION_MM, type WeatherSymbol } from '../../src/domain/weatherSymbol';
import { ProviderError } from '../../src/services/http/ProviderError';
import type { ForecastSource } from '../../src/services/interfaces/ForecastSource';
import type { Scenario } from '../scenarios';
import { simulateRequest, throwServerError } from './simulateRequest';
import { getPositionSeed, sampleNoise, sampleWeather } from './weatherModel';

/** The real sources' horizons. After `detailedHourCount` FMI has no visibility, and MET Norway has 6-hour steps. */
const SOURCE_PROFILES: Record<
  SourceId,
  { seed: number; hourCount: number; detailedHourCount: number; latencyMs: number }
> = {
  fmi: { seed: 11, hourCount: 229, detailedHourCount: 60, latencyMs: 220 },
  metno: { seed: 23, hourCount: 232, detailedHourCount: 56, latencyMs: 120 },
  openmeteo: { seed: 37, hourCount: 241, detailedHourCount: 241, latencyMs: 170 },
};

const FIXED_TEMPERATURES: Partial<Record<Scenario, Record<SourceId, number>>> = {
  highAgreement: { fmi: 10, metno: 10.5, openmeteo: 11 },
  lowAgreement: { fmi: 5, metno: 9, openmeteo: 10 },
};

const SLOW_SOURCE_LATENCY_MS = 8000;

function isInFmiArea({ lat, lon }: Coordinates): boolean {
  return lat > 51 && lat < 72 && lon > 4 && lon < 45;
}

function selectSymbol(tempC: number, precipMm: number, cloudPct: number, visibilityM: number): WeatherSymbol {
  if (precipMm < MIN_PRECIPITATION_MM) return visibilityM < 1000 ? 'fog' : getSkySymbol(cloudPct);
  if (tempC <= 0) return precipMm < 0.4 ? 'lightSnow' : precipMm < 1.6 ? 'snow' : 'heavySnow';
  if (tempC <= 1.5) return 'sleet';
  return precipMm < 0.4 ? 'lightRain' : precipMm < 2 ? 'rain' : 'heavyRain';
}

function buildPoint(
  sourceId: SourceId,
  coordinates: Coordinates,
  time: number,
  leadHours: number,
  fixedTempC?: number,
): HourPoint {
  const profile = SOURCE_PROFILES[sourceId];
  const seed = profile.seed + getPositionSeed(coordinates);
  // Each source has its own timing and bias, and both grow with the lead time.
  const errorScale = 0.8 + leadHours / 130;
  const sampleError = (offset: number) => sampleNoise(time, 15, seed + offset) * errorScale;
  const weather = sampleWeather(coordinates, time + sampleError(0) * 1.6 * HOUR_MS);
  const tempC =
    fixedTempC ??
    roundTo(
      weather.tempC +
        sampleError(1) * (1.1 + 1.1 * Math.max(0, sampleNoise(time, 11, getPositionSeed(coordinates)))),
      1,
    );
  const precipMm = roundTo(Math.max(0, weather.precipMm * (1 + 0.6 * sampleError(2))), 1);
  const windMs = roundTo(Math.max(0, weather.windMs * (1 + 0.17 * sampleError(3))), 1);
  const humidityPct = Math.round(clamp(weather.humidityPct + 5 * sampleError(4), 10, 100));
  const cloudPct = Math.round(clamp(weather.cloudPct + 14 * sampleError(5), 0, 100));
  const visibilityM = Math.round(weather.visibilityM * 1.25 ** sampleError(6));
  const isDetailed = leadHours < profile.detailedHourCount;
  const hasGust = sourceId !== 'metno' || (isDetailed && isInFmiArea(coordinates));
  return {
    time,
    tempC,
    precipMm,
    windMs,
    gustMs: hasGust ? roundTo(windMs * 1.6 + 0.8, 1) : null,
    windDirectionDeg: Math.round(weather.windDirectionDeg + 360 + 12 * sampleError(7)) % 360,
    humidityPct,
    pressureHpa: roundTo(weather.pressureHpa + sampleError(8), 1),
    cloudPct,
    visibilityM: sourceId !== 'metno' && isDetailed ? visibilityM : null,
    dewPointC: roundTo(tempC - (100 - humidityPct) / 5, 1),
    symbol: selectSymbol(tempC, precipMm, cloudPct, visibilityM),
    ...(sourceId === 'metno' && !isDetailed && { isInterpolated: true }),
  };
}

function buildFakeForecast(
  sourceId: SourceId,
  coordinates: Coordinates,
  now: number,
  fixedTempC?: number,
): SourceForecast {
  const isCovered = sourceId !== 'fmi' || isInFmiArea(coordinates);
  const points = Array.from({ length: isCovered ? SOURCE_PROFILES[sourceId].hourCount : 0 }, (_, leadHours) =>
    buildPoint(sourceId, coordinates, floorToHour(now) + leadHours * HOUR_MS, leadHours, fixedTempC),
  );
  return { fetchedAt: now, isCovered, points };
}

export function createFakeForecastSource(sourceId: SourceId, scenario: Scenario): ForecastSource {
  const fault = sourceId === 'metno' ? scenario : undefined;

  function buildResult(coordinates: Coordinates): SourceForecast {
    if (fault === 'failingSource') throwServerError();
    if (fault === 'emptySource') throw new ProviderError('noData', 'The response has no hours.');
    return buildFakeForecast(sourceId, coordinates, Date.now(), FIXED_TEMPERATURES[scenario]?.[sourceId]);
  }

  const latencyMs = fault === 'slowSource' ? SLOW_SOURCE_LATENCY_MS : SOURCE_PROFILES[sourceId].latencyMs;
  return {
    fetchForecast: ({ coordinates }) => simulateRequest(scenario, () => buildResult(coordinates), latencyMs),
  };
}
