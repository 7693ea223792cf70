import { buildValueAxis } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { sortByDistance } from '../../domain/coordinates';
import {
  isIceSeason,
  selectCurrentReadings,
  type Measurement,
  type NearbyReading,
  type StationReading,
} from '../../domain/stations';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { convertTemperature } from '../../domain/units';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';
import { buildAreaLayers, buildDateTicks, getMeasuredRange } from '../stations/stationCharts';
import {
  summarizeOutdatedReadings,
  summarizeSource,
  type EmptySummary,
  type Quantity,
  type StationContext,
  type StationSummary,
} from '../stations/stationSummary';

/** A lake's newest value is 1 to 2 days old. */
const MAX_AGES_MS = { lake: 4 * DAY_MS, sea: 12 * HOUR_MS };
const STATIONS_PER_GROUP = 3;

/** From the warmest to the coldest. */
const FEELS = [
  { id: 'warm', minimumC: 21, color: colors.level.moderate },
  { id: 'pleasant', minimumC: 17, color: colors.level.good },
  { id: 'cool', minimumC: 12, color: colors.precipitation },
  { id: 'cold', minimumC: 4, color: colors.accentLight },
] as const;
const ICY_FEEL = { id: 'icy', color: colors.textOnGradient } as const;

/** Lakes, then sea. A request that failed is null. */
export type WaterData = [StationReading[] | null, StationReading[] | null];

interface WaterGroup {
  kind: keyof typeof MAX_AGES_MS;
  readings: NearbyReading[];
  hasFailed: boolean;
  /** Why `readings` is empty. */
  emptyReason: string;
}

export interface WaterSummary extends StationSummary {
  /** The group of the nearest station is first. */
  groups: WaterGroup[];
}

function getFeel(tempC: number) {
  return FEELS.find(({ minimumC }) => tempC >= minimumC) ?? ICY_FEEL;
}

function createWaterQuantity({ formatDegrees, formatSpokenDegrees }: Localizer): Quantity {
  return {
    formatValue: (tempC) => formatDegrees(tempC, 1),
    formatSpokenValue: (tempC) => formatSpokenDegrees(tempC, 1),
    getColor: (tempC) => getFeel(tempC).color,
    minBarMaximum: 25,
  };
}

export function summarizeWater(
  [lakes, sea]: WaterData,
  context: StationContext,
): WaterSummary | EmptySummary {
  const { place, localizer, now } = context;
  const { translate } = localizer;
  const quantity = createWaterQuantity(localizer);

  function describeEmptyGroup(kind: WaterGroup['kind'], hasFailed: boolean): string {
    if (hasFailed) return translate(`waterTemperature.failed.${kind}`);
    const isFrozen = kind === 'lake' && isIceSeason(now);
    return translate(isFrozen ? 'waterTemperature.lakesFrozen' : `waterTemperature.missing.${kind}`);
  }

  function buildGroup(kind: WaterGroup['kind'], readings: StationReading[] | null): WaterGroup {
    return {
      kind,
      readings: selectCurrentReadings(readings ?? [], place, now, MAX_AGES_MS[kind]).slice(
        0,
        STATIONS_PER_GROUP,
      ),
      hasFailed: readings === null,
      emptyReason: describeEmptyGroup(kind, readings === null),
    };
  }

  const lakeGroup = buildGroup('lake', lakes);
  const seaGroup = buildGroup('sea', sea);
  const readings = sortByDistance([...lakeGroup.readings, ...seaGroup.readings], place);
  const [nearest] = readings;
  if (!nearest) {
    const oldReadings = [...(lakes ?? []), ...(sea ?? [])];
    if (oldReadings.length === 0 && isIceSeason(now))
      return { emptyMessage: translate('waterTemperature.emptyInWinter') };
    return summarizeOutdatedReadings(oldReadings, quantity, context);
  }

  const isLakeNearest = nearest.distanceKm === lakeGroup.readings[0]?.distanceKm;
  const [nearestGroup, otherGroup] = isLakeNearest ? [lakeGroup, seaGroup] : [seaGroup, lakeGroup];
  const feelSentence = translate(`waterTemperature.sentence.${nearestGroup.kind}`, {
    feel: translate(`waterTemperature.feel.${getFeel(nearest.value).id}`),
  });
  return {
    ...summarizeSource(nearest, quantity),
    readings,
    groups: [nearestGroup, otherGroup],
    sentence: otherGroup.readings.length > 0 ? feelSentence : `${feelSentence}. ${otherGroup.emptyReason}`,
  };
}

export function buildLakeChart(days: readonly Measurement[], localizer: Localizer): ChartSpec {
  const points = days.map(({ time, value }) => ({
    time,
    value: convertTemperature(value, localizer.units.temperature),
  }));
  const valueAxis = buildValueAxis({
    values: points.map(({ value }) => value),
    minSpan: 4,
    tickCount: 4,
    formatTick: (degrees) => `${localizer.formatNumber(degrees)}°`,
  });
  return {
    timeRange: getMeasuredRange(days),
    valueAxis,
    timeTicks: buildDateTicks(days, 2, localizer),
    layers: buildAreaLayers(points, valueAxis.minimum),
  };
}
