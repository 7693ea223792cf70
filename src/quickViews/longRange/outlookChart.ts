import { range } from 'd3-array';

import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import { getTimeOnLocalDay } from '../../domain/time';
import { convertTemperature } from '../../domain/units';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';
import { buildTemperatureAxis } from '../temperatureChart';
import { WEEK_DAY_COUNT, type Outlook } from './outlook';

const BAND_COLOR = 'rgba(143, 128, 255, 0.45)';
/** Overlapping labels are dropped from the end, so a narrow chart keeps every second week. */
const TICK_WEEK_INDEXES = [0, 2, 4, 1, 3];

/** The percentile band and the median. A day without members is a gap in both. */
export function buildOutlookSpec(
  { todayNumber, days }: Outlook,
  tickCount: number,
  localizer: Localizer,
): ChartSpec {
  const { translate, formatDate, timeZone, units } = localizer;
  const convert = (tempC?: number) =>
    tempC === undefined ? null : convertTemperature(tempC, units.temperature);
  const dayNumbers = days.map((day) => day.dayNumber);
  const points = range(todayNumber, Math.max(...dayNumbers) + 1).map((dayNumber) => {
    const day = days[dayNumbers.indexOf(dayNumber)];
    const time = getTimeOnLocalDay(dayNumber, 12, timeZone);
    return { time, low: convert(day?.lowC), value: convert(day?.medianC), high: convert(day?.highC) };
  });
  const { valueAxis, layers: freezingLayers } = buildTemperatureAxis(
    days.flatMap((day) => [day.lowC, day.highC]),
    tickCount,
    localizer,
  );

  return {
    timeRange: { start: points[0]?.time ?? 0, end: points.at(-1)?.time ?? 0 },
    valueAxis,
    timeTicks: TICK_WEEK_INDEXES.flatMap((weekIndex) => {
      const time = points[weekIndex * WEEK_DAY_COUNT]?.time;
      if (time === undefined) return [];
      return weekIndex === 0
        ? { time, label: translate('calendar.now'), isEmphasized: true }
        : { time, label: formatDate(time) };
    }),
    layers: [
      { kind: 'band', points, color: BAND_COLOR },
      ...freezingLayers,
      { kind: 'line', points, color: colors.consensus, width: 3 },
    ],
  };
}
