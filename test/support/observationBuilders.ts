import type { Coordinates } from '../../src/domain/coordinates';
import type { StationReading } from '../../src/domain/stations';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { WeatherWarning } from '../../src/domain/warnings';
import { buildCoverageXml } from './buildCoverageXml';
import { TEST_TIME } from './testTime';

export const ORIGIN = { lat: 60.17, lon: 24.94 };
export const WINTER_TIME = Date.parse('2027-01-20T11:20:00Z');

const KM_PER_LATITUDE_DEGREE = 111.195;

export function getPointNorthOfOrigin(distanceKm: number): Coordinates {
  return { lat: ORIGIN.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lon: ORIGIN.lon };
}

/** By default 5 km from ORIGIN and measured at 14:00 on the day of TEST_TIME. */
export function buildReading({
  distanceKm = 5,
  ...fields
}: Partial<StationReading> & { distanceKm?: number }): StationReading {
  return {
    name: 'Kumpula',
    ...getPointNorthOfOrigin(distanceKm),
    time: TEST_TIME - 20 * MINUTE_MS,
    value: 1,
    ...fields,
  };
}

/** By default yellow and in force from an hour before TEST_TIME to two hours after it. */
export function buildWarning(fields: Partial<WeatherWarning> = {}): WeatherWarning {
  const text = { description: '', impacts: '', areaName: 'Uusimaa' };
  return {
    id: 'wind',
    eventCode: 'wind',
    level: 'yellow',
    start: TEST_TIME - HOUR_MS,
    end: TEST_TIME + 2 * HOUR_MS,
    texts: { en: { event: 'Wind warning', ...text }, fi: { event: 'Tuulivaroitus', ...text } },
    ...fields,
  };
}

type StationRows = Partial<Coordinates> & { name?: string; rows: (number | null)[][] };

/** A synthetic FMI response with hourly rows from TEST_TIME on. A station is at ORIGIN by default. */
export function buildStationsReply(fields: string[], stations: StationRows[]) {
  return {
    body: buildCoverageXml({
      fields,
      stations: stations.map(({ rows, ...station }) => ({
        name: 'Kumpula',
        ...ORIGIN,
        ...station,
        rows: rows.map((values, rowIndex) => ({ time: TEST_TIME + rowIndex * HOUR_MS, values })),
      })),
    }),
  };
}
