import { sortByDistance, type Coordinates } from '../../domain/coordinates';
import type { NearbyReading, StationReading } from '../../domain/stations';
import type { Localizer } from '../../localization/localizer';

/** How one measured quantity is written and drawn. */
export interface Quantity {
  formatValue: (value: number) => string;
  formatSpokenValue: (value: number) => string;
  getColor: (value: number) => string;
  /** A station's bar is full at this value, or at the largest value of its list. */
  minBarMaximum: number;
}

export interface StationContext {
  place: Coordinates;
  localizer: Localizer;
  now: number;
  /** The latest refresh failed or is overdue. */
  isStale?: boolean;
}

/** What a view says about the current readings around a place. */
export interface StationSummary {
  quantity: Quantity;
  /** The reading of the headline. */
  source: NearbyReading;
  /** Nearest first. */
  readings: NearbyReading[];
  headline: string;
  spokenHeadline: string;
  headlineColor?: string;
  sentence: string;
}

export interface EmptySummary {
  emptyMessage: string;
}

/** The fields of a StationSummary whose headline is the value of `source`. */
export function summarizeSource<Source extends NearbyReading>(source: Source, quantity: Quantity) {
  return {
    quantity,
    source,
    headline: quantity.formatValue(source.value),
    spokenHeadline: quantity.formatSpokenValue(source.value),
  };
}

/** For when none of `readings` is current: gives the nearest one as a past value, if there is one. */
export function summarizeOutdatedReadings(
  readings: readonly StationReading[],
  quantity: Quantity,
  { place, localizer, now }: StationContext,
): EmptySummary {
  const [nearest] = sortByDistance(readings, place);
  if (!nearest) return { emptyMessage: localizer.translate('stations.noneNearby') };
  return {
    emptyMessage: localizer.translate('stations.outdated', {
      value: quantity.formatValue(nearest.value),
      source: formatSource(nearest, localizer, now),
    }),
  };
}

/** "23 km · 13:30" */
export function formatDistanceAndTime(
  { distanceKm, time, isDaily }: NearbyReading,
  { formatDistance, formatDate, formatDayTime }: Localizer,
  now: number,
): string {
  return `${formatDistance(distanceKm)} · ${isDaily ? formatDate(time) : formatDayTime(time, now)}`;
}

/** "Tampere Härmälä · 4 km · 13:30" */
export function formatSource(reading: NearbyReading, localizer: Localizer, now: number): string {
  return `${reading.name} · ${formatDistanceAndTime(reading, localizer, now)}`;
}

export function formatSpokenSource(reading: NearbyReading, localizer: Localizer, now: number): string {
  return localizer.translate(reading.isForecast ? 'stations.spokenForecastSource' : 'stations.spokenSource', {
    name: reading.name,
    distance: localizer.formatSpokenDistance(reading.distanceKm),
    moment: reading.isDaily
      ? localizer.translate('calendar.onDate', { date: localizer.formatDate(reading.time) })
      : localizer.formatMoment(reading.time, now),
  });
}
