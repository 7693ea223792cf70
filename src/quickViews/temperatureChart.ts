import type { Stat } from '../components/StatRow/StatRow';
import { buildValueAxis } from '../components/TimeChart/chartAxes';
import type { ChartLayer, ChartSpec } from '../components/TimeChart/chartSpec';
import { convertTemperature } from '../domain/units';
import type { Localizer } from '../localization/localizer';
import { colors } from '../styles/tokens';

const MIN_AXIS_SPAN = 6;
/** The axis extends to the freezing point when a value is this close to it. */
const FREEZING_LINE_DISTANCE_C = 5;

/** An axis over `tempsC` in the user's unit, and the freezing line when the axis includes it. */
export function buildTemperatureAxis(
  tempsC: readonly number[],
  tickCount: number,
  { units, formatNumber }: Localizer,
): Pick<ChartSpec, 'valueAxis' | 'layers'> {
  const isNearFreezing = tempsC.some((tempC) => Math.abs(tempC) <= FREEZING_LINE_DISTANCE_C);
  const valueAxis = buildValueAxis({
    values: (isNearFreezing ? [...tempsC, 0] : tempsC).map((tempC) =>
      convertTemperature(tempC, units.temperature),
    ),
    minSpan: MIN_AXIS_SPAN,
    tickCount,
    formatTick: (value) => `${formatNumber(value)}°`,
  });
  const freezingPoint = convertTemperature(0, units.temperature);
  const freezingLine: ChartLayer = { kind: 'rule', value: freezingPoint, color: colors.precipitation };
  const hasFreezingLine = valueAxis.minimum <= freezingPoint && freezingPoint <= valueAxis.maximum;
  return { valueAxis, layers: hasFreezingLine ? [freezingLine] : [] };
}

/** The values of a LevelGauge that runs from −30 °C to 40 °C. */
export function getTemperatureGauge(tempC: number) {
  return { fraction: (tempC + 30) / 70, color: tempC < 0 ? colors.precipitation : colors.sun };
}

export function buildTemperatureStat(
  label: string,
  tempC: number,
  localizer: Localizer,
  decimalCount = 0,
): Stat {
  return {
    label,
    value: localizer.formatDegrees(tempC, decimalCount),
    spokenValue: localizer.formatSpokenDegrees(tempC, decimalCount),
  };
}
