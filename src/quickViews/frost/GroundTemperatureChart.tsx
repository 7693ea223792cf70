import { range } from 'd3-array';
import { useMemo } from 'react';

import { ReadoutChart, type Readout } from '../../components/ReadoutChart/ReadoutChart';
import { buildHourTicks } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import {
  classifyFrostRisk,
  LIKELY_FROST_MAX_C,
  POSSIBLE_FROST_MAX_C,
  type FrostNight,
  type GroundTemperature,
} from '../../domain/frost';
import { floorToHour, HOUR_MS } from '../../domain/time';
import { convertTemperature } from '../../domain/units';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../localization/localizer';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import { DetailSection } from '../frame/DetailSection';
import { buildTemperatureAxis, buildTemperatureStat } from '../temperatureChart';
import { RISK_COLORS } from './frostText';

interface GroundTemperatureChartProps {
  temperatures: readonly GroundTemperature[];
  nights: readonly FrostNight[];
  now: number;
}

function buildChart({ temperatures, nights, now }: GroundTemperatureChartProps, localizer: Localizer) {
  const convert = (tempC: number) => convertTemperature(tempC, localizer.units.temperature);
  const timeRange = { start: floorToHour(now), end: nights.at(-1)?.end ?? now };
  const points = temperatures.filter(({ time }) => time >= timeRange.start && time <= timeRange.end);
  const valuesByTime = new Map(points.map(({ time, tempC }) => [time, convert(tempC)]));
  const thresholdsC = [LIKELY_FROST_MAX_C, POSSIBLE_FROST_MAX_C];
  const { valueAxis } = buildTemperatureAxis(
    [...points.map((point) => point.tempC), ...thresholdsC],
    4,
    localizer,
  );
  const spec: ChartSpec = {
    timeRange,
    valueAxis,
    timeTicks: buildHourTicks(timeRange, localizer),
    shadedRanges: nights,
    layers: [
      { kind: 'rule', value: convert(POSSIBLE_FROST_MAX_C), color: RISK_COLORS.possible },
      { kind: 'rule', value: convert(LIKELY_FROST_MAX_C), color: RISK_COLORS.likely },
      {
        kind: 'line',
        points: range(timeRange.start, timeRange.end + 1, HOUR_MS).map((time) => ({
          time,
          value: valuesByTime.get(time) ?? null,
        })),
        color: colors.consensus,
        width: 2,
      },
    ],
  };
  return { points, spec };
}

/** The hourly ground temperature to the end of the last night, with both frost thresholds. */
export function GroundTemperatureChart({ temperatures, nights, now }: GroundTemperatureChartProps) {
  const localizer = useLocalizer();
  const { translate, units, formatDegrees, formatLongDate, formatTime } = localizer;
  const { points, spec } = useMemo(
    () => buildChart({ temperatures, nights, now }, localizer),
    [temperatures, nights, now, localizer],
  );
  const title = translate('frost.chartTitle', { unit: translate(`units.temperature.${units.temperature}`) });
  const note = translate('frost.chartNote', {
    likely: formatDegrees(LIKELY_FROST_MAX_C),
    possible: formatDegrees(POSSIBLE_FROST_MAX_C),
  });

  function getReadout({ time, tempC }: GroundTemperature): Readout {
    const risk = classifyFrostRisk(tempC);
    return {
      title: `${capitalize(formatLongDate(time))} ${translate('calendar.atTime', { time: formatTime(time) })}`,
      stats: [
        buildTemperatureStat(translate('frost.ground'), tempC, localizer, 1),
        { label: translate('frost.title'), value: translate(`frost.risk.${risk}`), color: RISK_COLORS[risk] },
      ],
      markerValue: convertTemperature(tempC, units.temperature),
    };
  }

  return (
    <DetailSection title={title} note={note}>
      <ReadoutChart
        spec={spec}
        points={points}
        initialIndex={points.findIndex(({ time }) => time === nights[0]?.lowest?.time)}
        getReadout={getReadout}
        spokenLabel={title}
      />
    </DetailSection>
  );
}
