import { scaleLinear } from 'd3-scale';

import { getLocalTime, HOUR_MS, type TimeRange } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { capitalize } from '../../localization/timeFormatters';
import type { TimeTick, ValueAxis } from './chartSpec';

interface ValueAxisOptions {
  /** The axis includes all of these. Add 0 to anchor it at zero. */
  values: readonly number[];
  /** Keeps flat data from being magnified. */
  minSpan: number;
  tickCount: number;
  formatTick: (value: number) => string;
}

/** A linear axis whose ends and ticks are round numbers. */
export function buildValueAxis({ values, minSpan, tickCount, formatTick }: ValueAxisOptions): ValueAxis {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = Math.max(lowest, ...values);
  const padding = Math.max(0, minSpan - (highest - lowest));
  // Data that is never negative must not get a negative axis.
  const start = lowest >= 0 ? Math.max(0, lowest - padding / 2) : lowest - padding / 2;
  const scale = scaleLinear()
    .domain([start, start + highest - lowest + padding])
    .nice(tickCount);
  const [minimum = 0, maximum = minSpan] = scale.domain();
  return {
    minimum,
    maximum,
    ticks: scale.ticks(tickCount).map((value) => ({ value, label: formatTick(value) })),
  };
}

/**
 * "Now", each local midnight as its weekday, and hours between them.
 * A range of over 72 hours has only the weekdays, each under its noon.
 */
export function buildHourTicks(
  { start, end }: TimeRange,
  localizer: Localizer,
  startsNow = true,
): TimeTick[] {
  const hourCount = (end - start) / HOUR_MS;
  const hourStep = hourCount <= 30 ? 6 : hourCount <= 72 ? 12 : 24;
  const weekdayHour = hourStep === 24 ? 12 : 0;
  const ticks: TimeTick[] = startsNow
    ? [{ time: start, label: localizer.translate('calendar.now'), isEmphasized: true }]
    : [];
  for (let time = startsNow ? start + HOUR_MS : start; time < end; time += HOUR_MS) {
    const { hour } = getLocalTime(time, localizer.timeZone);
    if (hour === weekdayHour)
      ticks.push({
        time,
        label: capitalize(localizer.formatWeekday(time)),
        isEmphasized: true,
        startsPeriod: hour === 0,
      });
    else if (hourStep < 24 && hour % hourStep === 0)
      ticks.push({ time, label: localizer.formatHourLabel(time) });
  }
  return ticks;
}
