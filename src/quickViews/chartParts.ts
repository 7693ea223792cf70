import type { ValueAxis } from '../components/TimeChart/chartSpec';
import { HOUR_MS } from '../domain/time';
import type { Localizer } from '../localization/localizer';
import { capitalize } from '../localization/timeFormatters';

/** The cursor of an hourly bar chart stops in the middle of each bar. */
export const BAR_CENTER_MS = HOUR_MS / 2;

/** An axis from 0 to the highest of `tickValues`. */
export function buildFixedAxis(tickValues: readonly number[], unitSuffix = ''): ValueAxis {
  return {
    minimum: 0,
    maximum: Math.max(...tickValues),
    ticks: tickValues.map((value) => ({ value, label: `${value}${unitSuffix}` })),
  };
}

/** "Now" when `time` is `currentTime`, otherwise "15:00" or "Thu 05:00". */
export function formatCursorTime(time: number, currentTime: number, localizer: Localizer): string {
  return time === currentTime
    ? localizer.translate('calendar.now')
    : capitalize(localizer.formatDayTime(time, currentTime));
}
