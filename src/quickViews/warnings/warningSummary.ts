import { clamp } from '../../domain/numbers';
import { getLocalDayNumber, getTimeOnLocalDay, MINUTE_MS } from '../../domain/time';
import { WARNING_LEVELS, type WarningReport, type WeatherWarning } from '../../domain/warnings';
import type { RemoteData } from '../../hooks/useRemoteData';
import type { Localizer } from '../../localization/localizer';

/** An older report does not prove that the place has no warnings. */
const MAX_CONFIRMED_AGE_MS = 30 * MINUTE_MS;
const MIN_TIMELINE_DAY_COUNT = 5;

function getSeverityRank({ level }: WeatherWarning): number {
  return WARNING_LEVELS.indexOf(level);
}

/** The warnings that have not expired: the most severe first, then the earliest. */
export function selectActiveWarnings(warnings: readonly WeatherWarning[], now: number): WeatherWarning[] {
  return warnings
    .filter(({ end }) => end > now)
    .sort((left, right) => getSeverityRank(right) - getSeverityRank(left) || left.start - right.start);
}

/** Leaves only active warnings. A report without any stays ready only if it is complete and recent. */
export function resolveWarningData(
  remoteData: RemoteData<WarningReport>,
  isFetching: boolean,
  now: number,
): RemoteData<WarningReport> {
  if (remoteData.status !== 'ready') return remoteData;
  const { data, fetchedAt, isStale, retry } = remoteData;
  const warnings = selectActiveWarnings(data.warnings, now);
  const hasFailed = isStale || !data.isComplete;
  const isConfirmed = !hasFailed && now - fetchedAt <= MAX_CONFIRMED_AGE_MS;
  if (warnings.length > 0 || isConfirmed) return { ...remoteData, data: { ...data, warnings } };
  return hasFailed && !isFetching ? { status: 'failed', retry } : { status: 'loading' };
}

/** `warnings` comes from selectActiveWarnings. The headline counts those in force, or the upcoming ones. */
export function summarizeWarnings(
  { warnings, isComplete }: WarningReport,
  localizer: Localizer,
  now: number,
) {
  const { translate, formatDayTime, language } = localizer;
  const inForce = warnings.filter(({ start }) => start <= now);
  const upcoming = warnings.filter(({ start }) => start > now);
  const leadingWarning = inForce[0] ?? upcoming[0];
  if (!leadingWarning)
    return {
      inForce,
      upcoming,
      headline: translate('warnings.none'),
      sentence: translate('warnings.noneSentence'),
    };

  const { event } = leadingWarning.texts[language];
  const [headline, sentence] =
    inForce.length > 0
      ? [
          translate('warnings.inForceCount', { count: inForce.length }),
          translate('warnings.inForceSentence', { event, time: formatDayTime(leadingWarning.end, now) }),
        ]
      : [
          translate('warnings.upcomingCount', { count: upcoming.length }),
          translate('warnings.upcomingSentence', { event, time: formatDayTime(leadingWarning.start, now) }),
        ];
  const notes = [];
  // The headline has the color of `leadingWarning`, which would hide a more severe one that is yet to start.
  if (upcoming[0] && getSeverityRank(upcoming[0]) > getSeverityRank(leadingWarning)) {
    const { level, start } = upcoming[0];
    notes.push(
      translate('warnings.moreSevere', {
        level: translate(`warnings.level.${level}`),
        time: formatDayTime(start, now),
      }),
    );
  }
  if (!isComplete) notes.push(translate('warnings.incomplete'));
  return {
    inForce,
    upcoming,
    leadingWarning,
    headline,
    sentence: notes.length > 0 ? `${sentence}. ${notes.join(' ')}` : sentence,
  };
}

/** "Orange · Wind warning for land areas" */
export function formatWarningTitle(
  { level, texts }: WeatherWarning,
  { translate, language }: Localizer,
): string {
  return `${translate(`warnings.level.${level}`)} · ${texts[language].event}`;
}

export function formatSpokenPeriod(
  { start, end }: WeatherWarning,
  localizer: Localizer,
  now: number,
): string {
  return localizer.translate(start > now ? 'warnings.spokenPeriod' : 'warnings.spokenEnd', {
    start: localizer.formatMoment(start, now),
    end: localizer.formatMoment(end, now),
  });
}

/** One lane for each type and level, in the order of `warnings`, on an axis of whole local days. */
export function buildTimeline(warnings: readonly WeatherWarning[], timeZone: string, now: number) {
  const today = getLocalDayNumber(now, timeZone);
  const dayCount = Math.max(
    MIN_TIMELINE_DAY_COUNT,
    ...warnings.map(({ start }) => getLocalDayNumber(start, timeZone) - today + 1),
  );
  const getDayStart = (dayIndex: number) => getTimeOnLocalDay(today + dayIndex, 0, timeZone);
  const [axisStart, axisEnd] = [getDayStart(0), getDayStart(dayCount)];

  const lanes: [WeatherWarning, ...WeatherWarning[]][] = [];
  for (const warning of warnings) {
    const lane = lanes.find(
      ([first]) => first.eventCode === warning.eventCode && first.level === warning.level,
    );
    if (lane) lane.push(warning);
    else lanes.push([warning]);
  }
  return {
    lanes,
    dayStarts: Array.from({ length: dayCount }, (_, dayIndex) => getDayStart(dayIndex)),
    getPercentage: (time: number) => clamp((time - axisStart) / (axisEnd - axisStart), 0, 1) * 100,
  };
}
