import { buildHourTicks, buildValueAxis } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { getDistanceKm, type Coordinates, type WithDistance } from '../../domain/coordinates';
import { isIceSeason, selectCurrentReadings } from '../../domain/stations';
import { floorToHour, HOUR_MS } from '../../domain/time';
import { findNearestBuoySite, type BuoyReading, type WaveForecast, type WaveState } from '../../domain/waves';
import type { Localizer } from '../../localization/localizer';
import { buildAreaLayers, getMeasuredRange, MIN_CHART_POINT_COUNT } from '../stations/stationCharts';
import {
  describeOutdatedReadings,
  formatDistanceAndTime,
  formatSpokenSource,
  type EmptySummary,
} from '../stations/stationText';
import { createWaveQuantity, describeWaves } from './waveText';

/** Buoy values arrive up to 2 hours late, and sometimes later. */
const MAX_AGE_MS = 4 * HOUR_MS;
/** Data from farther away than this belongs to another sea area. */
const SEA_AREA_RADIUS_KM = 50;

/** A request that failed is null. */
export type WaveData = [BuoyReading[] | null, WaveForecast | null];

export interface WaveSummary {
  /** The buoy's measurement, or this hour's forecast without one. */
  current: WaveState;
  headline: string;
  spokenHeadline: string;
  sentence: string;
  /** The name, then the distance and the time. */
  sourceLines: [string, string];
  spokenSource: string;
  /** Every buoy with a current measurement, nearest first. */
  buoys: WithDistance<BuoyReading>[];
  /** From the current hour on; empty without a forecast. */
  hours: WaveState[];
  forecastDistanceKm: number;
}

/** Whether `buoy` stands for the place's sea area, which the nearest buoy site defines. */
function isLocalBuoy(buoy: Coordinates, place: Coordinates): boolean {
  return getDistanceKm(place, buoy) <= getDistanceKm(place, findNearestBuoySite(place)) + SEA_AREA_RADIUS_KM;
}

function getMissingBuoyReason(buoys: BuoyReading[] | null, place: Coordinates, now: number) {
  if (buoys === null) return 'buoysFailed';
  return isIceSeason(now) && !buoys.some((buoy) => isLocalBuoy(buoy, place)) ? 'buoysLifted' : 'buoySilent';
}

export function hasWaveContent([buoys, forecast]: WaveData, place: Coordinates): boolean {
  return Boolean(buoys?.some((buoy) => isLocalBuoy(buoy, place)) || forecast?.hours.length);
}

function describeMissingWaves(
  [buoys, forecast]: WaveData,
  place: Coordinates,
  localizer: Localizer,
  now: number,
): string {
  const oldReadings = buoys?.filter((buoy) => isLocalBuoy(buoy, place)) ?? [];
  if (oldReadings.length > 0)
    return describeOutdatedReadings(oldReadings, place, createWaveQuantity(localizer), localizer, now);
  // A forecast that has merely expired says nothing about ice.
  const mayBeFrozen = isIceSeason(now) && forecast?.hours.length === 0;
  return localizer.translate(mayBeFrozen ? 'waves.emptyInWinter' : 'waves.empty');
}

export function summarizeWaves(
  data: WaveData,
  place: Coordinates,
  localizer: Localizer,
  now: number,
): WaveSummary | EmptySummary {
  const [allBuoys, forecast] = data;
  const { translate } = localizer;
  const buoys = selectCurrentReadings(allBuoys ?? [], place, now, MAX_AGE_MS);
  const buoy = buoys.find((candidate) => isLocalBuoy(candidate, place));
  const futureHours = forecast?.hours.filter(({ time }) => time >= floorToHour(now)) ?? [];
  const hours = futureHours.length >= MIN_CHART_POINT_COUNT ? futureHours : [];
  const forecastDistanceKm = forecast && hours.length > 0 ? getDistanceKm(place, forecast) : Infinity;

  const isRemote = (distanceKm: number) => distanceKm > SEA_AREA_RADIUS_KM;
  // On a coast without a buoy of its own, the forecast off that coast says more than a distant buoy.
  const shownBuoy = buoy && (!isRemote(buoy.distanceKm) || isRemote(forecastDistanceKm)) ? buoy : undefined;
  const current = shownBuoy ?? hours[0];
  if (!current) return { emptyMessage: describeMissingWaves(data, place, localizer, now) };

  const source = shownBuoy ?? {
    name: translate('waves.forecastPoint'),
    distanceKm: forecastDistanceKm,
    time: current.time,
  };
  const isInland = isRemote(source.distanceKm);
  const formatHeadline = (height: string) => (isInland ? translate('waves.atSea', { height }) : height);
  const notice = isInland ? 'remote' : !buoy && getMissingBuoyReason(allBuoys, place, now);
  const quantity = createWaveQuantity(localizer);
  return {
    current,
    buoys,
    hours,
    forecastDistanceKm,
    headline: formatHeadline(quantity.formatValue(current.value)),
    spokenHeadline: formatHeadline(quantity.formatSpokenValue(current.value)),
    sentence: notice ? translate(`waves.notice.${notice}`) : describeWaves(current, localizer),
    sourceLines: [source.name, formatDistanceAndTime(source, localizer, now)],
    spokenSource: shownBuoy
      ? formatSpokenSource(shownBuoy, localizer, now)
      : translate('waves.spokenForecastPoint', {
          distance: localizer.formatSpokenDistance(forecastDistanceKm),
        }),
  };
}

export function buildWaveChart(
  hours: readonly WaveState[],
  tickCount: number,
  localizer: Localizer,
): ChartSpec {
  const timeRange = getMeasuredRange(hours);
  return {
    timeRange,
    valueAxis: buildValueAxis({
      values: [0, ...hours.map(({ value }) => value)],
      minSpan: 1,
      tickCount,
      formatTick: (heightM) => localizer.formatNumber(heightM, 1),
    }),
    timeTicks: buildHourTicks(timeRange, localizer),
    layers: buildAreaLayers(hours, 0),
  };
}
