import type { BySource, HourPoint, SourceId } from '../../src/domain/forecast';
import type { LocalizerOptions } from '../../src/localization/localizer';
import type { Curve, CurveRange } from '../../src/quickViews/curves/Curve';
import { buildCurveContext } from '../../src/quickViews/curves/curveContext';
import { createTestLocalizer } from './createTestLocalizer';
import { buildForecast } from './forecastBuilders';
import { TEST_TIME } from './testTime';

interface CurveContextOptions extends Partial<LocalizerOptions> {
  range?: CurveRange;
  enabledSourceIds?: readonly SourceId[];
}

/** The context of `curve` in Tampere at TEST_TIME, where hour index 0 is Wednesday 14:00 and 10 is midnight. */
export function buildTestCurveContext(
  curve: Curve,
  pointsBySource: BySource<HourPoint[]>,
  { range = 'twoDays', enabledSourceIds, ...localizerOptions }: CurveContextOptions = {},
) {
  return buildCurveContext(curve, {
    forecast: buildForecast(pointsBySource, { enabledSourceIds }),
    range,
    localizer: createTestLocalizer(localizerOptions),
    now: TEST_TIME,
  });
}

export function getSample({ samples }: ReturnType<typeof buildTestCurveContext>, sampleIndex = 0) {
  const sample = samples[sampleIndex];
  if (!sample) throw new Error(`sampleIndex ${sampleIndex} is outside the ${samples.length} samples.`);
  return sample;
}

/** The hero's two lines for the sample at `sampleIndex`. */
export function describeSampleAt(
  curve: Curve,
  context: ReturnType<typeof buildTestCurveContext>,
  sampleIndex = 0,
) {
  const sample = getSample(context, sampleIndex);
  return curve.describeSample(sample.consensus ?? NaN, sample, context);
}
