import type { ChartLayer, TimeTick } from '../../components/TimeChart/chartSpec';
import type { Measurement } from '../../domain/stations';
import type { TimeRange } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';
import type { Quantity } from './stationSummary';

/** Fewer points do not make a curve. */
export const MIN_CHART_POINT_COUNT = 2;

export function getMeasuredRange(measurements: readonly Measurement[]): TimeRange {
  return { start: measurements[0]?.time ?? 0, end: measurements.at(-1)?.time ?? 0 };
}

/** A line with the area under it filled down to `baseline`. */
export function buildAreaLayers(points: readonly Measurement[], baseline: number): ChartLayer[] {
  const bandPoints = points.map(({ time, value }) => ({ time, low: baseline, high: value }));
  return [
    { kind: 'band', points: bandPoints, color: colors.band },
    { kind: 'line', points, color: colors.precipitation, width: 3 },
  ];
}

/** The date of every `step`th daily measurement, counted from the newest. */
export function buildDateTicks(days: readonly Measurement[], step: number, localizer: Localizer): TimeTick[] {
  return [...days]
    .reverse()
    .filter((_, index) => index % step === 0)
    .map(({ time }, index) => ({ time, label: localizer.formatDate(time), isEmphasized: index === 0 }));
}

export function describeChart(
  title: string,
  measurements: readonly Measurement[],
  quantity: Quantity,
  { translate }: Localizer,
): string {
  const values = measurements.map(({ value }) => value);
  return translate('stations.spokenChart', {
    title,
    minimum: quantity.formatSpokenValue(Math.min(...values)),
    maximum: quantity.formatSpokenValue(Math.max(...values)),
  });
}
