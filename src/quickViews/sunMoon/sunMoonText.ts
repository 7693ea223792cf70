import type { Stat } from '../../components/StatRow/StatRow';
import { computeMoonDay } from '../../domain/moon';
import {
  computeSunDay,
  findNextSunEvent,
  getLightDurationMs,
  getLightRange,
  LIGHT_LEVELS,
  type LightLevel,
  type Observer,
  type SunDay,
} from '../../domain/sun';
import { DAY_MS, getLocalDayNumber, MINUTE_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';

type TwilightLevel = Exclude<LightLevel, 'daylight'>;

/** Almanacs round to the nearest minute; `formatTime` truncates. */
export function formatEventTime(time: number, { formatTime }: Localizer): string {
  return formatTime(roundToMinute(time));
}

export function formatEventRange(start: number, end: number, localizer: Localizer): string {
  return `${formatEventTime(start, localizer)}–${formatEventTime(end, localizer)}`;
}

function roundToMinute(time: number): number {
  return Math.round(time / MINUTE_MS) * MINUTE_MS;
}

export function buildTimeStat(label: string, time: number | null | undefined, localizer: Localizer): Stat {
  return time
    ? { label, value: formatEventTime(time, localizer) }
    : { label, value: MISSING_VALUE, spokenValue: localizer.translate('common.noData') };
}

/** "12 h 12 min", "Polar night" or "Midnight sun" */
export function buildDayLengthStat(day: SunDay, { translate }: Localizer): Stat {
  const label = translate('sunMoon.dayLength');
  const durationMs = getLightDurationMs(day);
  if (durationMs === 0) return { label, value: translate('sunMoon.polarNight') };
  if (durationMs === DAY_MS) return { label, value: translate('sunMoon.midnightSun') };
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return {
    label,
    value: `${hours} h ${minutes} min`,
    spokenValue: `${translate('sunMoon.spoken.hours', { count: hours })} ${translate('sunMoon.spoken.minutes', { count: minutes })}`,
  };
}

/** null during polar night and midnight sun, when the length does not change. */
export function describeDayLengthChange(
  observer: Observer,
  day: SunDay,
  { translate }: Localizer,
): string | null {
  const changeMs = getLightDurationMs(day) - getLightDurationMs(computeSunDay(observer, day.dayNumber - 1));
  if (changeMs === 0) return null;
  const count = Math.round(Math.abs(changeMs) / MINUTE_MS);
  if (count === 0) return translate('sunMoon.change.same');
  const duration = translate('sunMoon.spoken.minutes', { count });
  return translate(changeMs > 0 ? 'sunMoon.change.longer' : 'sunMoon.change.shorter', { duration });
}

/** The next sunrise or sunset with its civil twilight, or its date when it is more than a day away. */
export function describeNextSunEvent(observer: Observer, now: number, localizer: Localizer): string {
  const { translate, formatDate, formatMoment } = localizer;
  const nextEvent = findNextSunEvent(observer, now);
  if (!nextEvent) return '';
  const { kind, time, day } = nextEvent;
  if (time - now > DAY_MS) {
    const key = kind === 'sunset' ? 'sunMoon.sentence.midnightSun' : 'sunMoon.sentence.polarNight';
    return translate(key, { date: formatDate(time) });
  }

  const { start: dawn, end: dusk } = day.periods.civil ?? {};
  if (kind === 'sunrise') {
    const event = translate('sunMoon.sentence.sunrise', { moment: formatMoment(roundToMinute(time), now) });
    return dawn && dawn > now
      ? translate('sunMoon.sentence.dawn', { event, time: formatEventTime(dawn, localizer) })
      : event;
  }
  const isAfterMidnight = getLocalDayNumber(time, observer.timeZone) > day.dayNumber;
  const event = translate(isAfterMidnight ? 'sunMoon.sentence.lateSunset' : 'sunMoon.sentence.sunset', {
    time: formatEventTime(time, localizer),
  });
  return dusk
    ? translate('sunMoon.sentence.dusk', { event, time: formatEventTime(dusk, localizer) })
    : translate('sunMoon.sentence.whiteNight', { event });
}

/** The morning and evening ranges of one twilight level. They join when it lasts through noon or midnight. */
export function describeTwilight(day: SunDay, level: TwilightLevel, localizer: Localizer): string[] {
  const outerRange = getLightRange(day, level);
  const innerRange = getLightRange(day, LIGHT_LEVELS[LIGHT_LEVELS.indexOf(level) + 1] ?? 'daylight');
  if (!outerRange) return [localizer.translate('sunMoon.tooDark')];
  if (!innerRange) return [formatEventRange(outerRange.start, outerRange.end, localizer)];

  const morning = { start: outerRange.start, end: innerRange.start };
  const evening = { start: innerRange.end, end: outerRange.end };
  const ranges = [morning, evening].filter(({ start, end }) => start < end);
  if (ranges.length === 0) return [localizer.translate('sunMoon.tooLight')];
  if (ranges.length === 2 && getLightDurationMs(day, level) === DAY_MS)
    return [formatEventRange(evening.start, morning.end, localizer)];
  return ranges.map(({ start, end }) => formatEventRange(start, end, localizer));
}

/** The next moonrise or moonset within a day; without one, the moon's side of the horizon. */
export function buildNextMoonEventStat(observer: Observer, now: number, localizer: Localizer): Stat {
  const { translate } = localizer;
  const dayNumber = getLocalDayNumber(now, observer.timeZone);
  const today = computeMoonDay(observer, dayNumber);
  const tomorrow = computeMoonDay(observer, dayNumber + 1);
  const nextEvent = [...today.events, ...tomorrow.events].find(({ time }) => time > now);
  if (nextEvent && nextEvent.time - now < DAY_MS) {
    return buildTimeStat(translate(`sunMoon.${nextEvent.kind}`), nextEvent.time, localizer);
  }
  const isUp = nextEvent ? nextEvent.kind === 'moonset' : tomorrow.isAlwaysUp;
  return { label: translate('sunMoon.moon'), value: translate(isUp ? 'sunMoon.moonUp' : 'sunMoon.moonDown') };
}
