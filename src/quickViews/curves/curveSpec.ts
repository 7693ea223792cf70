import { buildCurveLayers } from '../../components/HourlyCurve/curveLayers';
import { buildHourTicks } from '../../components/TimeChart/chartAxes';
import type { ChartSpec } from '../../components/TimeChart/chartSpec';
import type { SourceId } from '../../domain/forecast';
import { isPresent } from '../../domain/numbers';
import { findHourRanges, HOUR_MS } from '../../domain/time';
import type { Curve, CurveContext } from './Curve';
import { getRangeEnd } from './curveContext';

interface CurveSpecOptions {
  isDetail: boolean;
  focusedSourceId?: SourceId;
}

export function buildCurveSpec(
  curve: Curve,
  context: CurveContext,
  { isDetail, focusedSourceId }: CurveSpecOptions,
): ChartSpec {
  const { forecast, hours, samples, localizer, now } = context;
  const { getBarColor } = curve;
  const layers = [
    ...(curve.buildBackgroundLayers?.(context, isDetail) ?? []),
    ...buildCurveLayers({
      samples,
      enabledSourceIds: forecast.enabledSourceIds,
      focusedSourceId,
      getBarColor: getBarColor && ((sample) => getBarColor(sample, context)),
    }),
  ];
  const lineValues = layers
    .flatMap((layer) => (layer.kind === 'line' ? layer.points : []))
    .map((point) => point.value)
    .filter(isPresent);
  const start = hours[0]?.time ?? now;
  // A bar fills its hour, while a line ends at its last point.
  const end = Math.max(start + HOUR_MS, getRangeEnd(context) - (getBarColor ? 0 : HOUR_MS));

  return {
    timeRange: { start, end },
    valueAxis: curve.buildAxis(lineValues, localizer, isDetail),
    timeTicks: buildHourTicks({ start, end }, localizer),
    shadedRanges: findHourRanges(hours, (hour) => !hour.isDaylight),
    glyphs: curve.buildGlyphs?.(context),
    layers,
  };
}
