import { useMemo } from 'react';

import { ReadoutChart, type Readout } from '../../components/ReadoutChart/ReadoutChart';
import { buildHourTicks } from '../../components/TimeChart/chartAxes';
import type { ChartLayer, ChartSpec } from '../../components/TimeChart/chartSpec';
import { computeFeelsLikeC, resolveDewPointC } from '../../domain/feelsLike';
import type { ConsensusPoint, ForecastHour } from '../../domain/forecast';
import { isPresent } from '../../domain/numbers';
import { findHourRanges } from '../../domain/time';
import { convertTemperature } from '../../domain/units';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../localization/localizer';
import { formatCursorTime } from '../chartParts';
import { DetailSection } from '../frame/DetailSection';
import { buildTemperatureAxis, buildTemperatureStat } from '../temperatureChart';
import { TEMPERATURE_COLORS } from './comfort';

const POINT_COUNT = 25;

/** In the order of the readout. The line styles differ so that color is not the only signal. */
const SERIES = [
  { label: 'feelsLike.title', getTempC: computeFeelsLikeC, color: TEMPERATURE_COLORS.feelsLike, width: 3 },
  {
    label: 'feelsLike.air',
    getTempC: (weather: ConsensusPoint) => weather.tempC,
    color: TEMPERATURE_COLORS.air,
    width: 1.5,
  },
  {
    label: 'feelsLike.dewPoint',
    getTempC: resolveDewPointC,
    color: TEMPERATURE_COLORS.dewPoint,
    width: 2,
    dashArray: '1 5',
  },
] as const;

function buildChart(hours: readonly ForecastHour[], localizer: Localizer) {
  const points = hours.map((hour) => hour.consensus).filter(isPresent);
  const timeRange = { start: hours[0]?.time ?? 0, end: hours.at(-1)?.time ?? 0 };
  const { valueAxis } = buildTemperatureAxis(
    SERIES.flatMap(({ getTempC }) => points.map(getTempC)),
    4,
    localizer,
  );
  const layers = SERIES.map(({ label, getTempC, ...lineStyle }): ChartLayer => ({
    kind: 'line',
    points: hours.map(({ time, consensus }) => ({
      time,
      value: consensus && convertTemperature(getTempC(consensus), localizer.units.temperature),
    })),
    ...lineStyle,
  }));
  const spec: ChartSpec = {
    timeRange,
    valueAxis,
    timeTicks: buildHourTicks(timeRange, localizer),
    shadedRanges: findHourRanges(hours, (hour) => !hour.isDaylight),
    layers: layers.reverse(),
  };
  return { points, spec };
}

/** The feels-like temperature, the air temperature and the dew point over the next 24 hours. */
export function FeelsLikeChart({ hours }: { hours: readonly ForecastHour[] }) {
  const localizer = useLocalizer();
  const { translate, units } = localizer;
  const { points, spec } = useMemo(
    () => buildChart(hours.slice(0, POINT_COUNT), localizer),
    [hours, localizer],
  );
  const title = translate('feelsLike.chartTitle', {
    unit: translate(`units.temperature.${units.temperature}`),
  });

  function getReadout(weather: ConsensusPoint): Readout {
    return {
      title: formatCursorTime(weather.time, spec.timeRange.start, localizer),
      stats: SERIES.map(({ label, getTempC, color }) => ({
        ...buildTemperatureStat(translate(label), getTempC(weather), localizer),
        color,
      })),
      markerValue: convertTemperature(computeFeelsLikeC(weather), units.temperature),
    };
  }

  return (
    <DetailSection title={title}>
      <ReadoutChart spec={spec} points={points} getReadout={getReadout} spokenLabel={title} />
    </DetailSection>
  );
}
