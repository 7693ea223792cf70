import { buildHourTicks, buildValueAxis } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { computeDistanceKm, type Coordinates, type WithDistance } from '../../domain/coordinates';
import { isIceSeason, selectCurrentReadings } from '../../domain/stations';
import { floorToHour, HOUR_MS } from '../../domain/time';
import { findNearestBuoySite, type BuoyReading, type WaveForecast, type WaveState } from '../../domain/waves';
import type { Localizer } from '../../localization/localizer';
import { buildAreaLayers, getMeasuredRange, MIN_CHART_POINT_COUNT } from '../stations/stationCharts';
import {
  summarizeOutdatedReadings,
  summarizeSource,
  type EmptySummary,
  type StationContext,
  type StationSummary,
} from '../stations/stationSummary';
import { createWaveQuantity, describeWaves } from './waveText';

/** Buoy values arrive up to 2 hours late, and sometimes later. */
const MAX_AGE_MS = 4 * HOUR_MS;
/** Data from farther away than this belongs to another sea area. */
const SEA_AREA_RADIUS_KM = 50;

/** A request that failed is null. */
export type WaveData = [BuoyReading[] | null, WaveForecast | null];

export interface WaveSummary extends StationSummary {
  /** The buoy's measurement, or this hour's forecast without one. */
  source: WithDistance<BuoyReading>;
  /** From the current hour on. null when the forecast has no such hours. */
  forecast: WithDistance<WaveForecast> | null;
  hasForecastFailed: boolean;
  /** Applies when `readings` is empty. */
  missingBuoyReason: 'failed' | 'lifted' | 'silent';
}

/** Whether `buoy` stands for the place's sea area, which the nearest buoy site defines. */
function isLocalBuoy(buoy: Coordinates, place: Coordinates): boolean {
  return (
    computeDistanceKm(place, buoy) <=
    computeDistanceKm(place, findNearestBuoySite(place)) + SEA_AREA_RADIUS_KM
  );
}

function selectLocalBuoys(buoys: BuoyReading[] | null, place: Coordinates): BuoyReading[] {
  return buoys?.filter((buoy) => isLocalBuoy(buoy, place)) ?? [];
}

export function hasWaveContent([buoys, forecast]: WaveData, place: Coordinates): boolean {
  return selectLocalBuoys(buoys, place).length > 0 || Boolean(forecast?.hours.length);
}

function getMissingBuoyReason(buoys: BuoyReading[] | null, now: number) {
  if (buoys === null) return 'failed';
  return isIceSeason(now) && buoys.length === 0 ? 'lifted' : 'silent';
}

function selectCurrentForecast(forecast: WaveForecast | null, { place, now }: StationContext) {
  const hours = forecast?.hours.filter(({ time }) => time >= floorToHour(now)) ?? [];
  if (!forecast || hours.length < MIN_CHART_POINT_COUNT) return null;
  return { ...forecast, hours, distanceKm: computeDistanceKm(place, forecast) };
}

function summarizeMissingWaves([buoys, forecast]: WaveData, context: StationContext): EmptySummary {
  const { place, localizer, now } = context;
  const oldReadings = selectLocalBuoys(buoys, place);
  if (oldReadings.length > 0)
    return summarizeOutdatedReadings(oldReadings, createWaveQuantity(localizer), context);
  // A forecast that has merely expired says nothing about ice.
  const mayBeFrozen = isIceSeason(now) && forecast?.hours.length === 0;
  return { emptyMessage: localizer.translate(mayBeFrozen ? 'waves.emptyInWinter' : 'waves.empty') };
}

function isWithinSeaArea(point: { distanceKm: number } | null | undefined): boolean {
  return (point?.distanceKm ?? Infinity) <= SEA_AREA_RADIUS_KM;
}

export function summarizeWaves(data: WaveData, context: StationContext): WaveSummary | EmptySummary {
  const [allBuoys, fullForecast] = data;
  const { place, localizer, now } = context;
  const { translate } = localizer;
  const readings = selectCurrentReadings(allBuoys ?? [], place, now, MAX_AGE_MS);
  const buoy = readings.find((reading) => isLocalBuoy(reading, place));
  const forecast = selectCurrentForecast(fullForecast, context);
  const modelled = forecast?.hours[0] && {
    ...forecast,
    ...forecast.hours[0],
    name: translate('waves.forecastPoint'),
    isForecast: true,
  };
  // On a coast without a buoy of its own, the forecast off that coast says more than a distant buoy.
  const source = [buoy, modelled].find(isWithinSeaArea) ?? buoy ?? modelled;
  if (!source) return summarizeMissingWaves(data, context);

  const description = describeWaves(source, localizer);
  const summary: WaveSummary = {
    ...summarizeSource(source, createWaveQuantity(localizer)),
    sentence: source.isForecast ? translate('waves.forecastSentence', { description }) : description,
    readings,
    forecast,
    hasForecastFailed: fullForecast === null,
    missingBuoyReason: getMissingBuoyReason(allBuoys, now),
  };
  if (isWithinSeaArea(source)) return summary;
  return {
    ...summary,
    headline: translate('waves.atSea', { height: summary.headline }),
    spokenHeadline: translate('waves.atSea', { height: summary.spokenHeadline }),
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
