import type { AirQualityForecast, AirQualityVariable } from '../../src/domain/airQuality';
import type { PollenBulletin, PollenLevels } from '../../src/domain/pollen';
import { KP_INTERVAL_MS, type KpInterval, type Magnetometer } from '../../src/domain/spaceWeather';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { TEST_TIME } from './testTime';

/** The start of the UTC day before TEST_TIME. */
const SERIES_START_TIME = Date.parse('2026-09-22T00:00:00Z');
const SERIES_DAY_COUNT = 6;

/** Six days from SERIES_START_TIME, with one column for each function of time. */
export function buildAirQualityForecast(
  samplers: Partial<Record<AirQualityVariable, (time: number) => number | null>>,
): AirQualityForecast {
  const times = Array.from(
    { length: SERIES_DAY_COUNT * 24 },
    (_, index) => SERIES_START_TIME + index * HOUR_MS,
  );
  const columns = Object.entries(samplers).map(([variable, sampleValue]) => [
    variable,
    times.map(sampleValue),
  ]);
  return { startTime: SERIES_START_TIME, columns: Object.fromEntries(columns) };
}

/** Six days from `startTime`, the start of a UTC day. */
export function buildKpIntervals(
  getKp: (time: number) => number,
  startTime = SERIES_START_TIME,
): KpInterval[] {
  return Array.from({ length: (SERIES_DAY_COUNT * DAY_MS) / KP_INTERVAL_MS }, (_, index) => {
    const time = startTime + index * KP_INTERVAL_MS;
    return { time, kp: getKp(time) };
  });
}

export function buildMagnetometer(values: Partial<Magnetometer> = {}): Magnetometer {
  return {
    name: 'Nurmijärvi',
    lat: 60.5,
    lon: 24.65,
    measuredAt: TEST_TIME,
    rIndex: 20,
    lowerLimit: 60,
    upperLimit: 120,
    ...values,
  };
}

export const NO_POLLEN: PollenLevels = {
  hazel: 'none',
  alder: 'none',
  birch: 'none',
  grasses: 'none',
  mugwort: 'none',
  ragweed: 'none',
};

/** Observed on 23 September 2026, with a forecast for the 24th to the 26th. The levels are Turku's. */
export function buildBulletin(observed: PollenLevels, forecast: PollenLevels = observed): PollenBulletin {
  return {
    observedDate: Date.parse('2026-09-23T12:00:00Z'),
    forecastStartDate: Date.parse('2026-09-24T12:00:00Z'),
    forecastEndDate: Date.parse('2026-09-26T12:00:00Z'),
    sites: [
      { name: 'Helsinki', lat: 60.17, lon: 24.94, observed: NO_POLLEN, forecast: NO_POLLEN },
      { name: 'Turku', lat: 60.45, lon: 22.27, observed, forecast },
    ],
  };
}
