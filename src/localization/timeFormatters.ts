import { getLocalDayNumber, getLocalTime } from '../domain/time';
import type { Translate } from './translator';

/** Beyond this distance a weekday name would be ambiguous. */
const MAX_WEEKDAY_DISTANCE = 6;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Names come from the string tables: Hermes's Intl output differs between iOS and Android. */
export function createTimeFormatters(translate: Translate, timeZone: string, uses24HourClock: boolean) {
  const timeSeparator = translate('calendar.timeSeparator');
  const weekdayNames = {
    short: translate('calendar.shortWeekdays').split(' '),
    long: translate('calendar.longWeekdays').split(' '),
    /** "on Thursday", "torstaina" */
    adverbial: translate('calendar.adverbialWeekdays').split(', '),
  };
  const shortMonthNames = translate('calendar.shortMonths').split(' ');
  const longMonthNames = translate('calendar.longMonths').split(' ');

  function formatClock(time: number, showsZeroMinutes: boolean): string {
    const { hour, minute } = getLocalTime(time, timeZone);
    const minutes = showsZeroMinutes || minute !== 0 ? timeSeparator + padTwoDigits(minute) : '';
    if (uses24HourClock) return padTwoDigits(hour) + minutes;
    return `${hour % 12 || 12}${minutes} ${translate(hour < 12 ? 'calendar.am' : 'calendar.pm')}`;
  }

  /** "14:05" or "2:05 PM" */
  function formatTime(time: number): string {
    return formatClock(time, true);
  }

  function formatWeekday(time: number, form: keyof typeof weekdayNames = 'short'): string {
    return weekdayNames[form][getLocalTime(time, timeZone).weekdayIndex] ?? '';
  }

  /** "23 Sep" or "23.9." */
  function formatDate(time: number): string {
    const { dayOfMonth, monthIndex } = getLocalTime(time, timeZone);
    return translate('calendar.shortDate', { day: dayOfMonth, month: shortMonthNames[monthIndex] ?? '' });
  }

  /** "Wednesday 23 September" */
  function formatLongDate(time: number): string {
    const { dayOfMonth, monthIndex } = getLocalTime(time, timeZone);
    return translate('calendar.longDate', {
      weekday: formatWeekday(time, 'long'),
      day: dayOfMonth,
      month: longMonthNames[monthIndex] ?? '',
    });
  }

  function getDayDistance(time: number, now: number): number {
    return getLocalDayNumber(time, timeZone) - getLocalDayNumber(now, timeZone);
  }

  /** "14:05" today, "Thu 05:00" within a week, otherwise "3 Oct 05:00" */
  function formatDayTime(time: number, now: number): string {
    const dayDistance = Math.abs(getDayDistance(time, now));
    if (dayDistance === 0) return formatTime(time);
    return `${dayDistance <= MAX_WEEKDAY_DISTANCE ? formatWeekday(time) : formatDate(time)} ${formatTime(time)}`;
  }

  /** For sentences: "at 17:00", "tomorrow at 05:00", "on Friday at 05:00", "on 3 Oct at 05:00" */
  function formatMoment(time: number, now: number): string {
    const dayDistance = getDayDistance(time, now);
    const clockTime = translate('calendar.atTime', { time: formatTime(time) });
    if (dayDistance === 0) return clockTime;
    if (dayDistance === 1) return `${translate('calendar.tomorrow')} ${clockTime}`;
    const day =
      Math.abs(dayDistance) <= MAX_WEEKDAY_DISTANCE
        ? formatWeekday(time, 'adverbial')
        : translate('calendar.onDate', { date: formatDate(time) });
    return `${day} ${clockTime}`;
  }

  return {
    formatTime,
    /** "15" or "3 PM"; "15:30" in a zone with a fractional offset */
    formatHourLabel: (time: number) => formatClock(time, false),
    formatWeekday,
    formatDate,
    formatLongDate,
    /** "Today" or "Thu" */
    formatDayLabel: (time: number, now: number) =>
      getDayDistance(time, now) === 0 ? translate('calendar.today') : capitalize(formatWeekday(time)),
    formatDayTime,
    formatMoment,
  };
}

/** Finnish weekday names are lower case except at the start of a label or sentence. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
