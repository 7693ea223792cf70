import { buildValueAxis } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import {
  selectCurrentReadings,
  type Measurement,
  type NearbyReading,
  type StationReading,
} from '../../domain/stations';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';
import { buildDateTicks, getMeasuredRange } from '../stations/stationCharts';
import {
  summarizeOutdatedReadings,
  summarizeSource,
  type EmptySummary,
  type Quantity,
  type StationContext,
  type StationSummary,
} from '../stations/stationSummary';

const MAX_AGE_MS = 12 * HOUR_MS;
const WEEK_DAY_COUNT = 7;
const TICK_STEP_DAY_COUNT = 10;
/** The sensors are accurate to about 2 cm. */
const MIN_CHANGE_CM = 2;
/** The share of the axis that the marker of a day without snow covers. */
const BARE_MARKER_FRACTION = 0.04;

export interface SnowSummary extends StationSummary {
  /** null when a chart would show no snow. */
  snowHistory: Measurement[] | null;
}

function createSnowQuantity({ translate, formatNumber }: Localizer): Quantity {
  return {
    formatValue: (depthCm) => `${formatNumber(depthCm)} cm`,
    formatSpokenValue: (depthCm) => translate('snowDepth.spokenCentimetres', { count: Math.round(depthCm) }),
    getColor: (depthCm) => (depthCm > 0 ? colors.precipitation : colors.level.good),
    minBarMaximum: 30,
  };
}

function describeWeeklyChange({ value, time, history = [] }: NearbyReading, localizer: Localizer): string {
  const weekAgo = history.find((day) => Math.floor((time - day.time) / DAY_MS) === WEEK_DAY_COUNT);
  if (!weekAgo) return localizer.translate('snowDepth.covered');
  const changeCm = value - weekAgo.value;
  if (Math.abs(changeCm) < MIN_CHANGE_CM) return localizer.translate('snowDepth.unchanged');
  return localizer.translate(changeCm > 0 ? 'snowDepth.deeper' : 'snowDepth.shallower', {
    depth: createSnowQuantity(localizer).formatValue(Math.abs(changeCm)),
  });
}

function describeBareGround(nearest: NearbyReading, readings: NearbyReading[], localizer: Localizer): string {
  const snowyStation = readings.find(({ value }) => value > 0);
  if (snowyStation) {
    const depth = createSnowQuantity(localizer).formatValue(snowyStation.value);
    return localizer.translate('snowDepth.snowNearby', { depth, name: snowyStation.name });
  }
  const lastSnowyDay = nearest.history?.filter(({ value }) => value > 0).at(-1);
  return lastSnowyDay
    ? localizer.translate('snowDepth.lastSnow', { date: localizer.formatDate(lastSnowyDay.time) })
    : localizer.translate('snowDepth.bare');
}

export function summarizeSnow(
  allReadings: readonly StationReading[],
  context: StationContext,
): SnowSummary | EmptySummary {
  const { place, localizer, now } = context;
  const quantity = createSnowQuantity(localizer);
  const readings = selectCurrentReadings(allReadings, place, now, MAX_AGE_MS);
  const [nearest] = readings;
  if (!nearest) return summarizeOutdatedReadings(allReadings, quantity, context);

  const snowHistory = nearest.history?.some(({ value }) => value > 0) ? nearest.history : null;
  const summary = { ...summarizeSource(nearest, quantity), readings, snowHistory };
  if (nearest.value > 0) return { ...summary, sentence: describeWeeklyChange(nearest, localizer) };
  const headline = localizer.translate('snowDepth.noSnow');
  return {
    ...summary,
    headline,
    spokenHeadline: headline,
    sentence: describeBareGround(nearest, readings, localizer),
  };
}

export function buildSnowChart(
  days: readonly Measurement[],
  tickCount: number,
  localizer: Localizer,
): ChartSpec {
  const { getColor } = createSnowQuantity(localizer);
  const { start, end } = getMeasuredRange(days);
  const valueAxis = buildValueAxis({
    values: [0, ...days.map(({ value }) => value)],
    minSpan: 10,
    tickCount,
    formatTick: localizer.formatNumber,
  });
  const bars = days.map(({ time, value }) => ({
    time: time - DAY_MS / 2,
    value: Math.max(value, valueAxis.maximum * BARE_MARKER_FRACTION),
    color: getColor(value),
  }));
  return {
    timeRange: { start: start - DAY_MS / 2, end: end + DAY_MS / 2 },
    valueAxis,
    timeTicks: buildDateTicks(days, TICK_STEP_DAY_COUNT, localizer),
    layers: [{ kind: 'bars', bars, durationMs: DAY_MS }],
  };
}
