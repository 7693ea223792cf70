import { greatest } from 'd3-array';

import { getHourlyValue, POLLUTANTS, type AirQualityForecast, type Pollutant } from '../../domain/airQuality';
import { floorToHour, HOUR_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';

const LEVELS = ['good', 'fair', 'moderate', 'poor', 'veryPoor', 'extremelyPoor'] as const;
type AirQualityLevel = (typeof LEVELS)[number];

export const LEVEL_COLORS: Record<AirQualityLevel, string> = {
  good: colors.level.good,
  fair: colors.level.fair,
  moderate: colors.level.moderate,
  poor: colors.level.poor,
  veryPoor: colors.level.severe,
  extremelyPoor: colors.level.severe,
};

export const INDEX_PER_LEVEL = 20;
/** The end of the scale. An index above it is extremely poor. */
export const MAX_SCALE_INDEX = 100;

const MAX_HOUR_COUNT = 72;
const TREND_HOUR_COUNT = 24;

export interface AirQualityHour {
  time: number;
  index: number;
  level: AirQualityLevel;
}

export interface PollutantReading {
  pollutant: Pollutant;
  concentration: number | null;
  index: number | null;
}

/** A boundary value belongs to the better level: 20 is good, 21 is fair. */
export function getAirQualityLevel(index: number): AirQualityLevel {
  return LEVELS[Math.max(0, Math.ceil(Math.round(index) / INDEX_PER_LEVEL) - 1)] ?? 'extremelyPoor';
}

/** Consecutive hours from the current one. Empty when the current hour has no index. */
export function getUpcomingHours(forecast: AirQualityForecast, now: number): AirQualityHour[] {
  const hours: AirQualityHour[] = [];
  for (let time = floorToHour(now); hours.length < MAX_HOUR_COUNT; time += HOUR_MS) {
    const index = getHourlyValue(forecast, 'european_aqi', time);
    if (index === null) break;
    hours.push({ time, index, level: getAirQualityLevel(index) });
  }
  return hours;
}

export function getPollutantReadings(forecast: AirQualityForecast, time: number): PollutantReading[] {
  return POLLUTANTS.map((pollutant) => ({
    pollutant,
    concentration: getHourlyValue(forecast, pollutant, time),
    index: getHourlyValue(forecast, `european_aqi_${pollutant}`, time),
  }));
}

/** The pollutant with the highest index, which sets the overall one. */
export function findMainPollutant(readings: readonly PollutantReading[]): Pollutant | undefined {
  return greatest(readings, (reading) => reading.index ?? NaN)?.pollutant;
}

/** The worst level of the next 24 hours, or else the first improvement. `hours` starts with `current`. */
export function describeTrend(
  current: AirQualityHour,
  hours: readonly AirQualityHour[],
  { translate, formatMoment }: Localizer,
): string {
  const getRank = (hour: AirQualityHour) => LEVELS.indexOf(hour.level);
  const trendHours = hours.slice(0, TREND_HOUR_COUNT);
  const worst = greatest(trendHours, getRank) ?? current;
  const isWorsening = getRank(worst) > getRank(current);
  const change = isWorsening ? worst : trendHours.find((hour) => getRank(hour) < getRank(current));
  if (!change) {
    return translate('airQuality.steady', {
      level: translate(`airQuality.staysAt.${current.level}`),
      count: trendHours.length,
    });
  }
  // "Improves to very poor" would read as a contradiction.
  const improvement = getRank(change) >= LEVELS.indexOf('poor') ? 'easing' : 'improving';
  return translate(`airQuality.${isWorsening ? 'worsening' : improvement}`, {
    level: translate(`airQuality.changesTo.${change.level}`),
    moment: formatMoment(change.time, current.time),
  });
}

export function formatConcentration(concentration: number | null, { translate, formatNumber }: Localizer) {
  if (concentration === null) return { value: MISSING_VALUE, spokenValue: translate('common.noData') };
  return {
    value: `${formatNumber(concentration)} µg/m³`,
    spokenValue: translate('airQuality.spokenConcentration', { count: Math.round(concentration) }),
  };
}
