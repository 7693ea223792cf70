import type { BySource, ConsensusPoint, SourceForecast, SourceId } from '../domain/forecast';
import type { Place } from '../domain/place';
import { buildPlaceForecast } from '../domain/placeForecast';
import { resolveSourceStates, STALE_AGE_MS } from '../domain/sourceState';
import { DAY_MS, floorToHour, HOUR_MS } from '../domain/time';
import { formatAgreement } from '../localization/formatAgreement';
import type { Localizer } from '../localization/localizer';
import { capitalize } from '../localization/timeFormatters';
import type { TimelineEntry, WidgetHour, WidgetTimeline } from './TimelineEntry';

const TIMELINE_HOUR_COUNT = 48;
const NEXT_HOUR_COUNT = 6;
/** MET Norway is not refreshed in the background, so its cached forecast counts for this long. */
const MET_NORWAY_MAX_AGE_MS = DAY_MS;

interface TimelineInput {
  place: Place | undefined;
  forecasts: BySource<SourceForecast>;
  enabledSourceIds: readonly SourceId[];
  /** In the place's time zone. */
  localizer: Localizer;
  now: number;
}

type PlaceInput = TimelineInput & { place: Place };

function formatHour(consensus: ConsensusPoint, isDaylight: boolean, localizer: Localizer): WidgetHour {
  const { time, tempC, symbol, agreement } = consensus;
  return {
    label: localizer.formatHourLabel(time),
    temperature: localizer.formatDegrees(tempC),
    symbol,
    isDaylight,
    agreement,
    spokenLabel: [
      localizer.formatTime(time),
      localizer.formatSpokenDegrees(tempC),
      localizer.translate(`weather.symbol.${symbol}`),
      formatAgreement(consensus, localizer.translate),
    ].join(', '),
  };
}

/** Formats each hour once; up to seven entries share it. `hours[0]` is the hour of `now`. */
function buildFormattedForecast({ place, forecasts, enabledSourceIds, localizer, now }: PlaceInput) {
  // FMI and Open-Meteo are requested hourly, so an old forecast of theirs means that the requests failed.
  const results = {
    fmi: { forecast: forecasts.fmi, hasFailed: true },
    metno: { forecast: forecasts.metno, hasFailed: false },
    openmeteo: { forecast: forecasts.openmeteo, hasFailed: true },
  };
  const sources = resolveSourceStates(results, enabledSourceIds, now);
  const { status, hours } = buildPlaceForecast(place, sources, now, TIMELINE_HOUR_COUNT + NEXT_HOUR_COUNT);
  return {
    isUncovered: status === 'uncovered',
    updatedAt: Math.max(0, ...sources.map(({ isEnabled, fetchedAt }) => (isEnabled ? (fetchedAt ?? 0) : 0))),
    hours: hours.map(
      ({ consensus, isDaylight }) =>
        consensus && { consensus, formatted: formatHour(consensus, isDaylight, localizer) },
    ),
  };
}

function buildEntry(
  { place, localizer, now }: PlaceInput,
  { isUncovered, updatedAt, hours }: ReturnType<typeof buildFormattedForecast>,
  hourIndex: number,
): TimelineEntry {
  const { translate } = localizer;
  const time = floorToHour(now) + hourIndex * HOUR_MS;
  const base = { time, path: `/place/${place.id}`, title: place.name };
  const hour = hours[hourIndex];
  if (!hour || hourIndex === TIMELINE_HOUR_COUNT) {
    return {
      ...base,
      kind: 'message',
      message: translate(isUncovered ? 'widgets.uncovered' : 'widgets.noForecast'),
    };
  }

  // The age at the end of the entry's hour, so that the mark is never late.
  const isStale = time + HOUR_MS - updatedAt > STALE_AGE_MS;
  const updateLabel = translate(isStale ? 'widgets.stale' : 'common.updated', {
    time: localizer.formatDayTime(updatedAt, time),
  });
  return {
    ...base,
    kind: 'forecast',
    hourName: `${capitalize(localizer.formatWeekday(time))} ${localizer.formatTime(time)}`,
    currentHour: hour.formatted,
    nextHours: hours
      .slice(hourIndex + 1, hourIndex + 1 + NEXT_HOUR_COUNT)
      .flatMap((next) => next?.formatted ?? []),
    agreementLabel: formatAgreement(hour.consensus, translate),
    shortAgreementLabel: formatAgreement(hour.consensus, translate, 'shortAgreement'),
    updateLabel,
    isStale,
    spokenLabel: `${place.name}, ${hour.formatted.spokenLabel}. ${updateLabel}`,
  };
}

/**
 * One finished entry for each of the next 48 hours, then one that asks the user to open the app:
 * iOS keeps showing the last entry of a timeline.
 */
export function buildWidgetTimeline({ place, ...rest }: TimelineInput): WidgetTimeline {
  const { forecasts, localizer, now } = rest;
  const firstTime = floorToHour(now);
  if (!place) {
    const title = localizer.translate('widgets.appName');
    return [
      { kind: 'message', time: firstTime, path: '/', title, message: localizer.translate('widgets.noPlace') },
    ];
  }

  const input = { ...rest, place };
  const withMetNorway = buildFormattedForecast(input);
  const withoutMetNorway = buildFormattedForecast({
    ...input,
    forecasts: { ...forecasts, metno: undefined },
  });
  const metNorwayExpiry = (forecasts.metno?.fetchedAt ?? 0) + MET_NORWAY_MAX_AGE_MS;

  function buildHourEntry(hourIndex: number): TimelineEntry {
    const hasMetNorway = firstTime + hourIndex * HOUR_MS < metNorwayExpiry;
    return buildEntry(input, hasMetNorway ? withMetNorway : withoutMetNorway, hourIndex);
  }

  return [
    buildHourEntry(0),
    ...Array.from({ length: TIMELINE_HOUR_COUNT }, (_, index) => buildHourEntry(index + 1)),
  ];
}
