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

/** What a view says about the current readings around a place. */
export interface StationSummary {
  nearest: NearbyReading;
  /** Nearest first. */
  readings: NearbyReading[];
  headline: string;
  spokenHeadline: string;
  sentence: string;
}

export interface EmptySummary {
  emptyMessage: string;
}

/** "23 km · 13:30" */
export function formatDistanceAndTime(
  reading: Pick<NearbyReading, 'distanceKm' | 'time' | 'isDaily'>,
  localizer: Localizer,
  now: number,
): string {
  const time = reading.isDaily
    ? localizer.formatDate(reading.time)
    : localizer.formatDayTime(reading.time, now);
  return `${localizer.formatDistance(reading.distanceKm)} · ${time}`;
}

/** "Tampere Härmälä · 4 km · 13:30" */
export function formatSource(reading: NearbyReading, localizer: Localizer, now: number): string {
  return `${reading.name} · ${formatDistanceAndTime(reading, localizer, now)}`;
}

/** The source on two lines, because a hero's picture leaves no room for one. */
export function formatHeroCaption(reading: NearbyReading, localizer: Localizer, now: number): string {
  return `${reading.name}\n${formatDistanceAndTime(reading, localizer, now)}`;
}

export function formatSpokenSource(reading: NearbyReading, localizer: Localizer, now: number): string {
  return localizer.translate('stations.spokenSource', {
    name: reading.name,
    distance: localizer.formatSpokenDistance(reading.distanceKm),
    moment: reading.isDaily
      ? localizer.translate('calendar.onDate', { date: localizer.formatDate(reading.time) })
      : localizer.formatMoment(reading.time, now),
  });
}

/** The message when none of `readings` is current: the nearest one as a past value, if there is one. */
export function describeOutdatedReadings(
  readings: readonly StationReading[],
  place: Coordinates,
  quantity: Quantity,
  localizer: Localizer,
  now: number,
): string {
  const [nearest] = sortByDistance(readings, place);
  if (!nearest) return localizer.translate('stations.noneNearby');
  return localizer.translate('stations.outdated', {
    value: quantity.formatValue(nearest.value),
    source: formatSource(nearest, localizer, now),
  });
}
