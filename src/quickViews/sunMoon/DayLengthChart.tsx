import { range } from 'd3-array';
import { useMemo } from 'react';

import { ReadoutChart, type Readout } from '../../components/ReadoutChart/ReadoutChart';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import {
  computeSunDay,
  getLightDurationMs,
  type LightLevel,
  type Observer,
  type SunDay,
} from '../../domain/sun';
import { getLocalTime, getTimeOnLocalDay, HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../localization/localizer';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import { buildFixedAxis } from '../chartParts';
import { DetailSection } from '../frame/DetailSection';
import { buildDayLengthStat, buildTimeStat, formatEventRange } from './sunMoonText';

const STEP_DAY_COUNT = 7;
/** The number of points on each side of today. */
const HALF_YEAR_STEP_COUNT = 26;

type YearPoint = SunDay & { time: number };

function getLightHours(day: SunDay, level: LightLevel = 'daylight'): number {
  return getLightDurationMs(day, level) / HOUR_MS;
}

function buildYearSpec(points: readonly YearPoint[], { translate, timeZone }: Localizer): ChartSpec {
  const monthNames = translate('sunMoon.months').split(' ');
  const start = points[0]?.time ?? 0;
  const timeTicks = points.flatMap(({ time }) => {
    const { dayNumber, dayOfMonth, monthIndex } = getLocalTime(time, timeZone);
    const monthStart = getTimeOnLocalDay(dayNumber - dayOfMonth + 1, 12, timeZone);
    const isLabelled = dayOfMonth <= STEP_DAY_COUNT && monthIndex % 3 === 0 && monthStart >= start;
    return isLabelled ? [{ time: monthStart, label: monthNames[monthIndex] ?? '' }] : [];
  });
  const buildBand = (getLow: (day: SunDay) => number, level: LightLevel) =>
    points.map((day) => ({ time: day.time, low: getLow(day), high: getLightHours(day, level) }));

  return {
    timeRange: { start, end: points.at(-1)?.time ?? start },
    valueAxis: buildFixedAxis([0, 6, 12, 18, 24], ' h'),
    timeTicks,
    layers: [
      { kind: 'band', points: buildBand(getLightHours, 'civil'), color: 'rgba(196, 134, 220, 0.4)' },
      { kind: 'band', points: buildBand(() => 0, 'daylight'), color: 'rgba(255, 211, 122, 0.16)' },
      {
        kind: 'line',
        points: points.map((day) => ({ time: day.time, value: getLightHours(day) })),
        color: colors.sun,
        width: 2.5,
      },
    ],
  };
}

/** Day length at weekly steps, half a year to each side of `dayNumber`. */
export function DayLengthChart({ observer, dayNumber }: { observer: Observer; dayNumber: number }) {
  const localizer = useLocalizer();
  const { translate, formatLongDate } = localizer;
  const points = useMemo(
    () =>
      range(-HALF_YEAR_STEP_COUNT, HALF_YEAR_STEP_COUNT + 1).map((stepIndex) => {
        const day = computeSunDay(observer, dayNumber + stepIndex * STEP_DAY_COUNT);
        return { ...day, time: day.solarNoon };
      }),
    [observer, dayNumber],
  );
  const spec = useMemo(() => buildYearSpec(points, localizer), [points, localizer]);

  function getReadout(day: YearPoint): Readout {
    const { start: sunrise, end: sunset } = day.periods.daylight ?? {};
    const hasBothEvents = sunrise && sunset;
    return {
      title: capitalize(formatLongDate(day.time)),
      stats: [
        buildDayLengthStat(day, localizer),
        hasBothEvents
          ? { label: translate('sunMoon.sunUp'), value: formatEventRange(sunrise, sunset, localizer) }
          : buildTimeStat(translate('sunMoon.solarNoon'), day.solarNoon, localizer),
      ],
      markerValue: getLightHours(day),
    };
  }

  return (
    <DetailSection title={translate('sunMoon.yearTitle')} note={translate('sunMoon.yearNote')}>
      <ReadoutChart
        spec={spec}
        points={points}
        initialIndex={HALF_YEAR_STEP_COUNT}
        getReadout={getReadout}
        spokenLabel={translate('sunMoon.yearTitle')}
      />
    </DetailSection>
  );
}
