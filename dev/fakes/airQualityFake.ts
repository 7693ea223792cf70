import { getPosition } from 'suncalc';

import { POLLUTANTS, type AirQualityForecast, type Pollutant } from '../../src/domain/airQuality';
import { convertToRadians, computeDistanceKm, type Coordinates } from '../../src/domain/coordinates';
import { roundTo } from '../../src/domain/numbers';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import type { AirQualityClient } from '../../src/services/interfaces/AirQualityClient';
import { DELHI } from '../samplePlaces';
import type { Scenario } from '../scenarios';
import { simulateProviderRequest } from './simulateRequest';
import { getPositionSeed, sampleNoise, sampleWeather } from './weatherModel';

const HOUR_COUNT = 6 * 24;

/** `dailyPeakHour` is in solar time. `indexPerUnit` is a linear stand-in for the index's thresholds. */
const POLLUTANT_MODELS: Record<Pollutant, { mean: number; dailyPeakHour: number; indexPerUnit: number }> = {
  pm2_5: { mean: 5, dailyPeakHour: 21, indexPerUnit: 3 },
  pm10: { mean: 9, dailyPeakHour: 19, indexPerUnit: 1.2 },
  ozone: { mean: 46, dailyPeakHour: 15, indexPerUnit: 0.33 },
  nitrogen_dioxide: { mean: 7, dailyPeakHour: 8, indexPerUnit: 1.8 },
  sulphur_dioxide: { mean: 1, dailyPeakHour: 11, indexPerUnit: 1 },
};

/** The air is cleanest in the north, and worst on the plain around Delhi. */
function sampleConcentration(coordinates: Coordinates, pollutant: Pollutant, time: number): number {
  const { mean, dailyPeakHour } = POLLUTANT_MODELS[pollutant];
  const emissionFactor =
    computeDistanceKm(coordinates, DELHI) < 500 ? 6 : 1 + Math.max(0, 58 - Math.abs(coordinates.lat)) / 30;
  const solarHour = time / HOUR_MS + coordinates.lon / 15;
  const dailyFactor = 1 + 0.25 * Math.cos(((solarHour - dailyPeakHour) / 24) * 2 * Math.PI);
  const episodeFactor = Math.exp(0.6 * sampleNoise(time, 19, getPositionSeed(coordinates) + 11));
  return mean * dailyFactor * (pollutant === 'ozone' ? 1 : emissionFactor * episodeFactor);
}

function sampleClearSkyUvIndex({ lat, lon }: Coordinates, time: number): number {
  const { altitude } = getPosition(new Date(time), lat, lon);
  return 11.5 * Math.max(0, Math.sin(convertToRadians(altitude))) ** 2.4;
}

function buildForecast(coordinates: Coordinates): AirQualityForecast {
  const startTime = (Math.floor(Date.now() / DAY_MS) - 1) * DAY_MS;
  function buildColumn(decimalCount: number, sampleValue: (time: number) => number) {
    return Array.from({ length: HOUR_COUNT }, (_, hourIndex) =>
      roundTo(sampleValue(startTime + hourIndex * HOUR_MS), decimalCount),
    );
  }
  function sampleIndex(pollutant: Pollutant, time: number) {
    return sampleConcentration(coordinates, pollutant, time) * POLLUTANT_MODELS[pollutant].indexPerUnit;
  }

  const columns: AirQualityForecast['columns'] = {
    european_aqi: buildColumn(0, (time) => Math.max(...POLLUTANTS.map((name) => sampleIndex(name, time)))),
    uv_index_clear_sky: buildColumn(2, (time) => sampleClearSkyUvIndex(coordinates, time)),
    uv_index: buildColumn(
      2,
      (time) =>
        sampleClearSkyUvIndex(coordinates, time) * (1 - sampleWeather(coordinates, time).cloudPct / 220),
    ),
  };
  for (const pollutant of POLLUTANTS) {
    columns[pollutant] = buildColumn(1, (time) => sampleConcentration(coordinates, pollutant, time));
    columns[`european_aqi_${pollutant}`] = buildColumn(0, (time) => sampleIndex(pollutant, time));
  }
  return { startTime, columns };
}

export function createFakeAirQualityClient(scenario: Scenario): AirQualityClient {
  return {
    fetchAirQuality: (coordinates) => simulateProviderRequest(scenario, () => buildForecast(coordinates)),
  };
}
