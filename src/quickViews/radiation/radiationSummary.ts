import { greatest } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { buildHourTicks, buildValueAxis } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { roundTo } from '../../domain/numbers';
import { selectCurrentReadings, type Measurement, type StationReading } from '../../domain/stations';
import { HOUR_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';
import { getMeasuredRange } from '../stations/stationCharts';
import {
  summarizeOutdatedReadings,
  summarizeSource,
  type EmptySummary,
  type Quantity,
  type StationContext,
  type StationSummary,
} from '../stations/stationSummary';

export const DOSE_RATE_DECIMAL_COUNT = 2;
/** STUK's range of background radiation in Finland, in µSv/h. */
export const NORMAL_RANGE = { low: 0.05, high: 0.3 };
/** The highest of the station limits that alert STUK's duty officer. */
const ALERT_LIMIT = 0.4;
const SCALE_MAXIMUM = 1;
/** Values arrive about 40 minutes late. */
const MAX_AGE_MS = 2 * HOUR_MS;
const NORMAL_BAND_COLOR = `${colors.level.good}24`;

export const RADIATION_LEVELS = ['normal', 'raised', 'elevated'] as const;
type RadiationLevel = (typeof RADIATION_LEVELS)[number];

export const LEVEL_COLORS = {
  normal: colors.level.good,
  raised: colors.level.moderate,
  elevated: colors.level.poor,
};

/** The position of a dose rate on a LevelScale of RADIATION_LEVELS. */
export const getScalePosition = scaleLinear([0, NORMAL_RANGE.high, ALERT_LIMIT, SCALE_MAXIMUM], [0, 1, 2, 3]);

/** Rounds as the view does, so that a shown 0.30 is never above normal. */
export function getRadiationLevel(doseRate: number): RadiationLevel {
  const shownRate = roundTo(doseRate, DOSE_RATE_DECIMAL_COUNT);
  if (shownRate <= NORMAL_RANGE.high) return 'normal';
  return shownRate <= ALERT_LIMIT ? 'raised' : 'elevated';
}

function createRadiationQuantity({ translate, formatNumber }: Localizer): Quantity {
  return {
    formatValue: (doseRate) => `${formatNumber(doseRate, DOSE_RATE_DECIMAL_COUNT)} µSv/h`,
    formatSpokenValue: (doseRate) =>
      translate('radiation.spokenDoseRate', { value: formatNumber(doseRate, DOSE_RATE_DECIMAL_COUNT) }),
    getColor: (doseRate) => LEVEL_COLORS[getRadiationLevel(doseRate)],
    minBarMaximum: NORMAL_RANGE.high,
  };
}

/** Stale data is only ever described as a past measurement, never as normal. */
export function summarizeRadiation(
  allReadings: readonly StationReading[],
  context: StationContext,
): StationSummary | EmptySummary {
  const { place, localizer, now, isStale } = context;
  const quantity = createRadiationQuantity(localizer);
  const readings = selectCurrentReadings(allReadings, place, now, MAX_AGE_MS);
  const [nearest] = readings;
  if (!nearest || isStale) return summarizeOutdatedReadings(allReadings, quantity, context);

  const level = getRadiationLevel(nearest.value);
  const highest = greatest(readings, ({ value }) => value) ?? nearest;
  return {
    ...summarizeSource(nearest, quantity),
    readings,
    headlineColor: LEVEL_COLORS[level],
    sentence:
      getRadiationLevel(highest.value) === level
        ? localizer.translate(`radiation.sentence.${level}`)
        : localizer.translate('radiation.higherNearby', {
            name: highest.name,
            value: quantity.formatValue(highest.value),
          }),
  };
}

export function buildRadiationChart(hours: readonly Measurement[], localizer: Localizer): ChartSpec {
  const timeRange = getMeasuredRange(hours);
  const normalBand = [timeRange.start, timeRange.end].map((time) => ({ time, ...NORMAL_RANGE }));
  return {
    timeRange,
    valueAxis: buildValueAxis({
      values: [0, ...hours.map(({ value }) => value)],
      minSpan: ALERT_LIMIT,
      tickCount: 4,
      formatTick: (doseRate) => localizer.formatNumber(doseRate, 1),
    }),
    timeTicks: buildHourTicks(timeRange, localizer, false),
    layers: [
      { kind: 'band', points: normalBand, color: NORMAL_BAND_COLOR },
      { kind: 'line', points: hours, color: colors.text, width: 3 },
    ],
  };
}
